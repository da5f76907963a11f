import {Refused, type RefusalCode} from '../refusals/index.ts';
import type {Ending, MatchState, StoryKind} from '../terms/matches.ts';
import type {NewNotice, NoticeKind} from '../terms/notices.ts';
import type {Instant} from '../time/durations.ts';
import type {MatchEntry, WholeMatch} from './wholeMatch.ts';

/** A whole match while one command changes it, with what must follow from the command. */
export interface MatchUpdate extends WholeMatch {
  now: Instant;
  notices: NewNotice[];
  /** The player whose record takes a late cancel. */
  lateCancelBy: string | null;
}

/** Why this player may not do something now, or null if they may. Both the commands and the offered actions ask these. */
export type Guard = (
  whole: WholeMatch,
  playerId: string,
  now: Instant,
) => RefusalCode | null;

/**
 * A completed match moves on only as a logged game that is not yet confirmed, or when a moderator voids it.
 * A cancelled one only when an appeal shows that it was played after all.
 */
export const nextStates: Record<MatchState, MatchState[]> = {
  open: ['confirmed', 'cancelled', 'expired'],
  confirmed: ['open', 'awaitingResult', 'cancelled'],
  awaitingResult: ['completed', 'disputed', 'cancelled', 'expired'],
  disputed: ['awaitingResult', 'completed', 'cancelled'],
  completed: ['disputed', 'cancelled', 'expired'],
  cancelled: ['completed'],
  expired: [],
};

export function enter({match}: MatchUpdate, state: MatchState): void {
  if (state !== match.state && !nextStates[match.state].includes(state)) {
    throw new Error(`A match cannot go from ${match.state} to ${state}`);
  }
  match.state = state;
  // These two speak of the state that ends here.
  match.proposal = null;
  match.hostBooked = false;
}

export function end(
  update: MatchUpdate,
  ending: Ending,
  actorId: string | null = null,
): void {
  const ranOut =
    ending === 'noOpponent' || ending === 'noReport' || ending === 'lapsed';
  enter(update, ranOut ? 'expired' : 'cancelled');
  update.match.ending = ending;
  update.match.liveUntil = null;
  addToStory(update, 'ended', actorId);
}

export function addToStory(
  update: MatchUpdate,
  kind: StoryKind,
  actorId: string | null = null,
): void {
  update.match.story.push({kind, at: update.now, actorId});
}

export function tell(
  update: MatchUpdate,
  playerId: string | null,
  kind: NoticeKind,
  actorId: string | null = null,
  detail: string | null = null,
): void {
  if (playerId) {
    update.notices.push({
      playerId,
      kind,
      matchId: update.match.id,
      actorId,
      detail,
    });
  }
}

export function tellBoth(update: MatchUpdate, kind: NoticeKind): void {
  tell(update, update.match.hostId, kind);
  tell(update, update.match.opponentId, kind);
}

/** Tells the actor's opponent. */
export function tellOther(
  update: MatchUpdate,
  actorId: string,
  kind: NoticeKind,
  detail: string | null = null,
): void {
  tell(update, otherPlayer(update.match, actorId), kind, actorId, detail);
}

export const liesAhead = ({state}: {state: MatchState}): boolean =>
  state === 'open' || state === 'confirmed';

export function plays(match: MatchEntry, playerId: string | null): boolean {
  return (
    playerId !== null &&
    (playerId === match.hostId || playerId === match.opponentId)
  );
}

export function otherPlayer(
  match: MatchEntry,
  playerId: string,
): string | null {
  return playerId === match.hostId
    ? (match.opponentId ?? match.challengedId)
    : match.hostId;
}

/** A guard that also refuses everyone but the two players. */
export function forPlayers(guard: Guard): Guard {
  return (whole, playerId, now) =>
    plays(whole.match, playerId) ? guard(whole, playerId, now) : 'notYourMatch';
}

export function orRefuse<Value>(
  value: Value | null | undefined,
  otherwise: RefusalCode,
): Value {
  if (value === null || value === undefined) {
    throw new Refused(otherwise);
  }
  return value;
}
