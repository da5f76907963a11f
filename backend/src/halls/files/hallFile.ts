import type {HallCells, HallColumn, ImportIssue} from '@steka/core';

export interface FileRow {
  row: NonNullable<ImportIssue['row']>;
  id?: string;
  osm: boolean;
  /** A column that the file lacks leaves the stored fact alone; an empty cell makes it unknown. */
  cells: Partial<HallCells>;
  /** Its amenities may not be all, so they remove none. */
  someAmenities?: boolean;
}

/** What a reader makes of a file, before any of it is compared with the directory. */
export interface HallFile {
  format: 'table' | 'overpass';
  rows: FileRow[];
  problems: ImportIssue[];
  notes: ImportIssue[];
}

export function unreadable(...problems: ImportIssue[]): HallFile {
  return {format: 'table', rows: [], problems, notes: []};
}

const longestQuote = 60;

/** A cell's text, fit to be quoted in a terminal and stored with the answer. */
export function quote(text: string): string {
  const characters = [...text.trim().replace(/[\p{Cc}\p{Cs}\p{Cf}]/gu, ' ')];
  return characters.length > longestQuote
    ? `${characters.slice(0, longestQuote).join('')}…`
    : characters.join('');
}

export function cellOf(
  {row, cells}: FileRow,
  column: HallColumn,
): Pick<ImportIssue, 'row' | 'column' | 'value'> {
  return {row, column, value: quote(cells[column] ?? '')};
}
