import type {ImportIssue} from '@steka/core';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import readSheets, {type Sheet} from 'read-excel-file/universal';
import {quote, unreadable, type HallFile} from './hallFile.ts';
import {isHeader, readTable} from './readTable.ts';

const mostCells = 5_000_000;
const filledCell = /\br="([A-Z]{1,3})(\d+)"[^<>]*(?<!\/)>/g;

/** The reader fills in every cell up to the last, so one stray value in a far corner could use up the memory. */
function cellsSpanned(xml: string): number {
  let [columns, rows] = [0, 0];
  for (const [, letters = '', row] of xml.matchAll(filledCell)) {
    const column = [...letters].reduce(
      (sum, letter) => sum * 26 + parseInt(letter, 36) - 9,
      0,
    );
    columns = Math.max(columns, column);
    rows = Math.max(rows, Number(row));
  }
  return columns * rows;
}

/** The workbook's parts by name, or null where it is too large. */
function unpack(bytes: Buffer, maxBytes: number): [string, string][] | null {
  let unpacked = 0;
  const parts = Object.entries(
    unzipSync(bytes, {
      filter: ({name, originalSize}) =>
        /\.(xml|rels)$/.test(name) && (unpacked += originalSize) <= maxBytes,
    }),
  ).map(([name, part]): [string, string] => [name, strFromU8(part)]);
  const cells = parts.reduce((sum, [, xml]) => sum + cellsSpanned(xml), 0);
  return unpacked > maxBytes || cells > mostCells ? null : parts;
}

/** The reader gives a formula's error as an empty cell, which would erase the stored fact. As text it is noted. */
function withErrorsAsText(parts: [string, string][]): Buffer {
  const changed = parts.map(([name, xml]) => [
    name,
    strToU8(xml.replaceAll(/ t="e"(?=[^<>]{0,99}>)/g, ' t="str"')),
  ]);
  return Buffer.from(zipSync(Object.fromEntries(changed), {level: 0}));
}

/** Excel makes a date of what looks like one, such as the hours "10-02". As a date it is noted, and not misread. */
const textOf = (cell: unknown): string =>
  cell instanceof Date ? cell.toJSON() : String(cell ?? '');

function onSheet(sheet: string, file: HallFile): HallFile {
  const placed = <Item extends Pick<ImportIssue, 'row'>>(item: Item): Item => ({
    ...item,
    row: `${quote(sheet)}!${item.row}`,
  });
  return {
    ...file,
    rows: file.rows.map(placed),
    problems: file.problems.map(placed),
    notes: file.notes.map(placed),
  };
}

/** Every sheet that has a header is read: a list is often split by region. */
function readTables(sheets: Sheet[]): HallFile {
  const filled = sheets
    .map(({sheet, data}) => ({
      sheet,
      records: data.map(row => row.map(textOf)),
    }))
    .filter(({records}) => records.length > 0);
  const tables = filled.filter(({records}) => records.some(isHeader));
  if (tables.length === 0) {
    return unreadable({code: 'fileNoHeader'});
  }
  const files = tables.map(({sheet, records}) =>
    tables.length > 1 ? onSheet(sheet, readTable(records)) : readTable(records),
  );
  const leftOut = filled
    .filter(each => !tables.includes(each))
    .map(({sheet}) => ({value: quote(sheet), code: 'sheetIgnored' as const}));
  return {
    format: 'table',
    rows: files.flatMap(file => file.rows),
    problems: files.flatMap(file => file.problems),
    notes: [...leftOut, ...files.flatMap(file => file.notes)],
  };
}

export async function readWorkbook(
  bytes: Buffer,
  maxUnpackedBytes: number,
): Promise<HallFile> {
  let sheets: Sheet[];
  try {
    const parts = unpack(bytes, maxUnpackedBytes);
    if (!parts) {
      return unreadable({code: 'workbookTooLarge'});
    }
    sheets = await readSheets(withErrorsAsText(parts));
  } catch {
    return unreadable({code: 'fileNotWorkbook'});
  }
  return readTables(sheets);
}
