import {enforce, type RefusalCode} from '../refusals/index.ts';
import {startsClash} from '../rules/post.ts';
import {inRange, type Category} from '../terms/categories.ts';
import type {Instant} from '../time/durations.ts';
import {windows} from '../time/windows.ts';
import {rangeName} from '../wording/games.ts';
import type {MatchEntry} from './wholeMatch.ts';
import {tellMatchIsOn} from './stillComing.ts';
import {enter, addToStory, type Guard, type MatchUpdate} from './update.ts';

/** What taking a seat must know about one of the two players. */
export interface Contender {
  id: string;
  category: Category;
  /** The starts of the matches that hold this player's time. */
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
export function closesAt({startAt, liveUntil}: MatchEntry): Instant {
  return Math.max(startAt, liveUntil ?? 0);
}

/** When the match would start if its seat were taken now. */
export function startIfSeated(startAt: Instant, now: Instant): Instant {
  return now >= startAt ? now + windows.liveSeatLead : startAt;
}

/** The one way to take a seat: accepting a request, claiming, and accepting a challenge all come here. */
export function takeSeat(
  update: MatchUpdate,
  {host, joiner}: Pairing,
  actorId: string,
): void {
  const {match, now} = update;
  const startAt = startIfSeated(match.startAt, now);
  for (const player of actorId === host.id ? [host, joiner] : [joiner, host]) {
    if (player.booked.some(other => startsClash(other, startAt))) {
      enforce(player.id === actorId ? 'clash' : 'opponentClash');
    }
  }
  enter(update, 'confirmed');
  match.startAt = startAt;
  match.opponentId = joiner.id;
  match.seatedAt = now;
  match.hostCategory = host.category;
  match.opponentCategory = joiner.category;
}

export const mayClaim: Guard = ({match}, playerId) => {
  if (playerId === match.hostId) {
    return 'ownPost';
  }
  if (match.mode === 'direct' && playerId !== match.challengedId) {
    return 'notFound';
  }
  return openRefusal(match) ?? (match.mode === 'pick' ? 'askInstead' : null);
};

export function claimSeat(update: MatchUpdate, pairing: Pairing): void {
  const {match} = update;
  const {id, category} = pairing.joiner;
  enforce(mayClaim(update, id, update.now));
  enforce(
    inRange(category, match)
      ? null
      : {code: 'outsideRange', params: {range: rangeName(match), category}},
  );
  takeSeat(update, pairing, id);
  const direct = match.mode === 'direct';
  addToStory(update, direct ? 'challengeAccepted' : 'claimed', id);
  tellMatchIsOn(
    update,
    match.hostId,
    match.editedAt ?? match.createdAt,
    direct ? 'challengeAccepted' : 'seatClaimed',
  );
}
