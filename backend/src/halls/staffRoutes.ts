import {
  api,
  linkTo,
  maxHallFileBytes,
  Refused,
  type StaffAction,
} from '@steka/core';
import {countGamesAhead} from '../matches/hallChanges.ts';
import {read, write, type Route} from '../platform/index.ts';
import {logStaffAction} from '../audit/log.ts';
import {closeCorrection, openCorrections} from './corrections.ts';
import {createHall, editHall} from './editor.ts';
import type {HallFile} from './files/hallFile.ts';
import {importHalls, previewImport} from './files/importHalls.ts';
import {readHallFile} from './files/readHallFile.ts';
import {writeCsv} from './files/writeCsv.ts';
import {allHalls, hallById} from './store.ts';
import {toHall} from './views.ts';

/** Retiring a hall, or listing it again, is logged as that however it came about. */
const throughCorrection: Partial<Record<StaffAction, StaffAction>> = {
  hallEdited: 'correctionApplied',
  hallUnchanged: 'correctionUnchanged',
};

const readUpload = (file: string): Promise<HallFile> =>
  readHallFile(Buffer.from(file, 'base64'), maxHallFileBytes);

export const staffRoutes: Route[] = [
  read(api.staffHalls, async ({db}) => ({
    items: (await allHalls(db)).map(hall => toHall(hall)),
    next: null,
  })),

  write(api.createHall, async ({tx, caller, body: {reason, ...entry}}) => {
    const hall = await createHall(tx, entry);
    await logStaffAction(tx, {
      moderatorId: caller.id,
      action: 'hallCreated',
      hallId: hall.id,
      reason,
    });
    return toHall(hall);
  }),

  write(api.editHall, async ({tx, caller, params, body}) => {
    const {reason, seen, ...entry} = body;
    const {hall, action} = await editHall(tx, params.id, entry, seen);
    await logStaffAction(tx, {
      moderatorId: caller.id,
      action,
      hallId: hall.id,
      reason,
    });
    return toHall(hall);
  }),

  read(api.hallGamesAhead, async ({db, params}) =>
    countGamesAhead(db, [(await hallById(db, params.id)).id]),
  ),

  read(api.hallPoster, async ({db, params, publicUrl}) => {
    const hall = toHall(await hallById(db, params.id));
    return {hall, url: linkTo(publicUrl, 'hall', hall.id)};
  }),

  write(api.previewHallImport, async ({tx, body}) =>
    previewImport(tx.db, await readUpload(body.file)),
  ),

  write(api.importHalls, async ({tx, caller, body: {file, reason}}) => {
    const report = await importHalls(tx, await readUpload(file), {
      moderatorId: caller.id,
      reason,
    });
    if (report.problems.length > 0) {
      throw new Refused({code: 'fileHasProblems', field: 'file'});
    }
    return report;
  }),

  read(api.exportHalls, async ({db}) => ({csv: writeCsv(await allHalls(db))})),

  read(api.hallCorrections, ({db, query}) => openCorrections(db, query.cursor)),

  write(api.applyCorrection, async ({tx, caller, params, body}) => {
    const {reason, seen, ...entry} = body;
    const hallId = await closeCorrection(tx, params.id, 'applied');
    const {hall, action} = await editHall(tx, hallId, entry, seen);
    await logStaffAction(tx, {
      moderatorId: caller.id,
      action: throughCorrection[action] ?? action,
      hallId,
      reason,
    });
    return toHall(hall);
  }),

  write(api.rejectCorrection, async ({tx, caller, params, body}) => {
    const hallId = await closeCorrection(tx, params.id, 'rejected');
    await logStaffAction(tx, {
      moderatorId: caller.id,
      action: 'correctionRejected',
      hallId,
      reason: body.reason,
    });
    return {};
  }),
];
