import type {Post, SeenPost} from '../contract/posts.ts';
import {enforce} from '../refusals/index.ts';
import {startRefusal, targetOf} from '../rules/post.ts';
import {orderedRange} from '../terms/categories.ts';
import {disciplineOf} from '../terms/games.ts';
import type {MatchSource} from '../terms/matches.ts';
import type {Instant} from '../time/durations.ts';
import {windows} from '../time/windows.ts';
import type {MatchEntry, WholeMatch} from './wholeMatch.ts';
import {endPendingRequests, tellAskers} from './requests.ts';
import {openRefusal} from './seat.ts';
import {tell, type Guard, type MatchUpdate} from './update.ts';

/** A post with its hall's city. */
export type PlacedPost = Post & {cityId: string};

export interface Origin {
  id: string;
  hostId: string;
  source: MatchSource;
}

function termsOf(post: PlacedPost) {
  const {game, hallId, cityId, mode} = post;
  const range =
    mode === 'open' ? orderedRange(post.catMin, post.catMax) : orderedRange();
  return {
    game,
    discipline: disciplineOf(game),
    hallId,
    cityId,
    mode,
    note: post.note || null,
    tablePayer: post.tablePayer ?? null,
    beginnersWelcome: mode !== 'direct' && Boolean(post.beginnersWelcome),
    ...targetOf(post),
    ...range,
  };
}

function checkedStart(post: Post, now: Instant): Instant {
  const startAt = post.startAt ? Date.parse(post.startAt) : null;
  enforce(startRefusal(startAt, Boolean(post.live), now));
  return Math.max(startAt ?? now, now);
}

export function blankMatch(
  origin: Origin,
  post: PlacedPost,
  startAt: Instant,
  now: Instant,
): WholeMatch {
  const match: MatchEntry = {
    ...origin,
    ...termsOf(post),
    revision: 0,
    startAt,
    opponentId: null,
    challengedId: post.challengedId ?? null,
    liveUntil: post.live ? now + windows.live : null,
    state: 'open',
    ending: null,
    createdAt: now,
    editedAt: null,
    seatedAt: null,
    hostCategory: null,
    opponentCategory: null,
    stillOn: null,
    proposal: null,
    hostBooked: false,
    hallRetired: false,
    reportBy: null,
    resultVersion: 0,
    caseOpenedAt: null,
    decision: null,
    story: [
      {
        kind: origin.source === 'logged' ? 'logged' : 'posted',
        at: now,
        actorId: origin.hostId,
      },
    ],
    messages: [],
  };
  return {match, requests: [], result: null, noShows: [], ratings: []};
}

export function draftPost(
  origin: Origin,
  post: PlacedPost,
  now: Instant,
): WholeMatch {
  enforce(
    post.challengedId === origin.hostId
      ? {code: 'chooseOpponent', field: 'challengedId'}
      : null,
  );
  return blankMatch(origin, post, checkedStart(post, now), now);
}

export function publishPost(update: MatchUpdate): void {
  tell(
    update,
    update.match.challengedId,
    'challengeReceived',
    update.match.hostId,
  );
}

export const mayEdit: Guard = ({match}, playerId) => {
  if (playerId !== match.hostId) {
    return 'hostOnly';
  }
  const refusal = openRefusal(match);
  return refusal === 'seatTaken' ? 'seatHeld' : refusal;
};

/** Beside the start, these are what a player said yes to by asking. */
const askedFor = [
  'hallId',
  'game',
  'mode',
  'distanceHost',
  'distanceOpp',
] as const;
type AskedFor = Partial<
  Record<(typeof askedFor)[number], string | number | null>
>;

export function isAnotherGame(post: AskedFor, match: AskedFor): boolean {
  return askedFor.some(term => (post[term] ?? null) !== match[term]);
}

/** Nobody is signed up for a time, hall, game or handicap that they have not seen. */
export function checkSeen({match}: WholeMatch, seen?: SeenPost): void {
  const changed =
    seen &&
    match.state === 'open' &&
    (Date.parse(seen.startAt) !== match.startAt ||
      isAnotherGame({...match, ...seen}, match));
  enforce(changed ? 'postChanged' : null);
}

/** A start that is left alone is not judged again, or the note could not be fixed in the last quarter of an hour. */
export function keepsStart(
  post: Pick<Post, 'live' | 'startAt'>,
  startAt: Instant,
  live: boolean,
): boolean {
  return (
    Boolean(post.live) === live &&
    (post.startAt ? Date.parse(post.startAt) === startAt : live)
  );
}

export function editPost(
  update: MatchUpdate,
  playerId: string,
  post: PlacedPost,
): void {
  const {match, now} = update;
  enforce(mayEdit(update, playerId, now));
  enforce(
    (post.challengedId ?? null) === match.challengedId
      ? null
      : {code: 'challengeFixed', field: 'mode'},
  );

  const kept = keepsStart(post, match.startAt, match.liveUntil !== null);
  const startAt = kept ? match.startAt : checkedStart(post, now);
  if (startAt !== match.startAt || isAnotherGame(post, match)) {
    endPendingRequests(update, 'postChanged', 'postChanged');
  } else if (
    JSON.stringify(targetOf(post)) !== JSON.stringify(targetOf(match))
  ) {
    tellAskers(update, 'targetChanged');
  }
  if ((post.tablePayer ?? null) !== match.tablePayer) {
    tellAskers(update, 'payerChanged');
  }
  Object.assign(match, termsOf(post), {
    startAt,
    editedAt: now,
    hallRetired: match.hallRetired && post.hallId === match.hallId,
    liveUntil: post.live ? (match.liveUntil ?? now + windows.live) : null,
  });
  tell(update, match.challengedId, 'postChanged', playerId);
}
