// Who has been asked whether they are coming, and has yet to say.
import type {NoticeKind} from '../terms/notices.ts';
import type {Instant} from '../time/durations.ts';
import {windows} from '../time/windows.ts';
import {otherPlayer, tell, type MatchUpdate} from './update.ts';
import type {MatchEntry, StillOnQuestion} from './wholeMatch.ts';

export function askedPlayer({
  stillOn,
  hostId,
  opponentId,
}: MatchEntry): string | null {
  return stillOn?.ofHost ? hostId : opponentId;
}

/** The kind of question that this player has left unanswered, if any. */
export function unansweredBy(
  match: MatchEntry,
  playerId: string | null,
): StillOnQuestion['kind'] | null {
  return match.stillOn?.confirmedAt === null && askedPlayer(match) === playerId
    ? match.stillOn.kind
    : null;
}

/**
 * Sends `notice` to a player whose offer, made at `offeredAt`, has just been taken up. If that was a while ago and the
 * start is near, they may never see it in time, so they are asked "Still coming?" instead.
 */
export function tellMatchIsOn(
  update: MatchUpdate,
  playerId: string,
  offeredAt: Instant,
  notice: NoticeKind,
): void {
  const {match, now} = update;
  const inDoubt =
    now - offeredAt > windows.staleOffer &&
    match.startAt - now < windows.stillOnLead;
  if (inDoubt) {
    match.stillOn = {
      kind: 'stillComing',
      ofHost: playerId === match.hostId,
      askedAt: now,
      releaseAt: null,
      confirmedAt: null,
    };
  }
  tell(
    update,
    playerId,
    inDoubt ? 'stillComing' : notice,
    otherPlayer(match, playerId),
  );
}
