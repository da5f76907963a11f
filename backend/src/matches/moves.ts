import {
  found,
  nextDeadline,
  play,
  wake,
  type Instant,
  type MatchFile,
  type Move,
  type Turn,
} from '@steka/core';
import {sql} from 'drizzle-orm';
import {prepared, Retry, setTimer, type Work} from '../platform/index.ts';
import {
  activePlayer,
  lockPlayers,
  type LockedPlayers,
} from '../players/locks.ts';
import {loadMatches, loadVisibleMatch, type LoadedMatch} from './load.ts';
import {storeTurn} from './store.ts';

const lock = prepared<{ids: string[]}, {id: string}>(
  'lock_matches',
  sql`select id from matches where id = any(${sql.placeholder('ids')}::uuid[]) order by id for no key update`,
);

/** Call it once in a transaction, after `lockPlayers`. */
export async function lockMatches(work: Work, ids: string[]): Promise<void> {
  await lock(work.db, {ids});
}

export async function commit(
  work: Work,
  locked: LockedPlayers,
  before: MatchFile,
  turn: Turn,
): Promise<Turn> {
  // Someone took the seat while this request waited for its locks, and their lock is now out of order.
  if (before.match.opponentId && !locked.has(before.match.opponentId)) {
    throw new Retry();
  }
  await storeTurn(work, before, turn);
  return turn;
}

/** Locks a match that the player may see, and reads it. `otherIds` are further players whom the move concerns. */
export async function openAs(
  work: Work,
  playerId: string,
  matchId: string,
  otherIds: string[] = [],
): Promise<[LockedPlayers, LoadedMatch]> {
  const locked = await lockPlayers(work, [playerId, ...otherIds], [matchId]);
  activePlayer(locked, playerId);
  await lockMatches(work, [matchId]);
  return [locked, await loadVisibleMatch(work.db, matchId, playerId)];
}

export async function moveAs(
  work: Work,
  playerId: string,
  matchId: string,
  move: Move,
): Promise<Turn> {
  const [locked, file] = await openAs(work, playerId, matchId);
  return commit(work, locked, file, play(file, work.now, move));
}

/** For the clock and for moderators, whom no block or privacy keeps out. */
async function changeAnyMatch(
  work: Work,
  matchId: string,
  change: (file: MatchFile) => Turn,
): Promise<Turn> {
  const locked = await lockPlayers(work, [], [matchId]);
  await lockMatches(work, [matchId]);
  const file = found((await loadMatches(work.db, [matchId]))[0], 'notFound');
  return commit(work, locked, file, change(file));
}

export function moveAsStaff(
  work: Work,
  matchId: string,
  move: Move,
): Promise<Turn> {
  return changeAnyMatch(work, matchId, file => play(file, work.now, move));
}

export async function runMatchTimer(
  work: Work,
  matchId: string,
  dueAt: Instant,
): Promise<void> {
  const turn = await changeAnyMatch(work, matchId, file =>
    wake(file, work.now, dueAt),
  );
  // The sweep has used the timer up, even where a move got there first and nothing was left to do.
  await setTimer(work, 'match', matchId, nextDeadline(turn)?.at ?? null);
}

/** Makes the same move on several matches, whose players the caller has locked. */
export async function moveAll(
  work: Work,
  locked: LockedPlayers,
  matchIds: string[],
  move: Move,
): Promise<void> {
  await lockMatches(work, matchIds);
  for (const file of await loadMatches(work.db, matchIds)) {
    await commit(work, locked, file, play(file, work.now, move));
  }
}
