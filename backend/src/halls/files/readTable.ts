// The rows of a CSV or of a sheet, under their header.
import {fields, type ImportIssue} from '@steka/core';
import {unguardCell} from './formulas.ts';
import {
  cellOf,
  quote,
  unreadable,
  type FileRow,
  type HallFile,
} from './hallFile.ts';
import {columnNamed, requiredColumns, type FileColumn} from './headers.ts';

export function isHeader(record: string[]): boolean {
  return new Set(record.map(columnNamed).filter(Boolean)).size >= 3;
}

function headerProblems(
  header: string[],
  columns: (FileColumn | undefined)[],
  row: number,
): ImportIssue[] {
  return [
    ...requiredColumns
      .filter(column => !columns.includes(column))
      .map(column => ({row, column, code: 'columnMissing' as const})),
    ...header
      .filter((_, at) => columns[at] && columns.indexOf(columns[at]) < at)
      .map(name => ({row, value: quote(name), code: 'columnTwice' as const})),
  ];
}

/** What a spreadsheet left in place of a text: a formula's error, or the date that it made of "25 Μαρτίου 10". */
const spoilt = /^#(?:[\p{Lu}_/0#]+[!?]|N\/A|Δ\/Υ)$|^\d{4}-\d\d-\d\dT[\d:.]+Z$/u;

/** Free text has no form to check, so a spoilt one would be stored as it stands. */
function addRow(file: HallFile, row: FileRow): void {
  for (const column of ['name', 'address', 'priceText'] as const) {
    if (spoilt.test(row.cells[column] ?? '')) {
      file.notes.push({...cellOf(row, column), code: 'cellIgnored'});
      delete row.cells[column];
    }
  }
  file.rows.push(row);
}

export function readTable(records: string[][]): HallFile {
  const headerAt = records.findIndex(isHeader);
  const header = records[headerAt];
  if (!header) {
    return unreadable({code: 'fileNoHeader'});
  }
  const columns = header.map(columnNamed);
  const file = unreadable(...headerProblems(header, columns, headerAt + 1));
  if (file.problems.length > 0) {
    return file;
  }
  file.notes = header
    .filter((name, at) => name.trim() && !columns[at])
    .map(name => ({
      row: headerAt + 1,
      value: quote(name),
      code: 'columnIgnored',
    }));

  for (const [at, record] of records.entries()) {
    const row = at + 1;
    const texts = record.map(text => text.trim());
    const [first, second] = texts.filter(Boolean);
    if (at <= headerAt || first === undefined) {
      continue;
    }
    const {id, source, ...cells}: Partial<Record<FileColumn, string>> =
      Object.fromEntries(
        columns.flatMap((column, index) =>
          column ? [[column, unguardCell(texts[index] ?? '')]] : [],
        ),
      );
    const repeatsHeader = columnNamed(cells.lat ?? '') === 'lat';
    if (second === undefined || repeatsHeader) {
      file.notes.push({row, value: quote(first), code: 'rowIsTitle'});
    } else if (texts.slice(header.length).some(Boolean)) {
      file.problems.push({row, code: 'rowTooWide'});
    } else if (id && !fields.id.safeParse(id).success) {
      file.problems.push({row, value: quote(id), code: 'rowBadId'});
    } else {
      const osm = /openstreetmap|^osm$/i.test(source ?? '');
      addRow(file, {row, id: id?.toLowerCase() || undefined, osm, cells});
    }
  }
  return file;
}
