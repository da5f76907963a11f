import {
  answerStillOn,
  api,
  enforce,
  isSeatedSince,
  noticeGroups,
  orRefuse,
} from '@steka/core';
import {eq} from 'drizzle-orm';
import {runCommandAs} from '../matches/commands.ts';
import {dropDeliveries, write, type Feature} from '../platform/index.ts';
import {newGameMails} from '../tables/index.ts';
import {requireMailLink, sweepMailLinks, withdrawMailLinks} from './links.ts';
import {mailGateway} from './mailGateway.ts';
import {switchGroups} from './mutedGroups.ts';
import {noticeCouriers, sweepNewGameMails} from './noticeCouriers.ts';

export const mailFeature: Feature = {
  routes: [
    write(api.answerByMail, async ({tx, body}) => {
      const link = await requireMailLink(tx, 'answer', body.token);
      const matchId = orRefuse(link.matchId, 'mailLinkSpent');
      const askedAt = orRefuse(link.askedAt, 'mailLinkSpent');
      await runCommandAs(tx, link.playerId, matchId, update => {
        enforce(isSeatedSince(update.match, askedAt) ? 'mailLinkSpent' : null);
        answerStillOn(update, link.playerId, body.on);
      });
      return {matchId};
    }),
    write(api.unsubscribe, async ({tx, body}) => {
      const link = await requireMailLink(tx, 'unsubscribe', body.token);
      const stopped = (!body.all && link.groups) || [...noticeGroups];
      await switchGroups(tx, link.playerId, stopped, false);
      tx.publish({kind: 'refresh', playerIds: [link.playerId]});
      return {stopped};
    }),
  ],

  couriers: noticeCouriers(mailGateway),

  async erase(tx, playerId) {
    await dropDeliveries(tx, playerId);
    await withdrawMailLinks(tx, playerId);
    await tx.db.delete(newGameMails).where(eq(newGameMails.playerId, playerId));
  },

  async upkeep(tx) {
    await sweepMailLinks(tx);
    await sweepNewGameMails(tx);
  },
};
