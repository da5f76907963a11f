import {api, days, limits, type SuggestedPlayer} from '@steka/core';
import {and, desc, eq, gt, isNotNull, not} from 'drizzle-orm';
import {idsOf, read, type Db} from '../platform/index.ts';
import {loadVisiblePlayers} from '../players/load.ts';
import {toPlayerSummary} from '../players/summary.ts';
import {follows, matches, matchSides, players} from '../tables/index.ts';
import {isPublicPost} from '../tables/matches.ts';

const recently = days(30);
/** How far back each list is read, so that a long history costs no more than a short one. */
const rowsRead = 50;

type Reason = SuggestedPlayer['reason'];

async function pastOpponents(db: Db, playerId: string): Promise<string[]> {
  const rows = await db
    .select({id: matchSides.opponentId})
    .from(matchSides)
    .where(
      and(
        eq(matchSides.playerId, playerId),
        eq(matchSides.section, 'history'),
        isNotNull(matchSides.outcome),
      ),
    )
    .orderBy(desc(matchSides.startAt))
    .limit(rowsRead);
  return rows.flatMap(({id}) => id ?? []);
}

export const suggestionsRoute = read(
  api.suggestedPlayers,
  async ({db, caller, query: {cityId, discipline}, now}) => {
    const opponents = await pastOpponents(db, caller.id);
    const followed = await db
      .select({id: follows.followedId})
      .from(follows)
      .where(eq(follows.followerId, caller.id));
    const hosts = await db
      .select({id: matches.hostId})
      .from(matches)
      .where(
        and(
          isPublicPost,
          eq(matches.cityId, cityId),
          eq(matches.discipline, discipline),
          gt(matches.createdAt, now - recently),
        ),
      )
      .orderBy(desc(matches.createdAt))
      .limit(rowsRead);

    const reasons = new Map<string, Reason>();
    for (const [reason, listed] of [
      ['opponent', opponents],
      ['followed', idsOf(followed)],
      ['host', idsOf(hosts)],
    ] as const) {
      listed.forEach(id => reasons.set(id, reasons.get(id) ?? reason));
    }
    reasons.delete(caller.id);
    const active = not(players.suspended);
    const ids = [...reasons.keys()];
    const rows = await loadVisiblePlayers(db, caller.id, ids, active);
    const local = new Map(
      rows
        .filter(
          row => row.cityId === cityId || hosts.some(({id}) => id === row.id),
        )
        .map(row => [row.id, toPlayerSummary(row)]),
    );
    const items = [...reasons].flatMap(([id, reason]) => {
      const player = local.get(id);
      return player ? {...player, reason} : [];
    });
    return {items: items.slice(0, limits.suggestedPlayers), next: null};
  },
);
