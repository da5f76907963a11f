import {addDays, days, toHallTime, windows, type Instant} from '@steka/core';
import {ChipChoice} from 'components/Chip';
import {DateTimeChip} from 'components/DateTimeField';
import {FieldError} from 'components/Field';
import {Divider, Stack} from 'components/Layout';
import {useT} from 'i18n';
import {useDates} from 'parts/Dates';
import {useHall} from 'parts/HallPicker/useHall';
import type {ReactNode} from 'react';
import {choicesAhead, choicesPast, type When} from './choices';

export type {When};

interface Props {
  value: When;
  onChange: (value: When) => void;
  error?: string;
  /** For a game that has been played. */
  past?: boolean;
  /** The times on offer follow this hall's hours. */
  hallId?: string;
  /** A start that does not suit: the times on offer lie around it. */
  around?: Instant;
}

/** A value that is not among the options joins them, so the choice always shows, and shows once. */
function including(options: string[], value: string): string[] {
  return value && !options.includes(value)
    ? [...options, value].sort()
    : options;
}

/** Chips for the likely days and times, and the phone's own pickers for any other. */
export function WhenPicker({
  value,
  onChange,
  error,
  past,
  hallId,
  around,
}: Props): ReactNode {
  const t = useT();
  const {now, shortDayOf} = useDates();
  const hours = useHall(hallId)?.hours;
  const today = toHallTime(now).date;
  const reach = past ? -windows.logBack : windows.latestStart;
  const limit = addDays(today, reach / days(1));
  const choices = past
    ? choicesPast(value, now)
    : choicesAhead(value, now, hours, around);

  const setTime = (time: string): void => onChange({...value, time});
  return (
    <Stack gap="xs">
      <ChipChoice
        label={t('play.pick.quickDays')}
        options={including(choices.days, value.date)}
        value={value.date}
        labelOf={shortDayOf}
        onChange={date => onChange(choices.onDay(date))}>
        <DateTimeChip
          mode="date"
          label={t('times.otherDay')}
          value={value.date}
          min={past ? limit : today}
          max={past ? today : limit}
          onChange={date => onChange({...value, date})}
        />
      </ChipChoice>
      <Divider />
      <ChipChoice
        label={t('play.pick.quickTimes')}
        options={including(choices.times, value.time)}
        value={value.time}
        onChange={setTime}>
        <DateTimeChip
          mode="time"
          label={t('times.otherTime')}
          value={value.time}
          onChange={setTime}
        />
      </ChipChoice>
      <FieldError text={error} />
    </Stack>
  );
}
