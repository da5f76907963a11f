import type {Input} from '@steka/client';
import {
  addDays,
  fromHallTime,
  isAnotherGame,
  keepsStart,
  minutes,
  orderedRange,
  startRefusal,
  targetOf,
  toHallTime,
  toIso,
  windows,
  type Instant,
  type Match,
  type MatchDetail,
  type Mode,
  type PostTemplate,
  type Refusal,
} from '@steka/core';
import type {GameChoice} from 'parts/GamePicker';
import type {ModeChoice} from 'parts/ModePicker';
import type {TableTerms} from 'parts/TableTerms';
import {instantOf, type When} from 'parts/WhenPicker/choices';

export type Draft = Required<GameChoice> &
  ModeChoice &
  TableTerms & {
    hallId: string;
    startAt: When;
    live: boolean;
    /** A Play Now start that is not now. It is fixed when first sent, so a retry sends the very same post. */
    liveStart: {lead: number; at: Instant} | null;
    challengedId: string | null;
    note: string;
  };

export type Terms = GameChoice &
  TableTerms &
  Pick<PostTemplate, 'hallId' | 'mode' | 'catMin' | 'catMax'>;

const usualTime = '20:00';
/** Time to fill in the form before the suggested start comes too near. */
const fillingTime = minutes(10);

/** The next moment at this time of day for which a game can be posted. */
export function nextStart(time: string | null | undefined, now: Instant): When {
  const chosen = time ?? usualTime;
  const earliest = now + windows.earliestStart + fillingTime;
  const {date} = toHallTime(earliest);
  const passed = fromHallTime(date, chosen) < earliest;
  return {date: passed ? addDays(date, 1) : date, time: chosen};
}

export function draftOf(
  terms: Terms,
  startAt: When,
  challengedId: string | null,
): Draft {
  const publicMode: Mode = terms.mode === 'direct' ? 'pick' : terms.mode;
  return {
    game: terms.game,
    ...targetOf(terms),
    hallId: terms.hallId,
    mode: challengedId ? 'direct' : publicMode,
    ...orderedRange(terms.catMin, terms.catMax),
    tablePayer: terms.tablePayer ?? null,
    beginnersWelcome: terms.beginnersWelcome ?? false,
    challengedId,
    startAt,
    live: false,
    liveStart: null,
    note: '',
  };
}

export function liveStartIn(lead: number, now: Instant): Draft['liveStart'] {
  return lead ? {lead, at: now + minutes(lead)} : null;
}

export function startOf({live, liveStart, startAt}: Draft): Instant | null {
  return live ? (liveStart?.at ?? null) : instantOf(startAt);
}

/** The form knows minutes only, so an edit that leaves them alone sends the post's exact start. */
function exactStart(draft: Draft, edited?: Match): Instant | null {
  const at = startOf(draft);
  const before = edited && Date.parse(edited.startAt);
  return at !== null && before && before >= at && before - at < minutes(1)
    ? before
    : at;
}

export function toPost(draft: Draft, edited?: Match): Input<'postMatch'> {
  const {liveStart, ...post} = draft;
  const at = exactStart(draft, edited);
  return {
    ...post,
    startAt: at === null ? null : toIso(at),
    challengedId: draft.mode === 'direct' ? draft.challengedId : null,
  };
}

export function startProblem(
  post: Input<'postMatch'>,
  edited: Match | undefined,
  now: Instant,
): Refusal | null {
  if (edited && keepsStart(post, Date.parse(edited.startAt), edited.live)) {
    return null;
  }
  const at = post.startAt ? Date.parse(post.startAt) : null;
  return startRefusal(at, Boolean(post.live), now);
}

/** The form opens on the terms of the last post, so one tap too many would post it twice. */
export function repeatProblem(
  post: Input<'postMatch'>,
  upcoming: MatchDetail[],
): Refusal | null {
  const repeats = upcoming.some(
    match =>
      match.actions.includes('edit') &&
      keepsStart(post, Date.parse(match.startAt), match.live) &&
      !isAnotherGame(post, match) &&
      (post.challengedId ?? null) === (match.challenged?.id ?? null),
  );
  return repeats ? {code: 'alreadyPosted'} : null;
}
