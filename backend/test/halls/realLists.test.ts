import {
  factLines,
  importIssueText,
  maxHallFileBytes,
  toCells,
} from '@steka/core';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {describe, expect, test} from 'vitest';
import writeWorkbook, {type SheetData} from 'write-excel-file/node';
import {readHallFile} from '../../src/halls/files/readHallFile.ts';
import {brief, csv, plan} from './plans.ts';

const header = [
  'Όνομα',
  'Πόλη',
  'Πλάτος',
  'Μήκος',
  'Τηλέφωνο',
  'Γαλλικά',
  'Ωράριο',
  'Παροχές',
  'Instagram',
];
const row = [
  'Δοκιμή',
  'Θεσ/νίκη',
  40.6401,
  22.9444,
  2310123456,
  2,
  'Δευ-Σαβ 10:00-14:00\n17:00-23:00',
  'Μπαρ, A/C',
  '@dokimi',
];
const table = (...rows: unknown[][]) =>
  rows.map(cells => cells.map(cell => `"${cell}"`).join(';')).join('\n');
const understood = {
  name: 'Δοκιμή',
  city: 'thessaloniki',
  lat: '40.6401',
  lng: '22.9444',
  phone: '2310123456',
  tablesCarom: '2',
  hours: 'Mo-Sa 10:00-14:00,17:00-23:00',
  amenities: 'bar, airConditioning',
  instagram: 'https://www.instagram.com/dokimi',
};

describe('an optional cell that cannot be read', () => {
  const unclear = table(header, [
    ...row.slice(0, 4),
    'ρώτα',
    'ναι',
    'μέχρι αργά',
    'Wi-Fi, Καφέ',
    'η σελίδα μας',
  ]);

  test('is noted, and its new hall is kept without it', async () => {
    const {report, writes} = await plan(unclear);
    expect(report.problems).toEqual([]);
    expect(brief(report.notes).sort()).toEqual([
      '2 amenities amenityIgnored',
      '2 hours cellIgnored',
      '2 instagram cellIgnored',
      '2 phone cellIgnored',
      '2 tablesCarom cellIgnored',
    ]);
    expect(report.notes.map(note => note.value)).toContain('Καφέ');
    expect(writes).toMatchObject([
      {
        phone: null,
        tablesCarom: null,
        hours: [],
        amenities: ['wifi'],
        links: [],
      },
    ]);
  });

  test('leaves the stored fact as it was', async () => {
    const {writes} = await plan(
      unclear,
      (await plan(table(header, row))).writes,
    );
    expect(writes.map(toCells)).toMatchObject([
      {...understood, amenities: 'bar, wifi, airConditioning'},
    ]);
  });
});

test('a formula’s error is no address, price or name', async () => {
  const list = (cells: string) =>
    `city;lat;lng;name;address;price\nAthens;38;23,7;${cells}`;
  const {writes} = await plan(list('#1 POOL!;Οδός 1;8 €'));
  const {report} = await plan(list('#1 POOL!;#Δ/Υ;#REF!'), writes);
  expect(report.unchanged).toBe(1);
  expect(brief(report.notes)).toEqual([
    '2 address cellIgnored',
    '2 priceText cellIgnored',
  ]);
  expect((await plan(list('#N/A;;'))).report.problems).toMatchObject([
    {row: 2, column: 'name'},
  ]);
});

test('hours under a heading that narrows them are not taken for the whole week', async () => {
  const {report, writes} = await plan(
    'name;city;lat;lng;Ωράριο (Σ/Κ);Τιμή (€)\nA;Athens;38;23,7;12:00-03:00;8',
  );
  expect(writes).toMatchObject([{hours: [], priceText: '8'}]);
  expect(brief(report.notes)).toEqual(['1 columnIgnored']);
});

describe('the preview', () => {
  test('shows every fact of a new hall as it was understood', async () => {
    const {report} = await plan(table(header, row));
    expect(factLines(report.added[0]!, 'el')).toEqual([
      'Τηλέφωνο: 2310123456',
      'Γεωγραφικό πλάτος: 40.6401',
      'Γεωγραφικό μήκος: 22.9444',
      'Τραπέζια γαλλικού: 2',
      'Ωράριο: Δε-Σα 10:00-14:00,17:00-23:00',
      'Παροχές: Μπαρ, Κλιματισμός',
      'Instagram: https://www.instagram.com/dokimi',
    ]);
  });

  test('notes a hall that moves far or is listed again, but not a corrected position', async () => {
    const {writes} = await plan(
      csv('A;Athens;38;23,7', 'B;Athens;38;23,7', 'C;Athens;38;23,7'),
    );
    const {report} = await plan(
      'name;city;lat;lng;retired\nA;Athens;38,001;23,7\nB;Athens;38,1;23,7\nC;Athens;38;23,7',
      writes.map(hall => ({...hall, retired: hall.name === 'C'})),
    );
    expect(brief(report.notes)).toEqual([
      '3 name rowMovesHall',
      '4 name rowListsAgain',
    ]);
    expect(importIssueText(report.notes[0]!, 'en')).toContain('by 11 km');
  });
});

