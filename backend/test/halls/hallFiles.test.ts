import {importIssueText, toCells, writeHours} from '@steka/core';
import {parse} from 'csv-parse/sync';
import * as fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {writeCsv} from '../../src/halls/files/writeCsv.ts';
import {sampleHalls} from '../../src/halls/sampleHalls.ts';
import type {StoredHall} from '../../src/halls/store.ts';
import {brief, csv, fixture, plan} from './plans.ts';

const samples = sampleHalls().map(hall => ({
  ...hall,
  source: 'sample' as const,
  retired: false,
}));

describe('a CSV', () => {
  test('is read as Greek Excel saves it', async () => {
    const {report, writes} = await plan(fixture('greek-excel.csv'));
    expect([report.problems, report.notes]).toEqual([[], []]);
    expect(writes).toMatchObject([
      {
        name: 'Δοκιμαστική Στέκα',
        cityId: 'athens',
        address: 'Οδός Δοκιμής 1',
        lat: 37.9801,
        lng: 23.7302,
        tablesPool: 8,
        tablesCarom: 2,
        priceText: '8,50 € την ώρα',
        amenities: ['bar', 'wifi'],
        links: [{kind: 'website', url: 'https://www.example.org'}],
        source: 'staff',
      },
      {
        name: 'Δοκιμή "Σπόντα"',
        cityId: 'thessaloniki',
        tablesPool: null,
        tablesCarom: 0,
        hours: [],
      },
    ]);
    expect(writeHours(writes[0]!.hours)).toBe(
      'Mo-Th 17:00-01:00; Fr-Sa 17:00-03:00',
    );
  });

  test.each([
    'Name,City,Latitude,Longitude\nA,Volos,39.36,22.94',
    'sep=,\r\n"lng","lat","city","name"\r\n"22,94","39,36","βολος","A",,',
    'name\tcity\tlat\tlon\rA \t volos\t39.36°\t22.94\r',
  ])('%j is read too', async text => {
    expect((await plan(text)).writes).toMatchObject([
      {name: 'A', cityId: 'volos', lat: 39.36, lng: 22.94},
    ]);
  });

  test('has every bad row named with its cause, by the row number that Excel shows', async () => {
    const {report} = await plan(
      [
        'Title',
        '',
        'name;city;lat;lng;pool;hours;website;address',
        'Good;Athens;37,98;23,72;;;;"Two\nlines"',
        'B;Atlantis;37,98;23,72',
        'C;Athens;23,72;37,98',
        'D;Athens;3.798.376;',
        ';Athens;37,98;23,72;1.000;late;javascript:alert(1)',
        'GOOD;Athens;37,9801;23,72',
        'E;Athens;37,98;23,72;;;;;stray',
        'F\u0000;Athens;37,98;23,72;201',
      ].join('\n'),
    );
    expect(brief(report.problems)).toEqual([
      '5 city unknownHallCity',
      '6 lat outsideGreece',
      '6 lng outsideGreece',
      '7 lat badDegrees',
      '7 lng required',
      '8 name required',
      '9 name rowRepeats',
      '10 rowTooWide',
      '11 name badCharacter',
    ]);
    expect(importIssueText(report.problems[0]!, 'en')).toMatch(
      /^Row 5, City "Atlantis": This is not one of/,
    );
    expect(importIssueText(report.problems[0]!, 'el')).toMatch(
      /^Γραμμή 5, Πόλη "Atlantis": Η πόλη δεν/,
    );
  });

  test.each([
    [Buffer.from([0xc1, 0xe8, 0xde, 0xed, 0xe1]), 'fileNotUtf8'],
    [Buffer.from(`\ufeff${csv()}`, 'utf16le'), 'fileNotUtf8'],
    ['', 'fileNoHeader'],
    [csv(), 'fileNoHalls'],
    ['name;city;lat\nA;Athens;38', '1 lng columnMissing'],
    ['name;city;lat;lng;Όνομα', '1 columnTwice'],
    [
      csv('A;Athens;38;23,7', '"B;Athens;38;23,7', 'C;Athens;38;23,7'),
      '3 rowOpenQuote',
    ],
    ['id;name;city;lat;lng\n1;A;Athens;38;23,7', '2 rowBadId'],
    ['{"elements": [', 'fileNotOverpass'],
    [
      '{"elements": [], "remark": "runtime error: Query timed out"}',
      'fileNotOverpass',
    ],
  ])('file %# is refused as a whole', async (file, problem) => {
    expect(brief((await plan(file)).report.problems)).toEqual([problem]);
  });

  test('says what it leaves out or doubts', async () => {
    const {report} = await plan(
      'name;city;lat;lng;owner\nNorth\nA;Athens;40,64;22,94;210\nname;city;lat;lng;owner',
    );
    expect(report.added).toHaveLength(1);
    expect(brief(report.notes)).toEqual([
      '1 columnIgnored',
      '2 rowIsTitle',
      '3 city rowFarFromCity',
      '4 rowIsTitle',
    ]);
  });
});

