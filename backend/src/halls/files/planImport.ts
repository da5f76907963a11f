import {randomUUID} from 'node:crypto';
import {
  emptyCells,
  farFromCity,
  fromCells,
  hallColumns,
  metresBetween,
  sortAmenities,
  toCells,
  type HallCells,
  type HallEntry,
  type ImportIssue,
  type ImportReport,
} from '@steka/core';
import {cityList, findCity} from '../cityList.ts';
import {isSampleId} from '../sampleHalls.ts';
import type {StoredHall} from '../store.ts';
import {cellOf, quote, type FileRow, type HallFile} from './hallFile.ts';
import {requiredColumns} from './headers.ts';
import {findRepeats, matchRows, type ReadRow} from './matchRows.ts';

/** More than a corrected position would move. */
const farMoveMetres = 1000;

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

/** A cell that cannot be read is treated as if the file lacked its column, unless a hall cannot do without it. */
function withoutUnreadable(report: ImportReport, given: FileRow): FileRow {
  const row = {...given, cells: {...given.cells}};
  const {refusals = []} = fromCells({...emptyCells, ...row.cells}, findCity);
  for (const {field} of refusals) {
    if (field === 'amenities') {
      const {known, others} = sortAmenities(row.cells.amenities ?? '');
      report.notes.push({
        ...cellOf(row, field),
        value: quote(others.join(', ')),
        code: 'amenityIgnored',
      });
      row.cells.amenities = known.join();
      row.someAmenities = true;
    } else if (!requiredColumns.includes(field)) {
      report.notes.push({...cellOf(row, field), code: 'cellIgnored'});
      delete row.cells[field];
    }
  }
  return row;
}

function distinctRows(report: ImportReport, file: HallFile): ReadRow[] {
  const rows = file.rows.flatMap(given => {
    const row = withoutUnreadable(report, given);
    const hall = readRow(report, row, {...emptyCells, ...row.cells});
    return hall ? [{...row, hall}] : [];
  });
  const repeats = findRepeats(rows, file.format);
  for (const [row, earlier] of repeats) {
    const issue = {...cellOf(row, 'name'), params: {row: earlier.row}};
    if (file.format === 'table') {
      report.problems.push({...issue, code: 'rowRepeats'});
    } else {
      report.notes.push({...issue, code: 'osmRepeats'});
    }
  }
  return rows.filter(row => !repeats.has(row));
}

function noteDistance(
  report: ImportReport,
  row: FileRow,
  hall: HallEntry,
): void {
  const doubt = farFromCity(hall, cityList);
  if (doubt) {
    report.notes.push({...cellOf(row, 'city'), ...doubt});
  }
}

function noteSurprises(
  report: ImportReport,
  row: FileRow,
  before: HallEntry,
  after: HallEntry,
): void {
  const metres = metresBetween(before, after);
  if (metres > farMoveMetres) {
    const km = Math.round(metres / 1000);
    report.notes.push({
      ...cellOf(row, 'name'),
      code: 'rowMovesHall',
      params: {km},
    });
  }
  if (before.retired && !after.retired) {
    report.notes.push({...cellOf(row, 'name'), code: 'rowListsAgain'});
  }
  noteDistance(report, row, after);
}

/** All that is known of a hall besides its name and its city. */
function factsOf(hall: HallEntry): ImportReport['added'][number]['facts'] {
  const cells = {...toCells(hall), name: '', city: ''};
  return hallColumns
    .filter(column => (column === 'retired' ? hall.retired : cells[column]))
    .map(column => ({column, value: cells[column]}));
}

function planAddition({report, writes}: ImportPlan, row: ReadRow): void {
  const {id = randomUUID(), hall, osm} = row;
  if (isSampleId(id)) {
    report.notes.push({...cellOf(row, 'name'), code: 'rowIsSample'});
    return;
  }
  noteDistance(report, row, hall);
  report.added.push({
    name: hall.name,
    cityId: hall.cityId,
    facts: factsOf(hall),
  });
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
    // The nearest city is a guess: what staff set stands.
    cells.city = before.city;
  }
  if (row.someAmenities) {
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
  noteSurprises(report, row, stored, hall);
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
