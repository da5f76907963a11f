import {attempt} from './attempt';
import type {AddToCalendar} from './types';

/** A browser has no calendar of its own, so it saves a file that any calendar opens. */
export const addToCalendar: AddToCalendar = entry =>
  attempt(async () => {
    const {default: ical} = await import('ical-generator');
    const calendar = ical({
      prodId: {company: 'Steka', product: 'Steka'},
      events: [
        {
          id: entry.url,
          sequence: entry.revision,
          summary: entry.title,
          start: new Date(entry.startAt),
          end: new Date(entry.endAt),
          location: entry.location,
          url: entry.url,
        },
      ],
    });
    const link = document.createElement('a');
    link.href = `data:text/calendar;charset=utf-8,${encodeURIComponent(calendar.toString())}`;
    link.download = 'steka-match.ics';
    link.click();
  });
