// Moving a confirmed match. Until the other player agrees, the old start and its clocks hold.
import {enforce} from '../refusals/index.ts';
import {otherStartRefusal} from '../rules/post.ts';
import {limits} from '../terms/limits.ts';
import {toIso, type Instant} from '../time/durations.ts';
import {takeSeat, type Pairing} from './seat.ts';
import {tellMatchIsOn} from './stillComing.ts';
import {
  addToStory,
  forPlayers,
  orRefuse,
  tell,
  tellOther,
  type MatchUpdate,
} from './update.ts';

/** A player may replace their own proposal, but answers the other's first. */
export const mayProposeMove = forPlayers(({match}, playerId) => {
  if (match.state !== 'confirmed') {
    return 'notMovable';
  }
  return (match.proposal?.byId ?? playerId) === playerId
    ? null
    : 'proposalWaits';
});

export function proposeMove(
  update: MatchUpdate,
  playerId: string,
  startAt: Instant,
): void {
  const {match, now} = update;
  enforce(mayProposeMove(update, playerId, now));
  enforce(otherStartRefusal(startAt, match.startAt, now));
  if (startAt === match.proposal?.startAt) {
    return;
  }
  const max = limits.proposalsPerPlayer;
  const made = match.story.filter(
    ({kind, actorId}) => kind === 'moveProposed' && actorId === playerId,
  );
  enforce(
    made.length >= max ? {code: 'tooManyProposals', params: {max}} : null,
  );
  match.proposal = {byId: playerId, startAt, proposedAt: now};
  addToStory(update, 'moveProposed', playerId);
  tellOther(update, playerId, 'moveProposed', toIso(startAt));
}

export const mayDeclineMove = forPlayers(({match}) =>
  match.proposal ? null : 'noProposal',
);

/** For the player who proposed it, this withdraws it. */
export function declineMove(update: MatchUpdate, playerId: string): void {
  enforce(mayDeclineMove(update, playerId, update.now));
  update.match.proposal = null;
  tellOther(update, playerId, 'moveDropped');
}

export function lapseProposal(update: MatchUpdate): void {
  tell(update, update.match.proposal?.byId ?? null, 'moveDropped');
  update.match.proposal = null;
}

export const mayAcceptMove = forPlayers((whole, playerId, now) =>
  whole.match.proposal?.byId === playerId
    ? 'ownProposal'
    : mayDeclineMove(whole, playerId, now),
);

/** Takes the seat afresh, which is what the still-on check and late cancels then go by. */
export function acceptMove(
  update: MatchUpdate,
  playerId: string,
  pairing: Pairing,
  seenStart: Instant,
): void {
  enforce(mayAcceptMove(update, playerId, update.now));
  const {byId, startAt, proposedAt} = orRefuse(
    update.match.proposal,
    'noProposal',
  );
  enforce(seenStart === startAt ? null : 'proposalChanged');
  takeSeat(update, pairing, playerId, startAt);
  addToStory(update, 'moved', playerId);
  tellMatchIsOn(update, byId, proposedAt, 'matchMoved');
}
