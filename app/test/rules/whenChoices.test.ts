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
