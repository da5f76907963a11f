import {
  addDays,
  dayName,
  days,
  fromHallTime,
  loggedStartRefusal,
  startRefusal,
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
import {makeStyles, useCramped} from 'theme';

/** Hall time, as YYYY-MM-DD and HH:mm. Either is empty while a browser's field is cleared. */
export interface When {
  date: string;
  time: string;
}

interface Props {
  value: When;
  onChange: (value: When) => void;
  error?: string;
  /** For a game that has been played. */
  past?: boolean;
}

const quickDays = {ahead: [0, 1, 2, 3, 4, 5, 6], past: [0, -1, -2, -3]};
const quickTimes = [
  '17:00',
  '18:00',
  '19:00',
  '20:00',
  '21:00',
  '22:00',
  '23:00',
];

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
  const cramped = useCramped();
  const t = useT();
  const locale = useLocale();
  const now = useNow();
  const today = toHallTime(now).date;
  const reach = past ? -windows.logBack : windows.latestStart;
  const limit = addDays(today, reach / days(1));

  const dayOptions = quickDays[past ? 'past' : 'ahead'].map(offset => {
    const date = addDays(today, offset);
    const noon = fromHallTime(date, '12:00');
    const weekday = weekdayNames[locale][toHallTime(noon).weekday] ?? '';
    return {
      value: date,
      label: Math.abs(offset) > 1 ? weekday : dayName(noon, now, locale),
    };
  });
  const timeOptions = quickTimes
    .filter(time => {
      const at = fromHallTime(value.date || today, time);
      return !(past
        ? loggedStartRefusal(at, now)
        : startRefusal(at, false, now));
    })
    .map(time => ({value: time, label: time}));

  const setDate = (date: string): void => onChange({...value, date});
  const setTime = (time: string): void => onChange({...value, time});
  return (
    <Stack gap="xs">
      <QuickChips
        label={t('play.pick.quickDays')}
        options={dayOptions}
        value={value.date}
        onChange={setDate}
      />
      {timeOptions.length > 0 && (
        <QuickChips
          label={t('play.pick.quickTimes')}
          options={timeOptions}
          value={value.time}
          onChange={setTime}
        />
      )}
      <View style={[styles.fields, !cramped && styles.sideBySide]}>
        <View style={!cramped && styles.date}>
          <DateTimeField
            mode="date"
            label={t('play.pick.day')}
            value={value.date}
            min={past ? limit : today}
            max={past ? today : limit}
            onChange={setDate}
          />
        </View>
        <View style={!cramped && styles.time}>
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
  date: {flex: 4},
  time: {flex: 3},
}));
