import {randomBytes} from 'node:crypto';
import {api, days, enforce, orRefuse, type Invite} from '@steka/core';
import {and, eq, sql, type SQL} from 'drizzle-orm';
import {sendNotices} from '../notices/send.ts';
import {
  read,
  spend,
  write,
  type Allowance,
  type Db,
} from '../platform/index.ts';
import {summaryColumns, toPlayerSummary} from '../players/summary.ts';
import {visibleTo} from '../players/visibility.ts';
import {follows, invites, players} from '../tables/index.ts';
import {lockMembers} from './members.ts';

/** Short, so that the QR code stays coarse enough for a dim hall. */
const newCode = (): string => randomBytes(12).toString('hex');
const withCode = (code: string): SQL =>
  /^[0-9a-f]+$/.test(code) ? eq(invites.code, code) : sql`false`;

const newInvites: Allowance = {name: 'invites', max: 200, per: days(1)};

export async function loadInvite(
  db: Db,
  viewerId: string | null,
  code: string,
): Promise<{invite: Invite; usedBy: string | null}> {
  const [row] = await db
    .select({
      usedBy: invites.usedBy,
      inviter: summaryColumns(players),
    })
    .from(invites)
    .innerJoin(players, eq(players.id, invites.inviterId))
    .where(
      and(
        withCode(code),
        eq(players.suspended, false),
        visibleTo(viewerId, players.id),
      ),
    );
  const {inviter, usedBy} = orRefuse(row, 'notFound');
  return {
    invite: {code, inviter: toPlayerSummary(inviter), used: usedBy !== null},
    usedBy,
  };
}

export const inviteRoutes = [
  write(api.createInvite, async ({tx, caller}) => {
    await lockMembers(tx, caller.id);
    await spend(tx, newInvites, caller.id);
    const code = newCode();
    await tx.db.insert(invites).values({code, inviterId: caller.id});
    return (await loadInvite(tx.db, caller.id, code)).invite;
  }),

  read(
    api.invite,
    async ({db, caller, params}) =>
      (await loadInvite(db, caller?.id ?? null, params.code)).invite,
  ),

  write(api.acceptInvite, async ({tx, caller, params: {code}}) => {
    const inviterId = (await loadInvite(tx.db, caller.id, code)).invite.inviter
      .id;
    enforce(inviterId === caller.id ? 'ownInvite' : null);
    await lockMembers(tx, caller.id, inviterId);
    const {invite, usedBy} = await loadInvite(tx.db, caller.id, code);
    if (usedBy !== caller.id) {
      enforce(invite.used ? 'inviteSpent' : null);
      await tx.db
        .update(invites)
        .set({usedBy: caller.id})
        .where(withCode(code));
      await tx.db
        .insert(follows)
        .values([
          {followerId: caller.id, followedId: inviterId},
          {followerId: inviterId, followedId: caller.id},
        ])
        .onConflictDoNothing();
      sendNotices(tx, [
        {playerId: inviterId, kind: 'inviteUsed', actorId: caller.id},
      ]);
      tx.publish({kind: 'refresh', playerIds: [inviterId]});
    }
    return {...invite, used: true};
  }),
];
