import type {MatchDetail} from '@steka/core';
import {ScoreTiles} from 'components/ScoreTiles';
import type {ReactNode} from 'react';
import {DisputedResult} from './DisputedResult';
import {PendingResult} from './PendingResult';
import {ReportPrompt} from './ReportPrompt';
import {Scoresheets} from './Scoresheets';
import {useMySide} from './useMySide';

function Standing({match}: {match: MatchDetail}): ReactNode {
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

/** The score as it stands, or the call to report one. */
export function Score({
  match,
  inlineSheets,
}: {
  match: MatchDetail;
  inlineSheets?: boolean;
}): ReactNode {
  return (
    <>
      <Standing match={match} />
      <Scoresheets match={match} inline={inlineSheets} />
    </>
  );
}
