import type {Refusal} from '../refusals/index.ts';
import {
  disciplineOf,
  listedTargets,
  noHandicap,
  type Game,
  type Target,
  type TargetKind,
} from '../terms/games.ts';
import type {Mode} from '../terms/matches.ts';
import type {Instant} from '../time/durations.ts';
import {windows} from '../time/windows.ts';
import type {Distances} from './score.ts';

export interface TargetInput extends Partial<Target> {
  game: Game;
  targetKind: TargetKind;
}

const handicapFields = ['distanceHost', 'distanceOpp', 'inningsLimit'] as const;

function handicapRefusal(target: TargetInput): Refusal | null {
  if (target.targetKind !== 'custom' || target.targetText) {
    return {code: 'twoTargets', field: 'targetKind'};
  }
  if (target.inningsLimit && disciplineOf(target.game) === 'pool') {
    return {code: 'caromOnly', field: 'inningsLimit'};
  }
  if (!target.distanceHost) {
    return {code: 'required', field: 'distanceHost'};
  }
  return target.distanceOpp ? null : {code: 'required', field: 'distanceOpp'};
}

export function targetRefusal(target: TargetInput): Refusal | null {
  const {game, targetKind, targetValue, targetText} = target;
  if (handicapFields.some(field => target[field])) {
    return handicapRefusal(target);
  }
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

/** Keeps only the part of the target that its kind uses. */
export function targetOf(target: Omit<TargetInput, 'game'>): Target {
  const {targetKind} = target;
  return targetKind === 'custom'
    ? {
        targetKind,
        targetValue: null,
        targetText: target.targetText || null,
        distanceHost: target.distanceHost ?? null,
        distanceOpp: target.distanceOpp ?? null,
        inningsLimit: target.inningsLimit ?? null,
      }
    : {
        targetKind,
        targetValue: target.targetValue ?? null,
        targetText: null,
        ...noHandicap,
      };
}

/** The target of a game that this player hosts next, so that each distance stays with its player. */
export function targetHostedBy(
  match: Target & {hostId: string},
  playerId: string,
): Target {
  const target = targetOf(match);
  return playerId === match.hostId
    ? target
    : {
        ...target,
        distanceHost: target.distanceOpp,
        distanceOpp: target.distanceHost,
      };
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

/** For a start that a player asks for or proposes in place of `current`. */
export function otherStartRefusal(
  startAt: Instant,
  current: Instant,
  now: Instant,
): Refusal | null {
  if (startAt === current) {
    return {code: 'sameStart', field: 'startAt'};
  }
  const refusal = startRefusal(startAt, false, now);
  // A post's words for this offer Play Now.
  return refusal?.code === 'startTooSoon'
    ? {...refusal, code: 'timeTooSoon'}
    : refusal;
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

/** The better average plays to `longest`, and the other to what they would make in as many innings. */
export function fairDistances(
  hostAverage: number,
  oppAverage: number,
  longest: number,
): Distances {
  const better = Math.max(hostAverage, oppAverage);
  const distance = (average: number) =>
    average === better
      ? longest
      : Math.max(1, Math.round((longest * average) / better));
  return {host: distance(hostAverage), opp: distance(oppAverage)};
}
