import {randomUUID} from 'node:crypto';
import {
  applyCommand,
  confirmTwin,
  draftLog,
  enforce,
  publishLog,
  repeatRefusal,
  twinOf,
  windows,
  type Instant,
  type LoggedGame,
  type MatchUpdate,
  type WholeMatch,
} from '@steka/core';
import {and, between, eq, inArray, isNull, max} from 'drizzle-orm';
import {type Transaction} from '../platform/index.ts';
import {activePlayer, lockPlayers} from '../players/locks.ts';
import {categoryAt} from '../players/pastCategories.ts';
import {screen} from '../screening/index.ts';
import {matches, matchSides} from '../tables/index.ts';
import {commit} from './commands.ts';
import {limitLog} from './limits.ts';
import {loadMatches, lockMatches} from './load.ts';
import {listedCity, postChecksOf, reachableOpponent} from './posting.ts';
import {matchIdsWhere} from './sides.ts';
import {storeUpdate} from './store.ts';

/** Later than every match of theirs with this start, even if the clock has not moved on since. */
async function entryTime(
  {db, now}: Transaction,
  playerIds: string[],
  startAt: Instant,
): Promise<Instant> {
  const [latest] = await db
    .select({at: max(matches.createdAt)})
    .from(matchSides)
    .innerJoin(matches, eq(matches.id, matchSides.matchId))
    .where(
      and(
        inArray(matchSides.playerId, playerIds),
        inArray(matchSides.section, ['upcoming', 'history']),
        eq(matchSides.startAt, startAt),
      ),
    );
  return Math.max(now, (latest?.at ?? 0) + 1);
}

/** Locks and reads the two players' standing matches round this start. */
async function openNeighbours(
  tx: Transaction,
  hostId: string,
  opponentId: string,
  startAt: Instant,
): Promise<WholeMatch[]> {
  const ids = await matchIdsWhere(
    tx.db,
    eq(matchSides.playerId, hostId),
    eq(matchSides.opponentId, opponentId),
    between(
      matchSides.startAt,
      startAt - windows.sameGame,
      startAt + windows.sameGame,
    ),
    isNull(matches.ending),
  );
  lockMatches(tx, ids);
  return loadMatches(tx.db, ids);
}

export async function logGame(
  tx: Transaction,
  hostId: string,
  game: LoggedGame,
): Promise<MatchUpdate> {
  const {db, now} = tx;
  const {opponentId} = game;
  const startAt = Date.parse(game.startAt);
  screen({targetText: game.targetText});
  const locked = await lockPlayers(tx, [hostId, opponentId]);
  const host = activePlayer(locked, hostId);
  const checks = await postChecksOf(tx, hostId, game.hallId, opponentId);
  const opponent = reachableOpponent(locked, opponentId, checks);
  const origin = {
    id: randomUUID(),
    hostId,
    cityId: listedCity(checks),
    hostCategory: await categoryAt(db, host, startAt),
    opponentCategory: await categoryAt(db, opponent, startAt),
    createdAt: await entryTime(tx, [hostId, opponentId], startAt),
  };
  const log = applyCommand(draftLog(origin, game, now), now, draft =>
    publishLog(draft, game),
  );

  const neighbours = await openNeighbours(tx, hostId, opponentId, startAt);
  const twin = twinOf(log, neighbours);
  if (twin) {
    return commit(
      tx,
      locked,
      twin,
      applyCommand(twin, now, update => confirmTwin(update, log)),
    );
  }
  await limitLog(tx, log.match);
  enforce(game.another ? null : repeatRefusal(log, neighbours));
  await storeUpdate(tx, null, log);
  return log;
}
