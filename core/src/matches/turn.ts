import {Refused, type RefusalCode} from '../refusals/index.ts';
import type {Ending, MatchState, StoryKind} from '../terms/matches.ts';
import type {NewNotice, NoticeKind} from '../terms/notices.ts';
import type {Instant} from '../time/durations.ts';
import type {MatchEntry, MatchFile} from './file.ts';

/** A match file while one move changes it, with what must follow from the move. */
export interface Turn extends MatchFile {
  now: Instant;
  notices: NewNotice[];
  /** The player whose record takes a late cancel. */
  lateCancelBy: string | null;
}

/** Why this player may not do something now, or null if they may. Both the moves and the offered actions ask these. */
export type Guard = (
  file: MatchFile,
  playerId: string,
  now: Instant,
) => RefusalCode | null;

/** A completed match moves on only as a logged game that is not yet confirmed, or when a moderator voids it. */
export const nextStates: Record<MatchState, MatchState[]> = {
  open: ['confirmed', 'cancelled', 'expired'],
  confirmed: ['open', 'awaitingResult', 'cancelled'],
  awaitingResult: ['completed', 'disputed', 'cancelled', 'expired'],
  disputed: ['completed', 'cancelled'],
  completed: ['disputed', 'cancelled', 'expired'],
  cancelled: [],
  expired: [],
};

export function enter({match}: Turn, state: MatchState): void {
  if (state !== match.state && !nextStates[match.state].includes(state)) {
    throw new Error(`A match cannot go from ${match.state} to ${state}`);
  }
  match.state = state;
}

export function end(
  turn: Turn,
  ending: Ending,
  actorId: string | null = null,
): void {
  const ranOut =
    ending === 'noOpponent' || ending === 'noReport' || ending === 'lapsed';
  enter(turn, ranOut ? 'expired' : 'cancelled');
  turn.match.ending = ending;
  turn.match.liveUntil = null;
  note(turn, 'ended', actorId);
}

export function note(
  turn: Turn,
  kind: StoryKind,
  actorId: string | null = null,
): void {
  turn.match.story.push({kind, at: turn.now, actorId});
}

export function tell(
  turn: Turn,
  playerId: string | null,
  kind: NoticeKind,
  actorId: string | null = null,
  detail: string | null = null,
): void {
  if (playerId) {
    turn.notices.push({
      playerId,
      kind,
      matchId: turn.match.id,
      actorId,
      detail,
    });
  }
}

export function tellBoth(turn: Turn, kind: NoticeKind): void {
  tell(turn, turn.match.hostId, kind);
  tell(turn, turn.match.opponentId, kind);
}

/** Tells the actor's opponent. */
export function tellOther(
  turn: Turn,
  actorId: string,
  kind: NoticeKind,
  detail: string | null = null,
): void {
  tell(turn, otherPlayer(turn.match, actorId), kind, actorId, detail);
}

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
  return (file, playerId, now) =>
    plays(file.match, playerId) ? guard(file, playerId, now) : 'notYourMatch';
}

export function found<Value>(
  value: Value | null | undefined,
  otherwise: RefusalCode,
): Value {
  if (value === null || value === undefined) {
    throw new Refused(otherwise);
  }
  return value;
}
