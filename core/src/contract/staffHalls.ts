import * as z from 'zod';
import {refusalCodes} from '../refusals/index.ts';
import {correctionFields, hallColumns} from '../terms/halls.ts';
import {maxLength} from '../terms/limits.ts';
import {staff} from './endpoint.ts';
import {
  cityId,
  count,
  id,
  instant,
  page,
  pageQuery,
  requiredText,
} from './fields.ts';
import {
  hall,
  hallFacts,
  missingHall,
  phone,
  positionInGreece,
} from './halls.ts';

/** The largest file that the console may upload, also once unpacked. The operator's command takes any size. */
export const maxHallFileBytes = 6_000_000;
/** Base64 is a third longer than the file; the rest is room for the reason. */
const maxBodyBytes = maxHallFileBytes * 1.4;

/** A hall as staff enter it. */
export const hallEntry = hallFacts.extend({
  ...positionInGreece.shape,
  phone: phone.optional().describe('Left out, the stored number stays'),
  retired: z.boolean().default(false),
});
export type HallEntry = z.output<typeof hallEntry>;

const reason = requiredText(maxLength.statement);
const newHall = hallEntry.extend({reason});
const hallEdit = newHall.extend({
  seen: hallEntry
    .optional()
    .describe(
      'The hall as its editor first saw it. What others have changed since is then kept',
    ),
});
const upload = z.object({file: z.base64().describe('The file, in base64')});

const hallColumn = z.enum(hallColumns);

const importIssue = z.object({
  /** A row's number as a spreadsheet shows it, with its sheet as in `Crete!7`, or an element such as `node/42`. Absent for the whole file. */
  row: z.union([z.int(), z.string()]).optional(),
  column: hallColumn.optional(),
  value: z.string().optional(),
  code: z.enum(refusalCodes),
  params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});
export type ImportIssue = z.output<typeof importIssue>;

const importedHall = z.object({name: z.string(), cityId});

/** The open posts that retiring would end, and the confirmed matches that would stay. */
const gamesAhead = z.object({posts: count, matches: count});

const importReport = z
  .object({
    added: z.array(
      importedHall.extend({
        facts: z.array(z.object({column: hallColumn, value: z.string()})),
      }),
    ),
    changed: z.array(
      importedHall.extend({
        changes: z.array(
          z.object({column: hallColumn, before: z.string(), after: z.string()}),
        ),
      }),
    ),
    unchanged: count,
    retiredSamples: count,
    /** In a preview, where the halls that the file retires have any. */
    gamesAhead: gamesAhead.optional(),
    /** The file holds OpenStreetMap's data, which must be credited. */
    osm: z.boolean(),
    /** Any of these stops the whole import. */
    problems: z.array(importIssue),
    /** What is left out or looks odd; the import can go ahead. */
    notes: z.array(importIssue),
  })
  .meta({id: 'ImportReport'});
export type ImportReport = z.output<typeof importReport>;

const correction = z
  .object({
    id,
    hall,
    field: z.enum(correctionFields),
    proposed: z.string(),
    playerName: z.string(),
    createdAt: instant,
  })
  .meta({id: 'HallCorrection'});
export type HallCorrection = z.output<typeof correction>;

const suggestion = missingHall
  .extend({id, playerName: z.string(), createdAt: instant})
  .meta({id: 'HallSuggestion'});
export type HallSuggestion = z.output<typeof suggestion>;

export const staffHallApi = {
  staffHalls: staff.get('/staff/halls', {
    summary: 'All halls, retired ones too, in one page',
    answer: page(hall),
  }),
  createHall: staff.post('/staff/halls', {
    summary: 'Add a hall',
    body: newHall,
    answer: hall,
  }),
  editHall: staff.put('/staff/halls/:id', {
    summary: 'Edit a hall, retire it or list it again',
    body: hallEdit,
    answer: hall,
  }),
  hallGamesAhead: staff.get('/staff/halls/:id/games-ahead', {
    summary:
      'How many open posts retiring a hall would end, and how many confirmed matches would stay',
    answer: gamesAhead,
  }),
  hallPoster: staff.get('/staff/halls/:id/poster', {
    summary: 'A hall and the public link for its QR poster',
    answer: z.object({hall, url: z.string()}),
  }),
  previewHallImport: staff.post('/staff/hall-imports/preview', {
    summary:
      'What a workbook, CSV or Overpass JSON file of up to 6 MB would change',
    body: upload,
    maxBodyBytes,
    answer: importReport,
  }),
  importHalls: staff.post('/staff/hall-imports', {
    summary: 'Import such a file, all or nothing',
    body: upload.extend({reason}),
    maxBodyBytes,
    answer: importReport,
  }),
  exportHalls: staff.get('/staff/hall-export', {
    summary: 'The directory as a CSV that imports back unchanged',
    answer: z.object({csv: z.string()}),
  }),
  hallCorrections: staff.get('/staff/corrections', {
    summary: 'Open corrections, oldest first',
    query: pageQuery,
    answer: page(correction),
  }),
  applyCorrection: staff.post('/staff/corrections/:id/apply', {
    summary: 'Save the corrected hall and close the correction',
    body: hallEdit,
    answer: hall,
  }),
  rejectCorrection: staff.post('/staff/corrections/:id/reject', {
    summary: 'Close a correction without a change',
    body: z.object({reason}),
  }),
  hallSuggestions: staff.get('/staff/hall-suggestions', {
    summary: 'The missing halls that players have told of, oldest first',
    query: pageQuery,
    answer: page(suggestion),
  }),
  acceptHallSuggestion: staff.post('/staff/hall-suggestions/:id/accept', {
    summary: 'Add the hall, unless it is listed by now, and tell the player',
    body: newHall,
    answer: hall,
  }),
  rejectHallSuggestion: staff.post('/staff/hall-suggestions/:id/reject', {
    summary: 'Add no hall, and tell the player',
    body: z.object({reason}),
  }),
};
