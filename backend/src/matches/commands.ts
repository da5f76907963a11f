import {
  orRefuse,
  applyCommand,
  wakeAll,
  type Instant,
  type WholeMatch,
  type Command,
  type MatchUpdate,
} from '@steka/core';
import {
  claimBacklog,
  Retry,
  setTimer,
  type Transaction,
} from '../platform/index.ts';
import {
  activePlayer,
  lockPlayers,
  type Admit,
  type LockedPlayers,
} from '../players/locks.ts';
import {limitNudges} from './limits.ts';
import {
  loadMatches,
  loadVisibleMatches,
  lockMatches,
  type LoadedMatch,
} from './load.ts';
import {dueAtOf, followBookings, storeChanges, storeUpdate} from './store.ts';

/** Someone may have taken the seat while this transaction waited for its locks, and their lock would now be out of order. */
function requireLocked(locked: LockedPlayers, {match}: WholeMatch): void {
  if (match.opponentId && !locked.has(match.opponentId)) {
    throw new Retry();
  }
}

export async function commit(
  tx: Transaction,
  locked: LockedPlayers,
  before: WholeMatch,
  update: MatchUpdate,
): Promise<MatchUpdate> {
  requireLocked(locked, before);
  limitNudges(tx, update.notices);
  await storeUpdate(tx, before, update);
  return update;
}

/** Locks a match that the player may see, and reads it. `otherIds` are further players whom the command concerns. */
export async function openAs(
  tx: Transaction,
  playerId: string,
  matchId: string,
  otherIds: string[] = [],
  admit: Admit = activePlayer,
): Promise<[LockedPlayers, LoadedMatch]> {
  const locking = lockPlayers(tx, [playerId, ...otherIds], [matchId]);
  lockMatches(tx, [matchId]);
  const [locked, [loaded]] = await Promise.all([
    locking,
    loadVisibleMatches(tx.db, [matchId], playerId),
  ]);
  admit(locked, playerId);
  return [locked, orRefuse(loaded, 'notFound')];
}

export async function runCommandAs(
  tx: Transaction,
  playerId: string,
  matchId: string,
  command: Command,
  admit?: Admit,
): Promise<MatchUpdate> {
  const [locked, whole] = await openAs(tx, playerId, matchId, [], admit);
  return commit(tx, locked, whole, applyCommand(whole, tx.now, command));
}

/** For the clock and for moderators, whom no block or privacy keeps out. */
async function openAny(
  tx: Transaction,
  matchIds: string[],
): Promise<WholeMatch[]> {
  const locked = await lockPlayers(tx, [], matchIds);
  lockMatches(tx, matchIds);
  const wholes = await loadMatches(tx.db, matchIds);
  wholes.forEach(whole => requireLocked(locked, whole));
  return wholes;
}

async function runOnEach(
  tx: Transaction,
  wholes: WholeMatch[],
  command: Command,
): Promise<MatchUpdate[]> {
  const changes = wholes.map(before => ({
    before,
    update: applyCommand(before, tx.now, command),
  }));
  const updates = changes.map(({update}) => update);
  await storeChanges(
    tx,
    changes,
    updates.flatMap(({notices}) => notices),
  );
  return updates;
}

/** Runs the same command on several matches, and takes all the locks for it. */
export async function runCommandOnAny(
  tx: Transaction,
  matchIds: string[],
  command: Command,
): Promise<MatchUpdate[]> {
  return runOnEach(tx, await openAny(tx, matchIds), command);
}

export async function runStaffCommand(
  tx: Transaction,
  matchId: string,
  command: Command,
): Promise<MatchUpdate> {
  const [update] = await runCommandOnAny(tx, [matchId], command);
  return orRefuse(update, 'notFound');
}

/** Matches fall due in crowds, on the hour and after an outage, so one transaction takes those next in line too. */
export async function runMatchTimer(
  tx: Transaction,
  matchId: string,
  dueAt: Instant,
): Promise<void> {
  const {subjectIds, upTo} = await claimBacklog(tx, 'match');
  const wholes = await openAny(tx, [...new Set([matchId, ...subjectIds])]);
  const {changes, notices} = wakeAll(wholes, tx.now, Math.max(dueAt, upTo));
  await storeChanges(tx, changes, notices);
  // The sweep uses a timer up, even where a command got there first and nothing was left to do.
  for (const {before, update} of changes) {
    if (dueAtOf(before) === dueAtOf(update)) {
      setTimer(tx, 'match', update.match.id, dueAtOf(update));
    }
  }
}

export async function runHostBookedTimer(
  tx: Transaction,
  hostId: string,
): Promise<void> {
  await lockPlayers(tx, [hostId]);
  await followBookings(tx, [hostId]);
}

/** Runs the same command on several matches, whose players the caller has locked. */
export async function runCommandOnAll(
  tx: Transaction,
  locked: LockedPlayers,
  matchIds: string[],
  command: Command,
): Promise<void> {
  lockMatches(tx, matchIds);
  const wholes = await loadMatches(tx.db, matchIds);
  wholes.forEach(whole => requireLocked(locked, whole));
  await runOnEach(tx, wholes, command);
}
