import {
  countsInRecord,
  mayReachMore,
  nextDeadline,
  otherPlayer,
  pendingRequests,
  sidesOf,
  topics,
  type Change,
  type Instant,
  type WholeMatch,
  type NewNotice,
  type MatchUpdate,
} from '@steka/core';
import {and, eq, inArray} from 'drizzle-orm';
import {isEqual, xor, xorWith} from 'es-toolkit';
import {sendNotices} from '../notices/send.ts';
import {setTimer, type Transaction} from '../platform/index.ts';
import {refreshRecords} from '../records/refresh.ts';
import {
  joinRequests,
  lateCancels,
  matches,
  matchSides,
  noShowReports,
  ratings,
  results,
} from '../tables/index.ts';
import {upserter} from '../platform/database/rowJson.ts';
import {changesToPostsOf} from './bookedHosts.ts';
import {topicsOf} from './live.ts';

const upsertMatches = upserter(matches, ['id']);
const upsertSides = upserter(matchSides, ['matchId', 'playerId']);
const upsertRequests = upserter(joinRequests, ['id']);
const upsertResults = upserter(results, ['matchId']);
const upsertNoShows = upserter(noShowReports, ['matchId', 'reporterId']);
const upsertRatings = upserter(ratings, ['matchId', 'raterId']);

/** A command gives back the very same object for each part that it left alone. */
function changed<Part>(before: Part[] | undefined, after: Part[]): Part[] {
  return after.filter(part => !before?.includes(part));
}

export function dueAtOf(whole: WholeMatch): Instant | null {
  return nextDeadline(whole)?.at ?? null;
}

function distinct(ids: (string | null | undefined)[]): string[] {
  return [...new Set(ids)].filter(id => typeof id === 'string');
}

async function storeParts(
  {db, meanwhile}: Transaction,
  before: WholeMatch | null,
  update: MatchUpdate,
): Promise<void> {
  const {match, result} = update;
  meanwhile(upsertMatches(db, match === before?.match ? [] : [match]));
  meanwhile(upsertRequests(db, changed(before?.requests, update.requests)));
  meanwhile(
    upsertResults(db, result && result !== before?.result ? [result] : []),
  );
  meanwhile(upsertNoShows(db, changed(before?.noShows, update.noShows)));
  meanwhile(upsertRatings(db, changed(before?.ratings, update.ratings)));
  if (before?.result && !result) {
    await db.delete(results).where(eq(results.matchId, match.id));
  }
  if (before && update.lateCancelBy) {
    const {id: matchId, hallId, startAt} = before.match;
    await db.insert(lateCancels).values({
      playerId: update.lateCancelBy,
      matchId,
      hallId,
      startAt,
      opponentId: otherPlayer(before.match, update.lateCancelBy),
      cancelledAt: update.now,
    });
  }
}

async function storeSides(
  {db, now, meanwhile}: Transaction,
  before: WholeMatch | null,
  update: MatchUpdate,
): Promise<void> {
  const leaverId = before?.match.opponentId;
  if (leaverId && leaverId !== update.match.opponentId) {
    await db
      .delete(matchSides)
      .where(
        and(
          eq(matchSides.matchId, update.match.id),
          eq(matchSides.playerId, leaverId),
        ),
      );
  }
  const stored = (before ? sidesOf(before, now) : []).map(side =>
    JSON.stringify(side),
  );
  meanwhile(
    upsertSides(
      db,
      sidesOf(update, now).filter(
        side => !stored.includes(JSON.stringify(side)),
      ),
    ),
  );
}

function playersToRecount(before: WholeMatch, update: MatchUpdate): string[] {
  const scoreChanged =
    (countsInRecord(before) || countsInRecord(update)) &&
    before.result !== update.result;
  const upheldAgainst = ({noShows}: WholeMatch) =>
    noShows
      .filter(({state}) => state === 'upheld')
      .map(({accusedId}) => accusedId);
  return distinct([
    ...(scoreChanged ? [update.match.hostId, update.match.opponentId] : []),
    ...xor(upheldAgainst(before), upheldAgainst(update)),
    ...changed(before.ratings, update.ratings).map(({rateeId}) => rateeId),
    update.lateCancelBy,
  ]);
}

