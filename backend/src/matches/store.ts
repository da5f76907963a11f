import {
  counts,
  inFeed,
  nextDeadline,
  pendingRequests,
  sidesOf,
  type Change,
  type Instant,
  type MatchFile,
  type NewNotice,
  type Turn,
} from '@steka/core';
import {and, eq} from 'drizzle-orm';
import {sendNotices} from '../notices/send.ts';
import {setTimer, type Work} from '../platform/index.ts';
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
import {upserter} from './rowJson.ts';

const upsertMatches = upserter(matches, ['id']);
const upsertSides = upserter(matchSides, ['matchId', 'playerId']);
const upsertRequests = upserter(joinRequests, ['id']);
const upsertResults = upserter(results, ['matchId']);
const upsertNoShows = upserter(noShowReports, ['matchId', 'reporterId']);
const upsertRatings = upserter(ratings, ['matchId', 'raterId']);

/** A move gives back the very same object for each part that it left alone. */
function changed<Part>(before: Part[] | undefined, after: Part[]): Part[] {
  return after.filter(part => !before?.includes(part));
}

export function dueAtOf(file: MatchFile): Instant | null {
  return nextDeadline(file)?.at ?? null;
}

function distinct(ids: (string | null | undefined)[]): string[] {
  return [...new Set(ids)].filter(id => typeof id === 'string');
}

async function storeParts(
  {db}: Work,
  before: MatchFile | null,
  turn: Turn,
): Promise<void> {
  const {match, result} = turn;
  await upsertMatches(db, match === before?.match ? [] : [match]);
  await upsertRequests(db, changed(before?.requests, turn.requests));
  await upsertResults(db, result && result !== before?.result ? [result] : []);
  await upsertNoShows(db, changed(before?.noShows, turn.noShows));
  await upsertRatings(db, changed(before?.ratings, turn.ratings));
  if (before?.result && !result) {
    await db.delete(results).where(eq(results.matchId, match.id));
  }
  if (before && turn.lateCancelBy) {
    const {id: matchId, hallId, startAt} = before.match;
    await db
      .insert(lateCancels)
      .values({playerId: turn.lateCancelBy, matchId, hallId, startAt});
  }
}

async function storeSides(
  {db, now}: Work,
  before: MatchFile | null,
  turn: Turn,
): Promise<void> {
  const leaverId = before?.match.opponentId;
  if (leaverId && leaverId !== turn.match.opponentId) {
    await db
      .delete(matchSides)
      .where(
        and(
          eq(matchSides.matchId, turn.match.id),
          eq(matchSides.playerId, leaverId),
        ),
      );
  }
  const stored = (before ? sidesOf(before, now) : []).map(side =>
    JSON.stringify(side),
  );
  await upsertSides(
    db,
    sidesOf(turn, now).filter(side => !stored.includes(JSON.stringify(side))),
  );
}

function playersToRecount(before: MatchFile, turn: Turn): string[] {
  const scoreChanged =
    (counts(before) || counts(turn)) && before.result !== turn.result;
  const upheldAgainst = ({noShows}: MatchFile) =>
    noShows
      .filter(({state}) => state === 'upheld')
      .map(({accusedId}) => accusedId);
  const [wasUpheld, isUpheld] = [upheldAgainst(before), upheldAgainst(turn)];
  return distinct([
    ...(scoreChanged ? [turn.match.hostId, turn.match.opponentId] : []),
    ...changed(wasUpheld, isUpheld),
    ...changed(isUpheld, wasUpheld),
    ...changed(before.ratings, turn.ratings).map(({rateeId}) => rateeId),
    turn.lateCancelBy,
  ]);
}

function publishChange(work: Work, before: MatchFile | null, turn: Turn): void {
  const versions = before ? [before.match, turn.match] : [turn.match];
  const matchChanged = turn.match !== before?.match;
  const askers = [
    ...changed(before?.requests, turn.requests),
    ...(matchChanged ? pendingRequests(turn) : []),
  ];
  work.publish({
    kind: 'match',
    matchId: turn.match.id,
    playerIds: distinct([
      ...versions.flatMap(({hostId, opponentId, challengedId}) => [
        hostId,
        opponentId,
        challengedId,
      ]),
      ...askers.map(({playerId}) => playerId),
    ]),
    feedCityIds: matchChanged
      ? distinct(versions.filter(inFeed).map(({cityId}) => cityId))
      : [],
  });
}

/** The only writer of match tables. It stores what moves changed, and all that follows, in their transaction. */
export async function storeChanges(
  work: Work,
  changes: Change<MatchFile | null>[],
  notices: NewNotice[],
): Promise<void> {
  for (const {before, turn} of changes) {
    await storeParts(work, before, turn);
    await storeSides(work, before, turn);
    if (!before || dueAtOf(turn) !== dueAtOf(before)) {
      await setTimer(work, 'match', turn.match.id, dueAtOf(turn));
    }
  }
  await sendNotices(work, notices);
  const recount = distinct(
    changes.flatMap(({before, turn}) =>
      before ? playersToRecount(before, turn) : [],
    ),
  );
  if (recount.length > 0) {
    await refreshRecords(work, recount);
  }
  for (const {before, turn} of changes) {
    publishChange(work, before, turn);
  }
}

export function storeTurn(
  work: Work,
  before: MatchFile | null,
  turn: Turn,
): Promise<void> {
  return storeChanges(work, [{before, turn}], turn.notices);
}
