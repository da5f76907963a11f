import {api, enforce, orRefuse, type StaffAction} from '@steka/core';
import {and, eq, isNotNull, isNull, or, type SQL} from 'drizzle-orm';
import type {Account} from '../accounts/queries.ts';
import {issueResetLink} from '../accounts/resetLinks.ts';
import {cancelEmailChange} from '../accounts/verification.ts';
import {leaveMatches} from '../matches/service.ts';
import {
  dropCachedSessions,
  write,
  type Db,
  type Route,
  type Transaction,
} from '../platform/index.ts';
import {matches, playerReports, players} from '../tables/index.ts';
import {logStaffCall, type StaffCall} from '../audit/log.ts';

type Order = StaffCall & {params: {id: string}};

const openReportsOn = (playerId: string): SQL | undefined =>
  and(eq(playerReports.targetId, playerId), isNull(playerReports.closedAt));

/** The moderator has an open report on this player, or an open case against them. */
async function areAtOdds(
  db: Db,
  moderatorId: string,
  playerId: string,
): Promise<boolean> {
  const {hostId, opponentId, caseOpenedAt} = matches;
  const reports = await db.$count(
    playerReports,
    and(openReportsOn(playerId), eq(playerReports.reporterId, moderatorId)),
  );
  const cases = await db.$count(
    matches,
    and(
      isNotNull(caseOpenedAt),
      or(
        and(eq(hostId, moderatorId), eq(opponentId, playerId)),
        and(eq(hostId, playerId), eq(opponentId, moderatorId)),
      ),
    ),
  );
  return reports + cases > 0;
}

/** Locks the account, checks that this moderator may act on it, and logs the action. */
export async function beginAction(
  order: Order,
  action: StaffAction,
): Promise<Account> {
  const {tx, caller, params} = order;
  const [row] = await tx.db
    .select()
    .from(players)
    .where(eq(players.id, params.id))
    .for('no key update');
  const player = orRefuse(row, 'notFound');
  // A fake that has deleted itself still has matches to void.
  enforce(player.deleted && action !== 'removedAsFake' ? 'notFound' : null);
  enforce(player.role === 'moderator' ? 'moderatorAccount' : null);
  enforce((await areAtOdds(tx.db, caller.id, player.id)) ? 'ownCase' : null);
  await logStaffCall(order, action, {playerId: player.id});
  return player;
}

export async function closeReportsOn(
  tx: Transaction,
  playerId: string,
): Promise<void> {
  await tx.db
    .update(playerReports)
    .set({closedAt: tx.now})
    .where(openReportsOn(playerId));
}

async function setSuspended(order: Order, suspended: boolean): Promise<void> {
  const {tx} = order;
  const player = await beginAction(order, suspended ? 'suspended' : 'restored');
  enforce(player.suspended === suspended ? 'alreadyDone' : null);
  await tx.db
    .update(players)
    .set({suspended, suspensionReason: suspended ? order.body.reason : null})
    .where(eq(players.id, player.id));
  // Its link works without signing in, and would free the email that a suspension bars.
  await cancelEmailChange(tx, player);
  dropCachedSessions(tx, player.id);
  tx.publish({kind: 'refresh', playerIds: [player.id]});
}

export const accountRoutes: Route[] = [
  write(api.suspendPlayer, async order => {
    const {tx, params} = order;
    // First, since it takes the players' locks in their order. A refusal further down undoes it.
    await leaveMatches(tx, params.id);
    await setSuspended(order, true);
    await closeReportsOn(tx, params.id);
  }),

  write(api.restorePlayer, async order => {
    await setSuspended(order, false);
  }),

  write(api.issueResetLink, async order => {
    const {id} = await beginAction(order, 'resetLinkIssued');
    return {link: await issueResetLink(order.tx, id)};
  }),
];
