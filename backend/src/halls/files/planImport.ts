import {randomUUID} from 'node:crypto';
import {
  emptyCells,
  fromCells,
  hallColumns,
  metresBetween,
  toCells,
  type HallCells,
  type HallEntry,
  type ImportIssue,
  type ImportReport,
} from '@steka/core';
import {cityList, findCity} from '../cityList.ts';
import {isSampleId} from '../sampleHalls.ts';
import type {StoredHall} from '../store.ts';
import {cellOf, type FileRow, type HallFile} from './hallFile.ts';
import {findRepeats, matchRows, type ReadRow} from './matchRows.ts';

/** Farther than any Greek island lies from its nearest listed city. */
const farFromCityKm = 150;

export interface ImportPlan {
  report: ImportReport;
  /** Every hall that is new or changes, as it will be stored. */
  writes: StoredHall[];
}

function readRow(
  report: ImportReport,
  row: FileRow,
  cells: HallCells,
): HallEntry | undefined {
  const read = fromCells(cells, findCity);
  if (!read.refusals) {
    return read.hall;
  }
  for (const {field, code, params} of read.refusals) {
    report.problems.push({...cellOf(row, field), code, params});
  }
  return undefined;
}

function distinctRows(report: ImportReport, file: HallFile): ReadRow[] {
  const rows = file.rows.flatMap(row => {
    const hall = readRow(report, row, {...emptyCells, ...row.cells});
    return hall ? [{...row, hall}] : [];
  });
  const repeats = findRepeats(rows, file.format);
  for (const [row, earlier] of repeats) {
    const issue = {...cellOf(row, 'name'), params: {row: earlier.row}};
    if (file.format === 'csv') {
      report.problems.push({...issue, code: 'rowRepeats'});
    } else {
      report.notes.push({...issue, code: 'osmRepeats'});
    }
  }
  return rows.filter(row => !repeats.has(row));
}

function noteDistance(report: ImportReport, row: ReadRow): void {
  const city = cityList.find(({id}) => id === row.hall.cityId);
  const km = Math.round(metresBetween(city ?? row.hall, row.hall) / 1000);
  if (km > farFromCityKm) {
    report.notes.push({
      ...cellOf(row, 'city'),
      code: 'rowFarFromCity',
      params: {km},
    });
  }
}

function planAddition({report, writes}: ImportPlan, row: ReadRow): void {
  const {id = randomUUID(), hall, osm} = row;
  if (isSampleId(id)) {
    report.notes.push({...cellOf(row, 'name'), code: 'rowIsSample'});
    return;
  }
  noteDistance(report, row);
  report.added.push({name: hall.name, cityId: hall.cityId});
  writes.push({...hall, id, source: osm ? 'osm' : 'staff'});
}

function planChange(
  {report, writes}: ImportPlan,
  row: ReadRow,
  stored: StoredHall,
  format: HallFile['format'],
): void {
  const isSample = stored.source === 'sample';
  if (isSample && row.hall.name !== stored.name) {
    report.problems.push({...cellOf(row, 'name'), code: 'sampleKeepsName'});
    return;
  }
  const before = toCells(stored);
  const cells = {...before, ...row.cells};
  if (format === 'overpass') {
    // The nearest city is a guess and the map knows few amenities: what staff set stands.
    cells.city = before.city;
    cells.amenities = `${before.amenities},${cells.amenities}`;
  }
  if (isSample) {
    cells.retired = before.retired;
  }
  const hall = readRow(report, row, cells);
  if (!hall) {
    return;
  }
  const after = toCells(hall);
  const changes = hallColumns
    .filter(column => before[column] !== after[column])
    .map(column => ({column, before: before[column], after: after[column]}));
  if (changes.length === 0) {
    report.unchanged++;
    return;
  }
  noteDistance(report, row);
  report.changed.push({name: hall.name, cityId: hall.cityId, changes});
  const source = row.osm && !isSample ? 'osm' : stored.source;
  writes.push({...hall, id: stored.id, source});
}

function planRetiringSamples(plan: ImportPlan, stored: StoredHall[]): void {
  const real = plan.writes.filter(hall => hall.source !== 'sample');
  if (real.length > 0) {
    const samples = stored
      .filter(hall => hall.source === 'sample' && !hall.retired)
      .map(hall => ({...hall, retired: true}));
    plan.report.retiredSamples = samples.length;
    plan.writes = [...real, ...samples];
  }
}

const byRow = (a: ImportIssue, b: ImportIssue): number =>
  Number(a.row) - Number(b.row) || 0;

/** What importing the file would do. The preview shows this plan and the import stores it. */
export function planImport(file: HallFile, stored: StoredHall[]): ImportPlan {
  const report: ImportReport = {
    added: [],
    changed: [],
    unchanged: 0,
    retiredSamples: 0,
    osm: file.rows.some(row => row.osm),
    problems: [...file.problems],
    notes: [...file.notes],
  };
  const plan: ImportPlan = {report, writes: []};
  const rows = distinctRows(report, file);
  const matched = matchRows(rows, stored);
  for (const row of rows) {
    const hall = matched.get(row);
    if (hall) {
      planChange(plan, row, hall, file.format);
    } else {
      planAddition(plan, row);
    }
  }
  planRetiringSamples(plan, stored);
  if (rows.length === 0 && report.problems.length === 0) {
    report.problems.push({code: 'fileNoHalls'});
  }
  report.problems.sort(byRow);
  report.notes.sort(byRow);
  return plan;
}
