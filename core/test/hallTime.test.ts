import {expect, test} from 'vitest';
import {
  dayAndTime,
  fromHallTime,
  hours,
  toHallTime,
  toIso,
} from '../src/index.ts';

test('hall time agrees with the time zone database for every hour of ten years', () => {
  const athens = new Intl.DateTimeFormat('sv', {
    timeZone: 'Europe/Athens',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const wrong = [];
  for (let at = Date.UTC(2026, 0); at < Date.UTC(2036, 0); at += hours(1)) {
    const {date, time} = toHallTime(at);
    if (`${date} ${time}` !== athens.format(at)) {
      wrong.push(toIso(at));
    }
  }
  expect(wrong).toEqual([]);
}, 60_000);

test.each([
  ['2027-03-26', '21:00', '2027-03-26T19:00:00.000Z'],
  ['2027-04-02', '21:00', '2027-04-02T18:00:00.000Z'],
  ['2027-03-28', '03:30', '2027-03-28T01:30:00.000Z'],
  ['2027-10-31', '03:30', '2027-10-31T00:30:00.000Z'],
  ['2027-10-31', '04:00', '2027-10-31T02:00:00.000Z'],
])('%s %s at the hall is %s', (date, time, expected) => {
  expect(toIso(fromHallTime(date, time))).toBe(expected);
});

test('days are named by the hall’s calendar, in the genitive in Greek', () => {
  const now = Date.parse('2027-03-08T22:30:00Z');
  expect(dayAndTime(Date.parse('2027-03-09T18:00:00Z'), now, 'en')).toBe(
    'Today, 20:00',
  );
  expect(dayAndTime(Date.parse('2027-03-11T18:00:00Z'), now, 'el')).toBe(
    'Πέμπτη 11 Μαρτίου, 20:00',
  );
  expect(dayAndTime(Date.parse('2026-12-30T18:00:00Z'), now, 'en')).toBe(
    'Wednesday 30 December 2026, 20:00',
  );
});
