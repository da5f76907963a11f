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
  async ({tx, caller, params, body}) => {
    await lockMembers(tx, caller.id, params.id);
    await spend(tx, reportAllowance, caller.id);
    await tx.db.insert(playerReports).values({
      ...body,
      text: body.text || null,
      reporterId: caller.id,
      targetId: params.id,
      createdAt: tx.now,
    });
    return {};
  },
);
