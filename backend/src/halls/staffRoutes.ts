import {
  api,
  linkTo,
  maxHallFileBytes,
  Refused,
  type StaffAction,
} from '@steka/core';
import {omit} from 'es-toolkit';
import {countGamesAhead} from '../matches/hallChanges.ts';
import {read, write, type Route} from '../platform/index.ts';
import {logStaffCall} from '../audit/log.ts';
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

  write(api.createHall, async call => {
    const hall = await createHall(call.tx, omit(call.body, ['reason']));
    await logStaffCall(call, 'hallCreated', {hallId: hall.id});
    return toHall(hall);
  }),

  write(api.editHall, async call => {
    const {hall, action} = await editHall(call.tx, call.params.id, call.body);
    await logStaffCall(call, action, {hallId: hall.id});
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

  write(api.applyCorrection, async call => {
    const hallId = await closeCorrection(call.tx, call.params.id, 'applied');
    const {hall, action} = await editHall(call.tx, hallId, call.body);
    await logStaffCall(call, throughCorrection[action] ?? action, {hallId});
    return toHall(hall);
  }),

  write(api.rejectCorrection, async call => {
    const hallId = await closeCorrection(call.tx, call.params.id, 'rejected');
    await logStaffCall(call, 'correctionRejected', {hallId});
  }),
];
