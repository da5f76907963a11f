// A post is not offered while its host has another match that clashes with it.
import type {Instant} from '../time/durations.ts';
import {windows} from '../time/windows.ts';
import {clashesWith, closesAt, startIfSeated} from './seat.ts';
import {tell, type MatchUpdate} from './update.ts';
import type {MatchEntry} from './wholeMatch.ts';

type Timing = Pick<MatchEntry, 'startAt' | 'liveUntil'>;

/** `booked` are the starts of the matches that hold the host's time. */
export function isHostBooked(
  {startAt}: Timing,
  booked: Instant[],
  now: Instant,
): boolean {
  return clashesWith(booked, startIfSeated(startAt, now));
}

/** Past its start, a live table's start moves with the clock, and so into and out of clashes. */
export function nextBookedChange(
  post: Timing,
  booked: Instant[],
  now: Instant,
): Instant | undefined {
  const {clash, liveSeatLead} = windows;
  const edges = booked.flatMap(at => [
    at - clash - liveSeatLead + 1,
    at + clash - liveSeatLead,
  ]);
  return [post.startAt, ...edges]
    .filter(at => at > now && at < closesAt(post))
    .sort((one, other) => one - other)
    .find(
      at => isHostBooked(post, booked, at) !== isHostBooked(post, booked, now),
    );
}

export function followHostBookings(
  update: MatchUpdate,
  booked: Instant[],
): void {
  const {match, now} = update;
  const hostBooked = match.state === 'open' && isHostBooked(match, booked, now);
  // A public post only waits out of sight, but a challenged player is left with one that they cannot accept.
  if (hostBooked && !match.hostBooked && match.mode === 'direct') {
    tell(update, match.hostId, 'challengeClashes');
  }
  match.hostBooked = hostBooked;
}
