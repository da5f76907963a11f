import type {Refusal} from '../refusals/index.ts';
import {
  disciplineOf,
  listedTargets,
  type Game,
  type Target,
  type TargetKind,
} from '../terms/games.ts';
import type {Mode} from '../terms/matches.ts';
import type {Instant} from '../time/durations.ts';
import {windows} from '../time/windows.ts';

interface TargetInput {
  game: Game;
  targetKind: TargetKind;
  targetValue?: number | null;
  targetText?: string | null;
}

export function targetRefusal({
  game,
  targetKind,
  targetValue,
  targetText,
}: TargetInput): Refusal | null {
  if (targetKind === 'custom') {
    return targetText ? null : {code: 'required', field: 'targetText'};
  }
  const {kind, values} = listedTargets[disciplineOf(game)];
  if (targetKind !== kind) {
    return {code: 'wrongTargetKind', field: 'targetKind'};
  }
  return values.some(value => value === targetValue)
    ? null
    : {
        code: 'unlistedTarget',
        field: 'targetValue',
        params: {values: values.join(', ')},
      };
}

/** Keeps only the half of the target that its kind uses. */
export function targetOf({
  targetKind,
  targetValue,
  targetText,
}: TargetInput): Target {
  return targetKind === 'custom'
    ? {targetKind, targetValue: null, targetText: targetText ?? null}
    : {targetKind, targetValue: targetValue ?? null, targetText: null};
}

export function postTermsRefusal(
  post: TargetInput & {mode: Mode; challengedId?: string | null},
): Refusal | null {
  // A named opponent on a public post would publish what was meant for one player.
  if ((post.mode === 'direct') !== Boolean(post.challengedId)) {
    return post.challengedId
      ? {code: 'invalid', field: 'mode'}
      : {code: 'chooseOpponent', field: 'challengedId'};
  }
  return targetRefusal(post);
}

/** `startAt` is null where the post names none, which for Play Now means now. */
export function startRefusal(
  startAt: Instant | null,
  live: boolean,
  now: Instant,
): Refusal | null {
  const field = 'startAt';
  if (startAt === null) {
    return live ? null : {code: 'required', field};
  }
  const lead = startAt - now;
  if (live) {
    return lead < -windows.clockSlack || lead > windows.latestLiveStart
      ? {code: 'liveStart', field}
      : null;
  }
  if (lead < windows.earliestStart) {
    return {code: 'startTooSoon', field};
  }
  return lead > windows.latestStart ? {code: 'startTooFar', field} : null;
}

export function loggedStartRefusal(
  startAt: Instant,
  now: Instant,
): Refusal | null {
  const age = now - startAt;
  if (age < -windows.clockSlack) {
    return {code: 'logInFuture', field: 'startAt'};
  }
  return age > windows.logBack
    ? {code: 'logOutOfRange', field: 'startAt'}
    : null;
}

export function startsClash(one: Instant, other: Instant): boolean {
  return Math.abs(one - other) < windows.clash;
}
