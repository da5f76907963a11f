import {
  found,
  play,
  wakeAll,
  type Instant,
  type MatchFile,
  type Move,
  type Turn,
} from '@steka/core';
import {sql} from 'drizzle-orm';
import {
  claimBacklog,
  prepared,
  Retry,
  setTimer,
  type Work,
} from '../platform/index.ts';
import {
  activePlayer,
  lockPlayers,
  type LockedPlayers,
} from '../players/locks.ts';
import {loadMatches, loadVisibleMatch, type LoadedMatch} from './load.ts';
import {dueAtOf, storeChanges, storeTurn} from './store.ts';

const lock = prepared<{ids: string[]}, {id: string}>(
  'lock_matches',
  sql`select id from matches where id = any(${sql.placeholder('ids')}::uuid[]) order by id for no key update`,
);

/** Call it once in a transaction, after `lockPlayers`. */
export async function lockMatches(work: Work, ids: string[]): Promise<void> {
  await lock(work.db, {ids});
}

/** Someone may have taken the seat while this work waited for its locks, and their lock would now be out of order. */
function requireLocked(locked: LockedPlayers, {match}: MatchFile): void {
  if (match.opponentId && !locked.has(match.opponentId)) {
    throw new Retry();
  }
}

export async function commit(
  work: Work,
  locked: LockedPlayers,
  before: MatchFile,
  turn: Turn,
): Promise<Turn> {
  requireLocked(locked, before);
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
async function openAny(work: Work, matchIds: string[]): Promise<MatchFile[]> {
  const locked = await lockPlayers(work, [], matchIds);
  await lockMatches(work, matchIds);
  const files = await loadMatches(work.db, matchIds);
  files.forEach(file => requireLocked(locked, file));
  return files;
}

export async function moveAsStaff(
  work: Work,
  matchId: string,
  move: Move,
): Promise<Turn> {
  const file = found((await openAny(work, [matchId]))[0], 'notFound');
  const turn = play(file, work.now, move);
  await storeTurn(work, file, turn);
  return turn;
}

/** Matches fall due in crowds, on the hour and after an outage, so one transaction takes those next in line too. */
export async function runMatchTimer(
  work: Work,
  matchId: string,
  dueAt: Instant,
): Promise<void> {
  const {subjectIds, upTo} = await claimBacklog(work, 'match');
  const files = await openAny(work, [...new Set([matchId, ...subjectIds])]);
  const {changes, notices} = wakeAll(files, work.now, Math.max(dueAt, upTo));
  await storeChanges(work, changes, notices);
  // The sweep uses a timer up, even where a move got there first and nothing was left to do.
  for (const {before, turn} of changes) {
    if (dueAtOf(before) === dueAtOf(turn)) {
      await setTimer(work, 'match', turn.match.id, dueAtOf(turn));
    }
  }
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
