// A client holds one copy of each match. Answers point to it.
import {
  matchCard,
  matchDetail,
  type Instant,
  type Match,
  type MatchDetail,
} from '@steka/core';
import type {Moment} from './moments.ts';
import {understand} from './understand.ts';

export interface Copy {
  revision: number;
  heardAt: Moment;
  /** Null where the reader may not see it. */
  match: MatchDetail | null;
  /** False where this revision came as a feed card, which leaves out the reader's part. */
  detailed: boolean;
}

/** A card is an open post, so until more is known it offers what it would to a stranger. */
function detailOf(card: Match): MatchDetail | null {
  const join = card.mode === 'pick' ? 'request' : 'claim';
  const actions = card.asked ? [] : [join];
  return understand(matchDetail, {...card, actions}) ?? null;
}

export function copyOf(match: Match, heardAt: Moment): Copy {
  const detailed = 'actions' in match;
  return {
    revision: match.revision,
    heardAt,
    match: detailed ? (match as MatchDetail) : detailOf(match),
    detailed,
  };
}

/** The revision decides. Names and halls change without one, so between equals the later word holds. */
export function newerOf(kept: Copy | undefined, heard: Copy): Copy {
  if (!kept) {
    return heard;
  }
  const ahead = heard.revision - kept.revision || heard.heardAt - kept.heardAt;
  const [older, newer] = ahead >= 0 ? [kept, heard] : [heard, kept];
  const heardAt = Math.max(kept.heardAt, heard.heardAt);
  if (
    newer.detailed ||
    !older.match ||
    older.match.state !== newer.match?.state
  ) {
    return {...newer, heardAt};
  }
  return {
    ...newer,
    heardAt,
    match: {...older.match, ...understand(matchCard, newer.match)},
    detailed: older.detailed && older.revision === newer.revision,
  };
}

/** What the clock alone has done to a post, for a copy that the server is not keeping up to date. */
export function aged(match: MatchDetail, now: Instant): MatchDetail {
  const {state, liveUntil, startAt} = match;
  if (state === 'open' && Date.parse(liveUntil ?? startAt) <= now) {
    const ended = {state: 'expired', ending: 'noOpponent'} as const;
    return {...match, ...ended, live: false, section: null, actions: []};
  }
  return liveUntil && Date.parse(liveUntil) <= now
    ? {...match, live: false}
    : match;
}

interface Pointer {
  matchPointer: string;
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Takes every match out of an answer, wherever it stands, and leaves a pointer. */
export function withPointers(value: unknown, taken: Match[]): unknown {
  if (Array.isArray(value)) {
    return value.map(item => withPointers(item, taken));
  }
  if (!isObject(value)) {
    return value;
  }
  if ('revision' in value && 'hostId' in value) {
    const match = value as Match;
    taken.push(match);
    return {matchPointer: match.id} satisfies Pointer;
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [
      key,
      withPointers(item, taken),
    ]),
  );
}

/** Puts the matches back. One that is gone takes with it the list entry that it stands in. */
export function withMatches(
  value: unknown,
  matchOf: (id: string) => MatchDetail | undefined,
): unknown {
  if (Array.isArray(value)) {
    return value
      .map(item => withMatches(item, matchOf))
      .filter(item => item !== undefined);
  }
  if (!isObject(value)) {
    return value;
  }
  if ('matchPointer' in value) {
    return matchOf(value.matchPointer as Pointer['matchPointer']);
  }
  const fields = Object.entries(value).map(([key, item]) => [
    key,
    withMatches(item, matchOf),
  ]);
  return fields.some(([, item]) => item === undefined)
    ? undefined
    : Object.fromEntries(fields);
}