describe('a workbook', () => {
  const workbook = (...sheets: SheetData[]) =>
    writeWorkbook(
      sheets.map((data, at) => ({data, sheet: `Φύλλο${at + 1}`})),
    ).toBuffer();

  /** The plain workbook, with its sheet as another program would write it. */
  async function rewritten(change: (xml: string) => string) {
    const parts = unzipSync(await workbook([header, row]));
    const sheet = 'xl/worksheets/sheet1.xml';
    const [before, after] = [
      strFromU8(parts[sheet]!),
      change(strFromU8(parts[sheet]!)),
    ];
    expect(after).not.toBe(before);
    return Buffer.from(zipSync({...parts, [sheet]: strToU8(after)}));
  }
  const withCell = (place: string, cell: string) =>
    rewritten(xml =>
      xml.replace(
        new RegExp(`<c r="${place}".*?</c>`),
        `<c r="${place}"${cell}</c>`,
      ),
    );
  const withRow = (xml: string) =>
    rewritten(sheet => sheet.replace('</sheetData>', `${xml}</sheetData>`));

  test.each<[string, () => Promise<Buffer>]>([
    ['as it is', () => workbook([header, row])],
    [
      'with a title, blank rows and a margin',
      () =>
        workbook([
          [{value: 'Αίθουσες', columnSpan: 2}, null],
          [],
          [null, ...header],
          [],
          [null, ...row],
        ]),
    ],
    [
      'with its columns in another order',
      () => workbook([header.toReversed(), row.toReversed()]),
    ],
    [
      'with numbers as text',
      () =>
        workbook([
          header,
          row.map(cell =>
            typeof cell === 'number' ? ` ${cell}`.replace('.', ',') : cell,
          ),
        ]),
    ],
    [
      'with numbers shown rounded',
      () =>
        workbook([
          header,
          row.map(value =>
            typeof value === 'number' ? {value, format: '0.0'} : value,
          ),
        ]),
    ],
    ['after a cover sheet', () => workbook([['Οδηγίες']], [header, row], [])],
    ['with a formula', () => withCell('F2', '><f>1+1</f><v>2</v>')],
    [
      'with Excel’s 17 digits',
      () => withCell('C2', '><v>40.640099999999997</v>'),
    ],
    [
      'with a text in two styles',
      () =>
        withCell(
          'A2',
          ' t="inlineStr"><is><r><t>Δοκ</t></r><r><t>ιμή</t></r></is>',
        ),
    ],
    [
      'with formatting far below',
      () => withRow('<row r="90000"><c r="ZZ90000" s="0"/></row>'),
    ],
  ])('is read %s', async (_, make) => {
    const {report, writes} = await plan(await make());
    expect(report.problems).toEqual([]);
    expect(writes.map(toCells)).toMatchObject([understood]);
  });

  test('keeps a hall whose cell holds an error, or hours that Excel took for a date', async () => {
    const failed = await plan(
      await withCell('F2', ' t="e"><f>1/0</f><v>#DIV/0!</v>'),
    );
    expect(failed.writes).toMatchObject([{tablesCarom: null}]);
    expect(brief(failed.report.notes)).toEqual(['2 tablesCarom cellIgnored']);
    const date = {value: new Date('2027-02-10'), format: 'dd-mmm'};
    const {report} = await plan(
      await workbook([header, [...row.slice(0, 6), date]]),
    );
    expect(brief(report.notes)).toEqual(['2 hours cellIgnored']);
  });

  test('notes an address that Excel took for a date', async () => {
    const date = {value: new Date('2010-03-25'), format: 'dd-mmm-yy'};
    const {report, writes} = await plan(
      await workbook([
        [...header, 'Διεύθυνση'],
        [...row, date],
      ]),
    );
    expect(writes).toMatchObject([{address: null}]);
    expect(brief(report.notes)).toEqual(['2 address cellIgnored']);
  });

  test('has all its sheets read, and a bad row named with its sheet', async () => {
    const {report} = await plan(
      await workbook(
        [header, row],
        [header, ['B', 'Χανιά', 35.5, 24], ['C', 'Atlantis', 35.5, 24]],
        [['Notes']],
      ),
    );
    expect(report.added).toHaveLength(2);
    expect(brief([...report.problems, ...report.notes])).toEqual([
      'Φύλλο2!3 city unknownHallCity',
      'sheetIgnored',
    ]);
  });

  test.each<[string, () => Promise<Buffer>]>([
    ['workbookTooLarge', () => withRow(' '.repeat(maxHallFileBytes))],
    [
      'workbookTooLarge',
      () => withRow('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
    ],
    [
      'fileNotWorkbook',
      async () => (await workbook([header, row])).subarray(0, 900),
    ],
    [
      'fileNotWorkbook',
      async () => Buffer.from(zipSync({'halls.csv': strToU8('a')})),
    ],
    ['fileNoHeader', () => workbook([row])],
  ])('is refused as %s', async (code, make) => {
    expect(
      (await readHallFile(await make(), maxHallFileBytes)).problems,
    ).toEqual([{code}]);
  });
});
