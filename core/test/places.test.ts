import * as fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  checkInRefusal,
  cityFinder,
  fromHallTime,
  hoursOn,
  metresBetween,
  openState,
  readHours,
  weekFromMonday,
  writeHours,
} from '../src/index.ts';

const hall = {lat: 37.98376, lng: 23.72784, retired: false};
const north = (metres: number) => ({...hall, lat: hall.lat + metres / 111_195});

describe('distance', () => {
  test('Athens lies 304 km from Thessaloniki', () => {
    const metres = metresBetween(hall, {lat: 40.64361, lng: 22.93086});
    expect(Math.round(metres / 1000)).toBe(304);
  });

  test('check-in reaches 200 m and no farther', () => {
    expect(checkInRefusal(hall, north(199.9))).toBeNull();
    expect(checkInRefusal(hall, north(200.1))?.code).toBe('tooFarToCheckIn');
  });

  test.each([
    [150, 3000, undefined],
    [1500, 3000, 'positionTooRough'],
    [3300, 3000, 'tooFarToCheckIn'],
    [220, 40, 'tooFarToCheckIn'],
  ])(
    'a position %i m away, give or take %i m, is %s',
    (metres, accuracy, code) => {
      expect(checkInRefusal(hall, {...north(metres), accuracy})?.code).toBe(
        code,
      );
    },
  );

  test('the other side of the Earth is too far', () => {
    const opposite = {lat: -hall.lat, lng: hall.lng - 180};
    expect(checkInRefusal(hall, opposite)?.code).toBe('tooFarToCheckIn');
  });

  test('nobody checks in at a retired hall', () => {
    expect(checkInRefusal({...hall, retired: true}, hall)?.code).toBe(
      'hallRetired',
    );
  });
});

describe('open now', () => {
  test.each([
    ['Fr 18:00-03:00', '2027-03-12', '17:59', 'closed'],
    ['Fr 18:00-03:00', '2027-03-12', '18:00', 'open'],
    ['Fr 18:00-03:00', '2027-03-12', '01:00', 'closed'],
    ['Fr 18:00-03:00', '2027-03-13', '01:00', 'open'],
    ['Fr 18:00-03:00', '2027-03-13', '03:00', 'closed'],
    ['Fr 18:00-03:00', '2027-07-10', '02:59', 'open'],
    ['Sa 18:00-03:00', '2027-03-14', '01:00', 'open'],
    ['Fr 10:00-14:00', '2027-03-13', '11:00', 'closed'],
    ['Fr 10:00-24:00', '2027-03-13', '00:00', 'closed'],
    ['24/7', '2027-03-13', '00:00', 'open'],
    ['', '2027-03-13', '12:00', 'unknown'],
  ])('"%s" on %s at %s is %s', (text, date, time, state) => {
    expect(openState(readHours(text)!, fromHallTime(date, time))).toBe(state);
  });
});

test('a city is found by its whole name in Greek, English or Greeklish', () => {
  const findCity = cityFinder([
    {...hall, id: 'corfu', nameEn: 'Corfu', nameEl: 'Κέρκυρα'},
  ]);
  expect(['ΚΕΡΚΥΡΑ', 'corfu', 'Kerkira', 'Kerk', ''].map(findCity)).toEqual([
    'corfu',
    'corfu',
    'corfu',
    undefined,
    undefined,
  ]);
});

describe('hours as text', () => {
  test.each([
    ['Mo-Su 10:00-02:00; Tu off', 'Mo 10:00-02:00; We-Su 10:00-02:00'],
    ['Δευ–Παρ 9.00 – 24.00', 'Mo-Fr 09:00-00:00'],
    ['ΣΑΒΒΑΤΟ, Κυριακή: 12:00-26:00', 'Sa-Su 12:00-02:00'],
    ['Καθημερινά 17:00-01:00; Δε κλειστά', 'Tu-Su 17:00-01:00'],
    [
      'Sa-Mo 10:00-14:00, 17:00-22:00',
      'Mo 10:00-14:00,17:00-22:00; Sa-Su 10:00-14:00,17:00-22:00',
    ],
    [
      'Mo-Tu 10:00-14:00, Tu 18:00-20:00',
      'Mo 10:00-14:00; Tu 10:00-14:00,18:00-20:00',
    ],
    ['Mo-Tu 10:00-14:00; Tu 18:00-20:00', 'Mo 10:00-14:00; Tu 18:00-20:00'],
    ['Mo 10:00-14:00\nMo 18:00-20:00', 'Mo 10:00-14:00,18:00-20:00'],
    ['Su,PH 10:00-14:00; PH off', 'Su 10:00-14:00'],
    ['Δευτέρα κλειστά, Τρίτη έως Κυριακή 16:00-00:00', 'Tu-Su 16:00-00:00'],
    [
      'Καθημερινές 17:00-01:00, Σαββατοκύριακο 24 ώρες',
      'Mo-Fr 17:00-01:00; Sa-Su 00:00-00:00',
    ],
    [
      'Καθημερινά 17:00-03:00, Κυ 12:00-22:00',
      'Mo-Sa 17:00-03:00; Su 12:00-22:00',
    ],
    ['17:00-01:00', 'Mo-Su 17:00-01:00'],
  ])('%j', (text, written) => {
    expect(writeHours(readHours(text)!)).toBe(written);
  });

  test.each([
    'Mo-Fr',
    'Mo 5-11',
    'Mo 18:00+',
    'Mo 25:00-26:00',
    'Mo 10:60-12:00',
    'Jun-Aug 10:00-14:00',
    'Mo 10:00-sunset',
    'off',
    'by appointment',
  ])('%j is not guessed at', text => {
    expect(readHours(text)).toBeNull();
  });

  test('any hours read back as they were written', async () => {
    const time = fc
      .integer({min: 0, max: 1439})
      .map(minute => new Date(minute * 60_000).toISOString().slice(11, 16));
    const period = fc.record({day: fc.nat(6), open: time, close: time});
    await fc.assert(
      fc.property(fc.array(period, {maxLength: 28}), hours => {
        expect(readHours(writeHours(hours))).toEqual(
          weekFromMonday.flatMap(day => hoursOn(hours, day)),
        );
      }),
      {seed: 1},
    );
  });
});
