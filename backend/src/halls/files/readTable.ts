// The rows of a CSV or of a sheet, under their header.
import {fields, type ImportIssue} from '@steka/core';
import {unguardCell} from './formulas.ts';
import {quote, unreadable, type HallFile} from './hallFile.ts';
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
      file.rows.push({row, id: id?.toLowerCase() || undefined, osm, cells});
    }
  }
  return file;
}
