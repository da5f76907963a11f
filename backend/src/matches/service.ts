// What other features may do to matches.
import {
  isUndecided,
  lapseLogAwaiting,
  leaveMatch,
  noShowStates,
  partPlayers,
  withholdWaitingComments,
} from '@steka/core';
import {and, eq, inArray, sql, type SQL} from 'drizzle-orm';
import {idsOf, Retry, type Db, type Transaction} from '../platform/index.ts';
import {lockPlayers} from '../players/locks.ts';
import {
  joinRequests,
  matches,
  matchSides,
  noShowReports,
  ratings,
} from '../tables/index.ts';
import {runCommandOnAll} from './commands.ts';
import {matchIdsWhere} from './sides.ts';

export {loadDetails} from './answers.ts';
export {createPost} from './posting.ts';
export {forgiveLateCancels} from './store.ts';

/** The games ahead that these players host, hold a seat in, are challenged to or have asked to join. */
function loadGamesAhead(
  db: Db,
  playerIds: string[],
): Promise<{id: string; otherId: string | null}[]> {
  const {id, hostId, challengedId, state} = matches;
  const playing = db
    .select({
      id,
      otherId: sql<
        string | null
      >`coalesce(${matchSides.opponentId}, ${challengedId})`,
    })
    .from(matchSides)
    .innerJoin(matches, eq(id, matchSides.matchId))
    .where(
      and(
        inArray(matchSides.playerId, playerIds),
        eq(matchSides.section, 'upcoming'),
        inArray(state, ['open', 'confirmed']),
      ),
    );
  const challenged = db
    .select({id, otherId: hostId})
    .from(matches)
    .where(and(inArray(challengedId, playerIds), eq(state, 'open')));
  const asking = db
    .select({id, otherId: hostId})
    .from(joinRequests)
    .innerJoin(matches, eq(id, joinRequests.matchId))
    .where(
      and(
        inArray(joinRequests.playerId, playerIds),
        eq(joinRequests.state, 'pending'),
      ),
    );
  return playing.unionAll(challenged).unionAll(asking);
}

/** The logged games that wait for an answer from one of these sides. */
const waitingLogIds = (db: Db, ...sides: SQL[]): Promise<string[]> =>
  matchIdsWhere(
    db,
    ...sides,
    eq(matchSides.awaiting, true),
    eq(matches.source, 'logged'),
  );

function loadUndecidedReports(
  db: Db,
  reporterId: string,
): Promise<{id: string}[]> {
  return db
    .select({id: noShowReports.matchId})
    .from(noShowReports)
    .where(
      and(
        eq(noShowReports.reporterId, reporterId),
        inArray(
          noShowReports.state,
          noShowStates.filter(state => isUndecided({state})),
        ),
      ),
    );
}

/** Ends the two players' requests to each other, their upcoming matches, and their waiting logs and comments. It takes both players' locks. */
export async function endMatchesBetween(
  tx: Transaction,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  const playerIds = [blockerId, blockedId];
  const locked = await lockPlayers(tx, playerIds);
  const shared = (await loadGamesAhead(tx.db, playerIds)).filter(
    ({otherId}) => otherId && playerIds.includes(otherId),
  );
  const logs = await waitingLogIds(
    tx.db,
    inArray(matchSides.playerId, playerIds),
    inArray(matchSides.opponentId, playerIds),
  );
  const rated = await tx.db
    .select({id: ratings.matchId})
    .from(ratings)
    .where(
      and(
        inArray(ratings.raterId, playerIds),
        inArray(ratings.rateeId, playerIds),
        eq(ratings.revealed, false),
      ),
    );
  await runCommandOnAll(
    tx,
    locked,
    [...new Set([...idsOf(shared), ...logs, ...idsOf(rated)])],
    update => {
      partPlayers(update, blockerId, blockedId);
      withholdWaitingComments(update);
    },
  );
}

/** Takes a deleted or suspended player out of every game ahead, and hands their no-show reports to the moderators. It takes their lock and their opponents'. */
export async function leaveMatches(
  tx: Transaction,
  playerId: string,
  {deleted = false} = {},
): Promise<void> {
  const findIds = async () => [
    ...idsOf(await loadGamesAhead(tx.db, [playerId])),
    ...idsOf(await loadUndecidedReports(tx.db, playerId)),
    // A suspended player can still confirm these.
    ...(deleted
      ? await waitingLogIds(tx.db, eq(matchSides.playerId, playerId))
      : []),
  ];
  const seen = await findIds();
  const locked = await lockPlayers(tx, [playerId], seen);
  if ((await findIds()).some(id => !seen.includes(id))) {
    throw new Retry();
  }
  await runCommandOnAll(tx, locked, seen, update => {
    leaveMatch(update, playerId);
    if (deleted) {
      lapseLogAwaiting(update, playerId);
    }
  });
}
