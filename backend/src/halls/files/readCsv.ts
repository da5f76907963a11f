import {CsvError, parse} from 'csv-parse/sync';
import {unreadable, type HallFile} from './hallFile.ts';
import {isHeader, readTable} from './readTable.ts';

const delimiters = [';', ',', '\t'];
const linesBeforeHeader = 50;

/** Blank lines are kept, so that a record's place is the row number that a spreadsheet shows. */
const leniently = {
  relax_column_count: true,
  relax_quotes: true,
  record_delimiter: ['\r\n', '\n', '\r'],
};

/** The separator that makes a header of one of the first lines. */
function findDelimiter(text: string): string | undefined {
  const lines = text.split(/\r\n?|\n/, linesBeforeHeader);
  return delimiters.find(delimiter =>
    lines.some(line => isHeader(line.split(delimiter))),
  );
}

export function readCsv(text: string): HallFile {
  const delimiter = findDelimiter(text);
  if (!delimiter) {
    return unreadable({code: 'fileNoHeader'});
  }
  try {
    return readTable(parse(text, {...leniently, delimiter}));
  } catch (error) {
    if (error instanceof CsvError) {
      return unreadable({row: Number(error.records) + 1, code: 'rowOpenQuote'});
    }
    throw error;
  }
}
