import {orElse} from './attempt';
import {saveFile} from './saveFile.web';
import type {AddToCalendar} from './types';

/** A browser has no calendar of its own, so it saves a file that any calendar opens. */
export const addToCalendar: AddToCalendar = entry =>
  orElse('failed', async () => {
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
    return saveFile({
      name: 'steka-match.ics',
      type: 'text/calendar',
      text: calendar.toString(),
    });
  });
