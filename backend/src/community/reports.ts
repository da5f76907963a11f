import {api, days, limits} from '@steka/core';
import {spend, write} from '../platform/index.ts';
import {playerReports} from '../tables/index.ts';
import {lockMembers} from './members.ts';

const reportAllowance = {
  name: 'playerReport',
  max: limits.playerReportsPerDay,
  per: days(1),
};

/** A block does not stand in the way, and the text is not screened: it may have to quote what was said. */
export const reportRoute = write(
  api.reportPlayer,
  async ({work, caller, params, body}) => {
    await lockMembers(work, caller.id, params.id);
    await spend(work, reportAllowance, caller.id);
    await work.db.insert(playerReports).values({
      ...body,
      text: body.text || null,
      reporterId: caller.id,
      targetId: params.id,
      createdAt: work.now,
    });
    return {};
  },
);
