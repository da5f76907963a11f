import type {MatchDetail} from '@steka/core';
import {Card} from 'components/Card';
import {Divider} from 'components/Layout';
import {MatchHeading} from 'components/MatchHeading';
import {Tappable} from 'components/Tappable';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {DisputedResult} from 'parts/ResultPanel/DisputedResult';
import {NoShowNote} from 'parts/ResultPanel/NoShowNote';
import {NotPlayed} from 'parts/ResultPanel/NotPlayed';
import {PendingResult} from 'parts/ResultPanel/PendingResult';
import {ReportPrompt} from 'parts/ResultPanel/ReportPrompt';
import {useContest} from 'parts/ResultPanel/useContest';
import type {ReactNode} from 'react';

/** A started match that waits for the player's answer, with the means to give it on the spot. */
export function AwaitingCard({match}: {match: MatchDetail}): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const {myId, name, lines} = useContest(match);
  const {result} = match;
  const kind = match.awaiting?.kind;
  const accusation = match.noShows.find(noShow => noShow.accusedId === myId);
  return (
    <Card accent>
      <Tappable onPress={() => navigation.navigate('Match', {id: match.id})}>
        <MatchHeading
          match={match}
          lines={[t('results.against', {name}), lines.join(' · ')]}
        />
      </Tappable>
      <Divider />
      {kind === 'report' && <ReportPrompt match={match} />}
      {kind === 'result' && result && (
        <PendingResult match={match} result={result} />
      )}
      {kind === 'result' && !result?.played && (
        <NotPlayed match={match} absenceOnly />
      )}
      {kind === 'counterScore' && result && (
        <DisputedResult match={match} result={result} />
      )}
      {kind === 'noShow' && accusation && (
        <NoShowNote match={match} noShow={accusation} />
      )}
    </Card>
  );
}
