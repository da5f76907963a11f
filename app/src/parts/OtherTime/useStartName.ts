import {dayAndTime, shortDayName, toHallTime} from '@steka/core';
import {useNow} from 'data/clock';
import {useLocale} from 'i18n';

/** Names a start in full, or briefly `beside` another: "20:00" on the same day, and "Thu 11, 20:00" on any other. */
export function useStartName(): (startAt: string, beside?: string) => string {
  const now = useNow();
  const locale = useLocale();
  return (startAt, beside) => {
    const at = Date.parse(startAt);
    const {date, time} = toHallTime(at);
    if (!beside) {
      return dayAndTime(at, now, locale);
    }
    const sameDay = toHallTime(Date.parse(beside)).date === date;
    return sameDay ? time : `${shortDayName(at, now, locale)}, ${time}`;
  };
}
