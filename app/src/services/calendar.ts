import {toIso, windows} from '@steka/core';
import {Platform} from 'react-native';
import Calendar from 'react-native-calendar-events';
import {orElse} from './attempt';
import type {AddToCalendar, GuardedOutcome} from './types';

/** Left to itself, the library writes to Android's calendar 1, which may be read-only or missing. */
async function androidCalendarId(): Promise<string> {
  const writable = (await Calendar.findCalendars()).filter(
    calendar => calendar.allowsModifications,
  );
  const chosen = writable.find(calendar => calendar.isPrimary) ?? writable[0];
  if (!chosen) {
    throw new Error('No calendar can be written to');
  }
  return chosen.id;
}

async function earlierEventId(url: string): Promise<string | undefined> {
  const events = await Calendar.fetchAllEvents(
    toIso(Date.now() - windows.latestStart),
    toIso(Date.now() + windows.latestStart),
  );
  return events.find(event => [event.url, event.description].includes(url))?.id;
}

export const addToCalendar: AddToCalendar = entry =>
  orElse<GuardedOutcome>('failed', async () => {
    if ((await Calendar.requestPermissions()) !== 'authorized') {
      return 'denied';
    }
    const id = await earlierEventId(entry.url);
    await Calendar.saveEvent(entry.title, {
      ...(id && {id}),
      startDate: toIso(entry.startAt),
      endDate: toIso(entry.endAt),
      location: entry.location,
      ...(Platform.OS === 'android'
        ? {calendarId: await androidCalendarId(), description: entry.url}
        : {url: entry.url}),
    });
    return 'done';
  });
