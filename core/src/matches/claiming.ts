import {enforce} from '../refusals/index.ts';
import {dropRequest, endPendingRequests} from './requests.ts';
import {mayJoin, rangeRefusal, takeSeat, type Pairing} from './seat.ts';
import {tellMatchIsOn} from './stillComing.ts';
import {addToStory, type Guard, type MatchUpdate} from './update.ts';

export const mayClaim: Guard = (whole, playerId, now) =>
  mayJoin(whole, playerId, now) ??
  (whole.match.mode === 'pick' ? 'askInstead' : null);

export function claimSeat(update: MatchUpdate, pairing: Pairing): void {
  const {match} = update;
  const {id, category} = pairing.joiner;
  enforce(mayClaim(update, id, update.now));
  enforce(rangeRefusal(match, category));
  takeSeat(update, pairing, id);
  dropRequest(update, id, 'player');
  endPendingRequests(update, 'seatFilled', 'seatFilled');
  const direct = match.mode === 'direct';
  addToStory(update, direct ? 'challengeAccepted' : 'claimed', id);
  tellMatchIsOn(
    update,
    match.hostId,
    match.editedAt ?? match.createdAt,
    direct ? 'challengeAccepted' : 'seatClaimed',
  );
}
