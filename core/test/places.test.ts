import {describe, expect, test} from 'vitest';
import {
  checkInRefusal,
  cityFinder,
  fromHallTime,
  emptyCells,
  fromCells,
  hallWords,
  hasWords,
  metresBetween,
  openState,
  readHours,
  sortAmenities,
  type Hall,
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

const findCity = cityFinder([
  {...hall, id: 'thessaloniki', nameEn: 'Thessaloniki', nameEl: 'Θεσσαλονίκη'},
  {...hall, id: 'heraklion', nameEn: 'Heraklion', nameEl: 'Ηράκλειο'},
]);

test.each([
  ['Θεσ/νίκη', 'thessaloniki'],
  ['ΘΕΣ/ΚΗ', 'thessaloniki'],
  ['Thess/niki, Greece', 'thessaloniki'],
  ['Ηράκλειο Κρήτης', 'heraklion'],
  ['Heraklion (Crete)', 'heraklion'],
  ['Salonika', 'thessaloniki'],
  ['Ηράκλειο Αττικής', undefined],
  ['Νέο Ηράκλειο', undefined],
  ['Ηράκλειο/Θεσσαλονίκη', undefined],
])('the city %j is %s', (name, id) => {
  expect(findCity(name)).toBe(id);
});

describe('a cell', () => {
  const read = (cells: object) =>
    fromCells(
      {
        ...emptyCells,
        name: 'A',
        city: 'heraklion',
        lat: '35',
        lng: '25',
        ...cells,
      },
      findCity,
    );

  test.each([
    ['instagram', '@name', 'https://www.instagram.com/name'],
    ['instagram', 'xrysi.steka', 'https://www.instagram.com/xrysi.steka'],
    ['facebook', 'xrysi.steka', 'https://www.facebook.com/xrysi.steka'],
    ['facebook', 'fb.com/xrysi', 'https://fb.com/xrysi'],
    ['website', 'example.gr', 'https://example.gr'],
    ['website', 'xrysi.steka', undefined],
    ['website', 'info@example.gr', undefined],
    ['facebook', 'Xrysi Steka', undefined],
    ['facebook', 'yes', undefined],
    ['instagram', '6971234567', undefined],
    ['facebook', 'Facebook', undefined],
  ])('of %s with %j links to %s', (kind, text, url) => {
    expect(read({[kind]: text}).hall?.links).toEqual(url && [{kind, url}]);
  });

  test.each([
    ['210 123 4567', '2101234567'],
    ['+30 (2310) 123-456', '2310123456'],
    ['0030 697.1234567', '6971234567'],
    ['-', null],
    ['1234567', undefined],
    ['2,10123E+09', undefined],
    ['2101234567, 6971234567', undefined],
  ])('with the phone %j holds %s', (phone, digits) => {
    expect(read({phone}).hall?.phone).toBe(digits);
  });

  test.each([
    ['Bar + Wi-Fi', ['bar', 'wifi']],
    ['Μπαρ, χωρίς πάρκινγκ και Wi-Fi', ['bar']],
    ['Parking - όχι', []],
    ['no food & bar', []],
  ])('with the amenities %j names %j', (text, known) => {
    expect(sortAmenities(text).known).toEqual(known);
  });
});

test.each([
  ['Φάλτσο', 'faltso', true],
  ['Faltso', 'ΦΆΛΤΣ', true],
  ["Tony's Pool", 'tonys', true],
  ["Tony's Pool", 'tony’s', true],
  ['Tonys Pool', 'tony’s pool', true],
  ['Pool-House', 'poolhouse', true],
  ['Ηράκλειο', 'iraklio', true],
  ['Θεσσαλονίκη', 'thessalonikh', true],
  ['Στέκα Πατησίων 80', 'patision 80 steka', true],
  ['Hall 9 Thebes', 'hall 8', false],
  ['Χρυσή Στέκα Κυψέλης', 'xrush kupseli', true],
  ['Hall 1', 'hall 11', false],
  ['Φάλτσο Αθήνα', 'faltso patra', false],
])('a search of %j for %j finds it: %s', (text, query, found) => {
  expect(hasWords(text, query)).toBe(found);
});

test.each([
  ['thessaloniki', 'saloniki'],
  ['thessaloniki', 'θεσ/νικη'],
  ['ioannina', 'giannena'],
])('a hall in %s is found by the city’s other name %j', (cityId, query) => {
  const words = hallWords({name: 'A', cityId} as Hall, undefined, 'el');
  expect(hasWords(words, query)).toBe(true);
});
