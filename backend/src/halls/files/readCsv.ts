import {fields, type ImportIssue} from '@steka/core';
import {CsvError, parse} from 'csv-parse/sync';
import {unguardCell} from './formulas.ts';
import {quote, unreadable, type HallFile} from './hallFile.ts';
import {columnNamed, type FileColumn} from './headers.ts';

const delimiters = [';', ',', '\t'];
const requiredColumns = ['name', 'city', 'lat', 'lng'] as const;
const linesBeforeHeader = 50;

/** Blank lines are kept, so that a record's place is the row number that a spreadsheet shows. */
const leniently = {
  relax_column_count: true,
  relax_quotes: true,
  record_delimiter: ['\r\n', '\n', '\r'],
};

function isHeader(record: string[]): boolean {
  return new Set(record.map(columnNamed).filter(Boolean)).size >= 3;
}

/** The separator that makes a header of one of the first lines. */
function findDelimiter(text: string): string | undefined {
  const lines = text.split(/\r\n?|\n/, linesBeforeHeader);
  return delimiters.find(delimiter =>
    lines.some(line => isHeader(line.split(delimiter))),
  );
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

function readRecords(records: string[][]): HallFile {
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

export function readCsv(text: string): HallFile {
  const delimiter = findDelimiter(text);
  if (!delimiter) {
    return unreadable({code: 'fileNoHeader'});
  }
  try {
    return readRecords(parse(text, {...leniently, delimiter}));
  } catch (error) {
    if (error instanceof CsvError) {
      return unreadable({row: Number(error.records) + 1, code: 'rowOpenQuote'});
    }
    throw error;
  }
}
