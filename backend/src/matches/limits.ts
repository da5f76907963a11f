// What keeps one player from pestering another, or from filling or emptying the feed. The caller holds that player's lock.
import {
  crowdingRefusal,
  days,
  enforce,
  limits,
  windows,
  type MatchEntry,
  type NewNotice,
  type NoticeKind,
  type RefusalCode,
} from '@steka/core';
import {and, count, eq, gt, gte, isNull, ne, type SQL} from 'drizzle-orm';
import {spend, type Allowance, type Transaction} from '../platform/index.ts';
import {matches, matchSides, players} from '../tables/index.ts';

const allowance = (
  refusal: RefusalCode,
  max: number,
  per = days(1),
): Allowance => ({name: refusal, refusal, max, per});

const challenges = allowance(
  'tooManyChallenges',
  limits.challengesPerPairPerDay,
);
const nudges = allowance('tooManyNudges', limits.nudgesPerPairPerDay);
const logsSent = allowance('tooManyLogsSent', limits.logsSentPerPairPerDay);
/** Longer than a post can stay open. */
const tries = allowance('tooManyTries', limits.triesPerMatch, days(90));

const otherPublicGames = (
  playerId: string,
  match: MatchEntry,
  state: MatchEntry['state'],
): SQL | undefined =>
  and(
    eq(matchSides.playerId, playerId),
    eq(matchSides.section, 'upcoming'),
    eq(matches.state, state),
    ne(matches.mode, 'direct'),
    ne(matches.id, match.id),
  );

/** For a new post or challenge, and for an edited one with what it was `before`. */
export async function limitPost(
  tx: Transaction,
  match: MatchEntry,
  before: MatchEntry | null,
): Promise<void> {
  if (match.mode === 'direct') {
    if (!before) {
      await spend(tx, challenges, `${match.hostId} ${match.challengedId}`);
    }
    return;
  }
  const others = await tx.db
    .select({startAt: matches.startAt, liveUntil: matches.liveUntil})
    .from(matchSides)
    .innerJoin(matches, eq(matches.id, matchSides.matchId))
    .where(otherPublicGames(match.hostId, match, 'open'));
  enforce(crowdingRefusal(match, before, others));
}

export async function limitLog(
  tx: Transaction,
  {hostId, opponentId}: MatchEntry,
): Promise<void> {
  const since = tx.now - days(1);
  const [standing] = await tx.db
    .select({logs: count()})
    .from(matchSides)
    .innerJoin(matches, eq(matches.id, matchSides.matchId))
    .where(
      and(
        eq(matchSides.playerId, hostId),
        eq(matchSides.opponentId, opponentId ?? hostId),
        gte(matchSides.startAt, since - windows.logBack),
        eq(matches.source, 'logged'),
        gt(matches.createdAt, since),
        isNull(matches.ending),
      ),
    );
  const max = limits.loggedPerPairPerDay;
  enforce(
    standing && standing.logs >= max
      ? {code: 'tooManyLogged', params: {max}}
      : null,
  );
  await spend(tx, logsSent, `${hostId} ${opponentId}`);
}

/** What one player can send again and again, with no step by the other in between. */
const nudgeKinds: NoticeKind[] = [
  'message',
  'moveProposed',
  'postChanged',
  'targetChanged',
  'resultCorrected',
  'disputeCorrected',
];

/** For the notices of every command. Each match has limits of its own, but a pest can have many matches. */
export async function limitNudges(
  tx: Transaction,
  notices: NewNotice[],
): Promise<void> {
  for (const {kind, actorId, playerId} of notices) {
    if (nudgeKinds.includes(kind)) {
      await spend(tx, nudges, `${actorId} ${playerId}`);
    }
  }
}

/** For each request and each claim. */
export const limitTries = (
  tx: Transaction,
  playerId: string,
  {id}: MatchEntry,
): Promise<void> => spend(tx, tries, `${playerId} ${id}`);

/** For a seat that has just been taken. A challenge was offered to this very player, so it is left out. */
export async function limitSeats(
  {db}: Transaction,
  actorId: string,
  joinerId: string,
  match: MatchEntry,
): Promise<void> {
  if (match.mode === 'direct') {
    return;
  }
  const [held] = await db
    .select({seats: count()})
    .from(players)
    .innerJoin(matchSides, eq(matchSides.playerId, players.id))
    .innerJoin(matches, eq(matches.id, matchSides.matchId))
    .where(
      and(
        eq(players.completedCount, 0),
        eq(matches.opponentId, joinerId),
        otherPublicGames(joinerId, match, 'confirmed'),
      ),
    );
  const max = limits.newcomerSeats;
  if (held && held.seats >= max) {
    enforce(
      actorId === joinerId
        ? {code: 'newcomerSeats', params: {max}}
        : 'askerHasEnoughSeats',
    );
  }
}
