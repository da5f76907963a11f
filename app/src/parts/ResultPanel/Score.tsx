import type {MatchDetail} from '@steka/core';
import {ScoreTiles} from 'components/ScoreTiles';
import type {ReactNode} from 'react';
import {DisputedResult} from './DisputedResult';
import {PendingResult} from './PendingResult';
import {ReportPrompt} from './ReportPrompt';
import {useMySide} from './useMySide';

/** The score as it stands, or the call to report one. */
export function Score({match}: {match: MatchDetail}): ReactNode {
  const {myId} = useMySide(match);
  const {result} = match;
  switch (result?.state) {
    case 'pending':
      return <PendingResult match={match} result={result} />;
    case 'disputed':
      return <DisputedResult match={match} result={result} />;
    case 'confirmed':
      return (
        result.played && (
          <ScoreTiles match={match} score={result} viewerId={myId} />
        )
      );
    default:
      return <ReportPrompt match={match} />;
  }
}
