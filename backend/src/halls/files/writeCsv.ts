import {dataCredits, decimal, toCells, type HallSource} from '@steka/core';
import {stringify} from 'csv-stringify/sync';
import type {StoredHall} from '../store.ts';
import {guardCell} from './formulas.ts';
import {fileColumns} from './headers.ts';

const sourceNames: Record<HallSource, string> = {
  sample: 'Sample (made up)',
  staff: 'Staff',
  osm: dataCredits.en.osm,
};

/** As Greek Excel writes and opens it: a byte-order mark, semicolons and decimal commas. */
export function writeCsv(halls: StoredHall[]): string {
  const records = halls
    .filter(hall => !(hall.source === 'sample' && hall.retired))
    .map(hall => {
      const cells = toCells(hall);
      return {
        ...cells,
        id: hall.id,
        lat: decimal(cells.lat, 'el'),
        lng: decimal(cells.lng, 'el'),
        source: sourceNames[hall.source],
      };
    });
  return stringify(records, {
    bom: true,
    header: true,
    columns: fileColumns,
    delimiter: ';',
    record_delimiter: 'windows',
    // A spreadsheet set to another separator would otherwise split a text into cells of its own.
    quoted_match: /[,\t\r\n]/,
    cast: {string: guardCell},
  });
}
