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
import {and, count, eq, gt, gte, isNull, ne, sql} from 'drizzle-orm';
import {
  builtOnce,
  spend,
  type Allowance,
  type Transaction,
} from '../platform/index.ts';
import {joinRequests, matches, matchSides, players} from '../tables/index.ts';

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

export type OpenPost = Pick<
  MatchEntry,
  'id' | 'mode' | 'startAt' | 'liveUntil'
>;

/** For a new post or challenge, and for an edited one with what it was `before`. */
export async function limitPost(
  tx: Transaction,
  match: MatchEntry,
  before: MatchEntry | null,
  openPosts: OpenPost[],
): Promise<void> {
  if (match.mode === 'direct') {
    if (!before) {
      await spend(tx, challenges, `${match.hostId} ${match.challengedId}`);
    }
    return;
  }
  const others = openPosts.filter(
    ({id, mode}) => mode !== 'direct' && id !== match.id,
  );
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
export function limitNudges(tx: Transaction, notices: NewNotice[]): void {
  for (const {kind, actorId, playerId} of notices) {
    if (nudgeKinds.includes(kind)) {
      tx.meanwhile(spend(tx, nudges, `${actorId} ${playerId}`));
    }
  }
}

/** For each request and each claim. */
export const limitTries = (
  tx: Transaction,
  playerId: string,
  {id}: MatchEntry,
): Promise<void> => spend(tx, tries, `${playerId} ${id}`);

// With their constants written in, the two counts below are planned once.
const countPending = builtOnce(db =>
  db
    .select({requests: count()})
    .from(joinRequests)
    .where(
      and(
        eq(joinRequests.playerId, sql.placeholder('playerId')),
        eq(joinRequests.state, 'pending'),
      )?.inlineParams(),
    )
    .prepare('countPendingRequests'),
);

/** For a request that has just been stored. */
export async function limitPending(
  {db}: Transaction,
  playerId: string,
): Promise<void> {
  const [pending] = await countPending(db).execute({playerId});
  const max = limits.pendingRequests;
  enforce(
    pending && pending.requests > max
      ? {code: 'tooManyRequests', params: {max}}
      : null,
  );
}

const joiner = sql.placeholder('joinerId');
const countNewcomerSeats = builtOnce(db =>
  db
    .select({seats: count()})
    .from(players)
    .innerJoin(matchSides, eq(matchSides.playerId, players.id))
    .innerJoin(matches, eq(matches.id, matchSides.matchId))
    .where(
      and(
        eq(players.id, joiner),
        eq(players.completedCount, 0),
        eq(matchSides.section, 'upcoming'),
        eq(matches.opponentId, joiner),
        eq(matches.state, 'confirmed'),
        ne(matches.mode, 'direct'),
        ne(matches.id, sql.placeholder('matchId')),
      )?.inlineParams(),
    )
    .prepare('countNewcomerSeats'),
);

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
  const [held] = await countNewcomerSeats(db).execute({
    joinerId,
    matchId: match.id,
  });
  const max = limits.newcomerSeats;
  if (held && held.seats >= max) {
    enforce(
      actorId === joinerId
        ? {code: 'newcomerSeats', params: {max}}
        : 'askerHasEnoughSeats',
    );
  }
}
