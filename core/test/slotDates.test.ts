import * as fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  days,
  firstSlotStart,
  hours,
  minutes,
  slotStartAfter,
  slotAction,
  toHallTime,
  toIso,
} from '../src/index.ts';

const at = Date.parse;
const friday = {weekday: 5, time: '21:00'};
const sundayNight = {weekday: 0, time: '03:30'};

describe('a weekly slot', () => {
  test('keeps its hall time across the spring change', () => {
    const before = slotStartAfter(friday, at('2027-03-22T00:00Z'));
    expect(toIso(before)).toBe('2027-03-26T19:00:00.000Z');
    expect(toIso(slotStartAfter(friday, before))).toBe(
      '2027-04-02T18:00:00.000Z',
    );
  });

  test('moves a skipped 03:30 to 04:30', () => {
    const start = slotStartAfter(sundayNight, at('2027-03-25T00:00Z'));
    expect(toHallTime(start)).toMatchObject({
      date: '2027-03-28',
      time: '04:30',
    });
  });

  test('takes the first of a doubled 03:30, and not the second as well', () => {
    const start = slotStartAfter(sundayNight, at('2027-10-28T00:00Z'));
    expect(toIso(start)).toBe('2027-10-31T00:30:00.000Z');
    expect(toHallTime(slotStartAfter(sundayNight, start)).date).toBe(
      '2027-11-07',
    );
  });

  const start = at('2027-01-08T19:00Z');
  const nextWeek = start + days(7);

  test('begins the following week once its moment of posting has come', () => {
    expect(firstSlotStart(friday, start - hours(24) - 1)).toBe(start);
    expect(firstSlotStart(friday, start - hours(24))).toBe(nextWeek);
  });

  test.each([
    ['nothing early', start - hours(25), null, start],
    ['24 hours ahead', start - hours(24), start, nextWeek],
    ['late after a short outage', start - minutes(15), start, nextWeek],
    [
      'nothing once it is too late to join',
      start - minutes(14),
      null,
      nextWeek,
    ],
    [
      'only the coming game after a long outage',
      nextWeek - hours(3),
      nextWeek,
      nextWeek + days(7),
    ],
  ])('posts %s', (_, now, post, nextStartAt) => {
    expect(slotAction({...friday, nextStartAt: start}, now)).toEqual({
      post,
      nextStartAt,
    });
  });

  test('falls on its weekday once a week, whatever the time and season', () => {
    const two = (max: number) =>
      fc.nat(max).map(part => String(part).padStart(2, '0'));
    fc.assert(
      fc.property(
        fc.nat(6),
        two(23),
        two(59),
        fc.nat(3650 * 24),
        (weekday, hour, minute, later) => {
          const slot = {weekday, time: `${hour}:${minute}`};
          const first = slotStartAfter(slot, start + hours(later));
          expect(toHallTime(first).weekday).toBe(weekday);
          expect(first - start - hours(later)).toBeLessThanOrEqual(
            days(7) + hours(1),
          );
          expect(
            Math.abs(slotStartAfter(slot, first) - first - days(7)),
          ).toBeLessThanOrEqual(hours(1));
        },
      ),
      {seed: 1, numRuns: 300},
    );
  });
});
