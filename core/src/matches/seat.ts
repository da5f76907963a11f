import {enforce, type Refusal, type RefusalCode} from '../refusals/index.ts';
import {startsClash} from '../rules/post.ts';
import {inRange, type Category} from '../terms/categories.ts';
import type {Instant} from '../time/durations.ts';
import {windows} from '../time/windows.ts';
import {rangeName} from '../wording/games.ts';
import type {MatchEntry} from './wholeMatch.ts';
import {enter, type Guard, type MatchUpdate} from './update.ts';

/** What taking a seat must know about one of the two players. */
export interface Contender {
  id: string;
  category: Category;
  /** The starts of the other matches that hold this player's time. */
  booked: Instant[];
}

export interface Pairing {
  host: Contender;
  joiner: Contender;
}

export function openRefusal({state}: MatchEntry): RefusalCode | null {
  if (state === 'open') {
    return null;
  }
  return state === 'cancelled' || state === 'expired'
    ? 'noLongerOpen'
    : 'seatTaken';
}

/** A live table stays open past its start. */
export function closesAt({
  startAt,
  liveUntil,
}: Pick<MatchEntry, 'startAt' | 'liveUntil'>): Instant {
  return Math.max(startAt, liveUntil ?? 0);
}

/** When the match would start if its seat were taken now. */
export function startIfSeated(startAt: Instant, now: Instant): Instant {
  return now >= startAt ? now + windows.liveSeatLead : startAt;
}

export function clashesWith(booked: Instant[], startAt: Instant): boolean {
  return booked.some(other => startsClash(other, startAt));
}

/** The one way to a seat or a time: accepting a request or a challenge, claiming, and moving a match all come here. */
export function takeSeat(
  update: MatchUpdate,
  {host, joiner}: Pairing,
  actorId: string,
  agreedStart: Instant | null = null,
): void {
  const {match, now} = update;
  const startAt = agreedStart ?? startIfSeated(match.startAt, now);
  for (const player of actorId === host.id ? [host, joiner] : [joiner, host]) {
    if (clashesWith(player.booked, startAt)) {
      enforce(player.id === actorId ? 'clash' : 'opponentClash');
    }
  }
  enter(update, 'confirmed');
  match.startAt = startAt;
  match.opponentId = joiner.id;
  match.seatedAt = now;
  match.stillOn = null;
  if (startAt - now > windows.latestLiveStart) {
    match.liveUntil = null;
  }
  match.hostCategory = host.category;
  match.opponentCategory = joiner.category;
}

/** Whether the seat is free and meant for this player, by any way in. */
export const mayJoin: Guard = ({match}, playerId) => {
  if (playerId === match.hostId) {
    return 'ownPost';
  }
  return match.mode === 'direct' && playerId !== match.challengedId
    ? 'notFound'
    : openRefusal(match);
};

export function rangeRefusal(
  match: MatchEntry,
  category: Category,
): Refusal | null {
  return inRange(category, match)
    ? null
    : {code: 'outsideRange', params: {range: rangeName(match), category}};
}
