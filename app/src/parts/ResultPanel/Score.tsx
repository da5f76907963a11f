import type {MatchDetail} from '@steka/core';
import {ScoreTiles} from 'components/ScoreTiles';
import {Scoresheet} from 'components/Scoresheet';
import {useT} from 'i18n';
import type {ReactNode} from 'react';
import {DisputedResult} from './DisputedResult';
import {PendingResult} from './PendingResult';
import {ReportPrompt} from './ReportPrompt';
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

/** In a dispute each player may have kept a sheet, so it says whose it is. */
function Sheets({match}: {match: MatchDetail}): ReactNode {
  const t = useT();
  const {myId} = useMySide(match);
  const {result} = match;
  if (!result) {
    return null;
  }
  const {dispute, reporterId} = result;
  const titleOf = (own: boolean): string | undefined =>
    dispute ? t(`results.sheet.${own ? 'mine' : 'theirs'}`) : undefined;
  return [result, dispute?.counter].map(
    (score, index) =>
      score && (
        <Scoresheet
          key={index}
          match={match}
          score={score}
          viewerId={myId}
          title={titleOf((score === result) === (reporterId === myId))}
        />
      ),
  );
}

/** The score as it stands, or the call to report one. */
export function Score({match}: {match: MatchDetail}): ReactNode {
  return (
    <>
      <Standing match={match} />
      <Sheets match={match} />
    </>
  );
}
