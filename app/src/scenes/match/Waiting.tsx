import {HowYouHear} from 'parts/HowYouHear';
import {standingOf} from 'parts/SeatActions/standing';
import type {ReactNode} from 'react';
import {FindSomebody} from './FindSomebody';
import type {MatchView} from './useMatch';

/** For a player whose post, request or challenge waits for someone else. */
export function Waiting({view}: {view: MatchView}): ReactNode {
  const {match, myId} = view;
  const standing = standingOf(match, myId);
  const posted =
    standing === 'waitingForRequests' || standing === 'waitingForClaim';
  return (
    <>
      {(posted || standing === 'asked' || standing === 'challengeSent') && (
        <HowYouHear />
      )}
      {posted && match.pendingRequests === 0 && <FindSomebody view={view} />}
    </>
  );
}