async function recountAfter(
  tx: Transaction,
  changes: Change<WholeMatch | null>[],
): Promise<void> {
  const recounts = changes.flatMap(({before, update}) =>
    before
      ? playersToRecount(before, update).map(playerId => ({
          playerId,
          from:
            countsInRecord(before) && !countsInRecord(update)
              ? 0
              : update.match.startAt,
        }))
      : [],
  );
  if (recounts.length > 0) {
    await refreshRecords(
      tx,
      distinct(recounts.map(({playerId}) => playerId)),
      Math.min(...recounts.map(({from}) => from)),
    );
  }
}

/** Those who gained, lost or moved a seat, and a host whose post is new or has a new start. */
function playersWithNewPlans(
  {before, update}: Change<WholeMatch | null>,
  now: Instant,
): string[] {
  const plansIn = (whole: WholeMatch) =>
    sidesOf(whole, now)
      .filter(({booked}) => booked || whole.match.state === 'open')
      .map(({playerId, startAt, booked}) => ({
        playerId,
        startAt,
        booked,
        liveUntil: booked ? null : whole.match.liveUntil,
      }));
  const [was, is] = [before ? plansIn(before) : [], plansIn(update)];
  return xorWith(
    was.filter(({booked}) => booked || is.length > 0),
    is,
    isEqual,
  ).map(({playerId}) => playerId);
}

function publishChange(
  tx: Transaction,
  before: WholeMatch | null,
  update: MatchUpdate,
): void {
  const versions = before ? [before.match, update.match] : [update.match];
  const askers = [
    ...changed(before?.requests, update.requests),
    ...pendingRequests(update),
  ];
  // A request changes no feed card, so the city need not hear of it.
  const sameCard =
    before &&
    isEqual({...before.match, revision: update.match.revision}, update.match);
  tx.publish({
    kind: 'match',
    matchId: update.match.id,
    playerIds: distinct([
      ...versions.flatMap(({hostId, opponentId, challengedId}) => [
        hostId,
        opponentId,
        challengedId,
      ]),
      ...askers.map(({playerId}) => playerId),
    ]),
    topics: sameCard
      ? [topics.match(update.match.id)]
      : distinct(versions.flatMap(topicsOf)),
    minor:
      before !== null &&
      update.match.messages !== before.match.messages &&
      update.match.stillOn === before.match.stillOn &&
      update.match.story === before.match.story,
  });
}

/** The only writer of match tables. It stores what commands changed, and all that follows, in their transaction. */
export async function storeChanges(
  tx: Transaction,
  changes: Change<WholeMatch | null>[],
  notices: NewNotice[],
): Promise<void> {
  for (const {before, update} of changes) {
    await storeParts(tx, before, update);
    await storeSides(tx, before, update);
    if (!before || dueAtOf(update) !== dueAtOf(before)) {
      setTimer(tx, 'match', update.match.id, dueAtOf(update));
    }
    if (mayReachMore(before?.match, update.match)) {
      // Telling those who starred the hall is left to a timer, so that posting is as quick in a popular hall.
      setTimer(tx, 'announce', update.match.id, tx.now);
    }
  }
  sendNotices(tx, notices);
  await recountAfter(tx, changes);
  for (const {before, update} of changes) {
    publishChange(tx, before, update);
  }
  await followBookings(
    tx,
    distinct(changes.flatMap(change => playersWithNewPlans(change, tx.now))),
  );
}

/** Hides these players' posts that clash with their seats, and brings back those that no longer do. */
export async function followBookings(
  tx: Transaction,
  playerIds: string[],
): Promise<void> {
  const changes =
    playerIds.length > 0 ? await changesToPostsOf(tx, playerIds) : [];
  if (changes.length > 0) {
    await storeChanges(
      tx,
      changes,
      changes.flatMap(({update}) => update.notices),
    );
  }
}

/** Takes back the late cancels of games against these players. The caller holds the locks of those who cancelled. */
export async function forgiveLateCancels(
  tx: Transaction,
  opponentIds: string[],
): Promise<void> {
  const forgiven = await tx.db
    .delete(lateCancels)
    .where(inArray(lateCancels.opponentId, opponentIds))
    .returning({playerId: lateCancels.playerId});
  await refreshRecords(tx, distinct(forgiven.map(({playerId}) => playerId)));
}

export function storeUpdate(
  tx: Transaction,
  before: WholeMatch | null,
  update: MatchUpdate,
): Promise<void> {
  return storeChanges(tx, [{before, update}], update.notices);
}
