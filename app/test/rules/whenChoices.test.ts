import {fromHallTime} from '@steka/core';
import {expect, test} from 'vitest';
import {choicesAhead} from '../../src/parts/WhenPicker/choices';

const today = '2027-03-15';
const tomorrow = '2027-03-16';
const at = (clock: string, date = today) =>
  choicesAhead({date, time: '20:00'}, fromHallTime(today, clock));

test('by day the chips offer the evening, and in the evening the next half hour first', () => {
  expect(at('10:00').times[0]).toBe('17:00');
  expect(at('21:05').times).toEqual(['21:30', '22:00', '23:00']);
  expect(at('22:55').times).toEqual(['23:30']);
});

test('at 23:50 today is over, and tomorrow begins at 00:30', () => {
  expect(at('23:50').days[0]).toBe(tomorrow);
  expect(at('23:50', tomorrow).times.slice(0, 2)).toEqual(['00:30', '17:00']);
});

test('choosing a day keeps the time, unless that time has passed', () => {
  expect(at('10:00', tomorrow).onDay(today).time).toBe('20:00');
  expect(at('21:05', tomorrow).onDay(today)).toEqual({
    date: today,
    time: '21:30',
  });
});

test('the times follow the hall’s hours, and where those are unknown a weekend begins at noon', () => {
  const now = fromHallTime(today, '10:00');
  const saturday = {date: '2027-03-20', time: '20:00'};
  const hours = [{day: 6, open: '13:30', close: '17:00'}];
  expect(choicesAhead(saturday, now, hours).times).toEqual([
    '14:00',
    '15:00',
    '16:00',
  ]);
  expect(choicesAhead(saturday, now).times[0]).toBe('12:00');
});

test('another time is offered around the one that does not suit', () => {
  const around = fromHallTime(today, '19:00');
  const {times} = choicesAhead(
    {date: today, time: ''},
    fromHallTime(today, '18:00'),
    [],
    around,
  );
  expect(times).toEqual(['18:30', '19:30', '20:00', '20:30', '21:00', '22:00']);
});

test('other days are offered around a match that is weeks away', () => {
  const daysAround = (date: string) =>
    choicesAhead(
      {date, time: ''},
      fromHallTime(today, '10:00'),
      [],
      fromHallTime(date, '19:00'),
    ).days;
  expect(daysAround(today)[0]).toBe(today);
  expect(daysAround('2027-04-10')).toEqual(
    ['07', '08', '09', '10', '11', '12', '13'].map(day => `2027-04-${day}`),
  );
});
