import type {ImportIssue} from '@steka/core';
import {strFromU8, unzipSync} from 'fflate';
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

function isTooLarge(bytes: Buffer, maxBytes: number): boolean {
  let unpacked = 0;
  const parts = unzipSync(bytes, {
    filter: ({name, originalSize}) =>
      /\.(xml|rels)$/.test(name) && (unpacked += originalSize) <= maxBytes,
  });
  return (
    unpacked > maxBytes ||
    Object.values(parts).reduce(
      (sum, part) => sum + cellsSpanned(strFromU8(part)),
      0,
    ) > mostCells
  );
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
    if (isTooLarge(bytes, maxUnpackedBytes)) {
      return unreadable({code: 'workbookTooLarge'});
    }
    sheets = await readSheets(bytes);
  } catch {
    return unreadable({code: 'fileNotWorkbook'});
  }
  return readTables(sheets);
}
