// Mail leaves minutes or hours after its notice. Each of these says whether a notice is still true by then.
import {mayAppealResult} from '../matches/appeals.ts';
import {isOn, mayAnswerStillOn} from '../matches/beforeTheGame.ts';
import {noShowAgainst} from '../matches/noShows.ts';
import {requestOf} from '../matches/requests.ts';
import {mayAnswerResult} from '../matches/results.ts';
import {closesAt} from '../matches/seat.ts';
import {plays} from '../matches/update.ts';
import type {MatchEntry, WholeMatch} from '../matches/wholeMatch.ts';
import {inRange, type Category} from '../terms/categories.ts';
import {lateCodes} from '../terms/matches.ts';
import type {Game} from '../terms/games.ts';
import type {NewNotice} from '../terms/notices.ts';
import type {Instant} from '../time/durations.ts';

/** `hallId` and `game` are the match's when the notice was sent, and `category` is the player's now. */
export type StoredNotice = NewNotice & {
  createdAt: Instant;
  hallId: string | null;
  game: Game | null;
  category: Category;
};

export type Holds = (
  whole: WholeMatch,
  notice: StoredNotice,
  now: Instant,
) => boolean;

/** For what cannot be undone. */
export const always: Holds = () => true;

export const seatIsFree: Holds = ({match}, _, now) =>
  match.state === 'open' && now < closesAt(match);

/** A direct challenge that has ended still names its two players. */
export const holdsNoSeat: Holds = ({match}, {playerId}) =>
  match.ending !== null || !plays(match, playerId);

/** The player has neither asked again nor been given the seat since. */
export const isLeftOut: Holds = (whole, {playerId}) =>
  !plays(whole.match, playerId) &&
  requestOf(whole, playerId)?.state !== 'pending';

/** An open challenge is no news to a player who could not claim it. */
export const isWelcome = (
  category: Category,
  post: Pick<MatchEntry, 'mode' | 'catMin' | 'catMax'>,
): boolean => post.mode !== 'open' || inRange(category, post);

export const mayTakeSeat: Holds = (whole, notice, now) =>
  isWelcome(notice.category, whole.match) &&
  seatIsFree(whole, notice, now) &&
  isLeftOut(whole, notice, now);

export const postIsOffered: Holds = (whole, notice, now) =>
  mayTakeSeat(whole, notice, now) && !whole.match.hostBooked;

/** An edit may have taken the post away from the star or the search that it fitted. */
export const postStillFits: Holds = (whole, notice, now) =>
  postIsOffered(whole, notice, now) &&
  whole.match.hallId === (notice.hallId ?? whole.match.hallId) &&
  (notice.kind === 'postAtStarredHall' ||
    whole.match.game === (notice.game ?? whole.match.game));

export const seatWentElsewhere: Holds = (whole, notice, now) =>
  isOn(whole) && isLeftOut(whole, notice, now);

export const requestWaits: Holds = (whole, notice, now) =>
  seatIsFree(whole, notice, now) &&
  requestOf(whole, notice.actorId)?.state === 'pending';

/** A seat that was taken afresh, or moved, owes nothing to what was said before. */
export const isSeatedSince = ({seatedAt}: MatchEntry, at: Instant): boolean =>
  seatedAt !== null && seatedAt > at;

/** The player may have asked anew since, for a third time. */
export const timeRequestWaits: Holds = (whole, notice, now) =>
  requestWaits(whole, notice, now) &&
  requestOf(whole, notice.actorId)?.startAt === Date.parse(notice.detail ?? '');

export const stillAsks: Holds = (whole, {playerId}) =>
  requestOf(whole, playerId)?.state === 'pending';

export const hostIsBooked: Holds = (whole, notice, now) =>
  seatIsFree(whole, notice, now) && whole.match.hostBooked;

/** The same two players still hold the seat that they held then. */
export const matchIsOn: Holds = (whole, {playerId, actorId, createdAt}) =>
  isOn(whole) &&
  plays(whole.match, playerId) &&
  plays(whole.match, actorId ?? playerId) &&
  !isSeatedSince(whole.match, createdAt);

export const proposalWaits: Holds = ({match: {proposal}}, {actorId, detail}) =>
  proposal?.byId === actorId && proposal.startAt === Date.parse(detail ?? '');

export const startStands: Holds = (whole, notice, now) =>
  matchIsOn(whole, notice, now) && !whole.match.proposal;

export const hallIsRetired: Holds = (whole, {playerId}) =>
  isOn(whole) && plays(whole.match, playerId) && whole.match.hallRetired;

export const beforeTheGame: Holds = (whole, notice, now) =>
  matchIsOn(whole, notice, now) && now < whole.match.startAt;

/** After an early Yes, "Still on?" still goes, but asks nothing. */
export const onlyReminds = ({kind, detail}: NewNotice): boolean =>
  kind === 'stillOn' && detail === 'answered';

export const questionStands: Holds = (whole, notice, now) =>
  beforeTheGame(whole, notice, now) &&
  (onlyReminds(notice) || !mayAnswerStillOn(whole, notice.playerId, now));

/** Only the sender's last word counts, and only one that changes the other's plan. */
export const warningStands: Holds = (whole, notice, now) =>
  matchIsOn(whole, notice, now) &&
  [...lateCodes, 'cantMake'].includes(notice.detail ?? '') &&
  whole.match.messages.filter(({senderId}) => senderId === notice.actorId).pop()
    ?.code === notice.detail;

/** A result that was corrected since has a notice of its own. */
export const resultWaits: Holds = (whole, {playerId, createdAt}, now) =>
  !mayAnswerResult(whole, playerId, now) &&
  (whole.result?.reportedAt ?? Infinity) <= createdAt;

export const appealIsOpen: Holds = (whole, {playerId}, now) =>
  !mayAppealResult(whole, playerId, now);

export const resultIsDisputed: Holds = ({result}) =>
  result?.state === 'disputed';

export const accusationWaits: Holds = (whole, {playerId}) =>
  noShowAgainst(whole, playerId)?.state === 'open';

export const noShowStands: Holds = ({noShows}) =>
  noShows.some(({state}) => state === 'upheld');
