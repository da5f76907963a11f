import {
  addDays,
  dayName,
  days,
  fromHallTime,
  toHallTime,
  weekdayNames,
  windows,
} from '@steka/core';
import {Chip, ChipRow, type ChoiceProps} from 'components/Chip';
import {DateTimeField} from 'components/DateTimeField';
import {FieldError} from 'components/Field';
import {Stack} from 'components/Layout';
import {useNow} from 'data/clock';
import {useLocale, useT} from 'i18n';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles, useTightSpace} from 'theme';
import {choicesAhead, choicesPast, type When} from './choices';

export type {When};

interface Props {
  value: When;
  onChange: (value: When) => void;
  error?: string;
  /** For a game that has been played. */
  past?: boolean;
}

function QuickChips({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<string>): ReactNode {
  return (
    <ChipRow scroll role="radiogroup" label={label}>
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

/** Chips for the likely days and times, and the phone's own pickers for any other. */
export function WhenPicker({value, onChange, error, past}: Props): ReactNode {
  const styles = useStyles();
  const tight = useTightSpace();
  const t = useT();
  const locale = useLocale();
  const now = useNow();
  const today = toHallTime(now).date;
  const reach = past ? -windows.logBack : windows.latestStart;
  const limit = addDays(today, reach / days(1));

  const choices = (past ? choicesPast : choicesAhead)(value, now);
  const dayOptions = choices.days.map(date => {
    const noon = fromHallTime(date, '12:00');
    const near = date >= addDays(today, -1) && date <= addDays(today, 1);
    const weekday = weekdayNames[locale][toHallTime(noon).weekday] ?? '';
    return {value: date, label: near ? dayName(noon, now, locale) : weekday};
  });
  const timeOptions = choices.times.map(time => ({value: time, label: time}));

  const setDate = (date: string): void => onChange({...value, date});
  const setTime = (time: string): void => onChange({...value, time});
  return (
    <Stack gap="xs">
      <QuickChips
        label={t('play.pick.quickDays')}
        options={dayOptions}
        value={value.date}
        onChange={date => onChange(choices.onDay(date))}
      />
      {timeOptions.length > 0 && (
        <QuickChips
          label={t('play.pick.quickTimes')}
          options={timeOptions}
          value={value.time}
          onChange={setTime}
        />
      )}
      <View style={[styles.fields, !tight && styles.sideBySide]}>
        <View style={!tight && styles.date}>
          <DateTimeField
            mode="date"
            label={t('play.pick.day')}
            value={value.date}
            min={past ? limit : today}
            max={past ? today : limit}
            onChange={setDate}
          />
        </View>
        <View style={!tight && styles.time}>
          <DateTimeField
            mode="time"
            label={t('play.pick.time')}
            value={value.time}
            onChange={setTime}
          />
        </View>
      </View>
      <FieldError text={error} />
    </Stack>
  );
}

const useStyles = makeStyles(({space}) => ({
  fields: {gap: space.sm},
  sideBySide: {flexDirection: 'row'},
  date: {flex: 1},
  time: {minWidth: 108},
}));
