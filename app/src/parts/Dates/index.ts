import {
  dateName,
  dayAndTime,
  dayName,
  fromHallTime,
  shortDayName,
  toHallTime,
  type Instant,
} from '@steka/core';
import {useNow} from 'data/clock';
import {useLocale} from 'i18n';

type At = Instant | string;

interface Dates {
  now: Instant;
  /** "11 March" */
  dateOf: (at: At) => string;
  /** "Tomorrow", or "Thursday 11 March" */
  dayOf: (at: At) => string;
  /** For a chip: "Thu 11", from YYYY-MM-DD. */
  shortDayOf: (date: string) => string;
  /** "Tomorrow, 20:00". It is brief `beside` another start: "20:00" on the same day, and "Thu 11, 20:00" on any other. */
  when: (at: At, beside?: At) => string;
}

const instant = (at: At): Instant => new Date(at).getTime();

/** "20:00", in hall time. */
export const timeOf = (at: At): string => toHallTime(instant(at)).time;

/** Names moments in the player's language, and keeps "Today" true on an open screen. */
export function useDates(): Dates {
  const now = useNow();
  const locale = useLocale();
  return {
    now,
    dateOf: at => dateName(instant(at), now, locale),
    dayOf: at => dayName(instant(at), now, locale),
    shortDayOf: date => shortDayName(fromHallTime(date, '12:00'), now, locale),
    when(at, beside) {
      if (!beside) {
        return dayAndTime(instant(at), now, locale);
      }
      const {date, time} = toHallTime(instant(at));
      return date === toHallTime(instant(beside)).date
        ? time
        : `${shortDayName(instant(at), now, locale)}, ${time}`;
    },
  };
}