describe('importing again', async () => {
  const stored = (await plan(fixture('greek-excel.csv'))).writes;

  test.each(['greek-excel.csv', 'overpass.json'])(
    '%s changes nothing',
    async name => {
      const again = await plan(
        fixture(name),
        (await plan(fixture(name))).writes,
      );
      expect([again.report.unchanged, again.writes]).toEqual([2, []]);
    },
  );

  test('keeps the facts of missing columns and clears those of empty cells', async () => {
    const {report, writes} = await plan(
      csv('Δοκιμαστική Στέκα;Athens;37,99;23,7302;'),
      stored,
    );
    expect(report.changed[0]?.changes).toEqual([
      {column: 'address', before: 'Οδός Δοκιμής 1', after: ''},
      {column: 'lat', before: '37.9801', after: '37.99'},
    ]);
    expect(writes).toEqual([{...stored[0], address: null, lat: 37.99}]);
  });

  test('tells two branches of one name apart', async () => {
    const branch = await plan(
      csv('Δοκιμαστική Στέκα;Athens;38,05;23,8;Άλλη Οδός 2'),
      stored,
    );
    expect([branch.report.added.length, branch.report.changed]).toEqual([
      1,
      [],
    ]);

    const [north, south] = ['Twin;Athens;38,05;23,8', 'Twin;Athens;37,9;23,7'];
    expect(
      (await plan(csv(south, north), (await plan(csv(north, south))).writes))
        .report.unchanged,
    ).toBe(2);
  });

  test('does not list a retired hall again', async () => {
    const retired = stored.map(hall => ({...hall, retired: true}));
    expect((await plan(fixture('greek-excel.csv'), retired)).writes).toEqual(
      [],
    );
  });
});

describe('an Overpass export', async () => {
  const {report, writes} = await plan(fixture('overpass.json'));

  test('gives each hall its nearest city and its tags', async () => {
    expect(report).toMatchObject({osm: true, problems: []});
    expect(writes.map(toCells)).toMatchObject([
      {
        name: 'Test Cue',
        city: 'patras',
        address: 'Οδός Δοκιμής 3',
        tablesPool: '6',
        tablesCarom: '0',
        hours: 'Mo 16:00-02:00; We-Su 16:00-02:00',
        amenities: 'wifi',
        website: 'https://example.org/cue',
        instagram: 'https://www.instagram.com/example',
      },
      {
        name: 'Δοκιμή Κρήτης',
        city: 'heraklion',
        lat: '35.31',
        tablesPool: '',
        hours: '',
        website: '',
      },
    ]);
  });

  test('names what it cannot use', async () => {
    expect(brief(report.notes).sort()).toEqual([
      'node/3 osmNoName',
      'node/4 name osmNoCity',
      'relation/5 name osmNoPosition',
      'way/1 name osmRepeats',
      'way/2 hours cellIgnored',
      'way/2 website cellIgnored',
    ]);
  });

  test('follows a hall renamed on the map, and keeps what staff added', async () => {
    const edited: StoredHall = {
      ...writes[0]!,
      name: 'Old name',
      cityId: 'aigio',
      priceText: '7 €',
      amenities: ['bar', 'wifi'],
    };
    expect(
      (await plan(fixture('overpass.json'), [edited, writes[1]!])).writes,
    ).toEqual([{...edited, name: 'Test Cue'}]);
  });

  test('keeps its credit through an export into another installation', async () => {
    expect(writeCsv(writes)).toContain('OpenStreetMap contributors, ODbL');
    expect((await plan(writeCsv(writes))).writes).toEqual(writes);
  });
});

describe('sample halls', () => {
  test('are retired by a real import, but not by their own export', async () => {
    const real = await plan(fixture('greek-excel.csv'), samples);
    expect(real.report.retiredSamples).toBe(137);
    expect(real.writes.filter(hall => !hall.retired)).toHaveLength(2);
    expect(await plan(writeCsv(samples), samples)).toMatchObject({
      report: {unchanged: 137},
      writes: [],
    });
  });

  test('never become real', async () => {
    const renamed = writeCsv([{...samples[0]!, name: 'Real'}]);
    expect(brief((await plan(renamed, samples)).report.problems)).toEqual([
      '2 name sampleKeepsName',
    ]);
    expect((await plan(writeCsv(samples))).writes).toEqual([]);
  });
});

test('an export imports back unchanged, and none of its cells is a formula', async () => {
  const text = fc
    .string({unit: fc.constantFrom(...`=+-@'";,?αΩa1 `), maxLength: 8})
    .map(value => value.trim().replace(/ +/g, ' '));
  const texts = fc.record({
    name: text.filter(Boolean),
    address: text.map(value => value || null),
    priceText: text.map(value => value || null),
  });
  await fc.assert(
    fc.asyncProperty(texts, fc.boolean(), async (facts, retired) => {
      const hall: StoredHall = {
        ...samples[0]!,
        ...facts,
        phone: '2101234567',
        retired,
        id: crypto.randomUUID(),
        source: 'staff',
      };
      const file = writeCsv([hall]);
      expect((await plan(file)).writes).toEqual([hall]);
      const cells: string[][] = parse(file, {delimiter: ';', bom: true});
      expect(cells.flat().filter(cell => /^\s*[=+\-@]/.test(cell))).toEqual([]);
    }),
    {seed: 1, numRuns: 300},
  );
});
