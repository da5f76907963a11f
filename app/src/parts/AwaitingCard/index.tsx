import type {MatchDetail} from '@steka/core';
import {Card} from 'components/Card';
import {Divider} from 'components/Layout';
import {MatchHeading} from 'components/MatchHeading';
import {Tappable} from 'components/Tappable';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {JustStarted} from 'parts/KeepScore/JustStarted';
import {KeepScoreButton} from 'parts/KeepScore/KeepScoreButton';
import {useJustStarted} from 'parts/KeepScore/useKeepScore';
import {Denial} from 'parts/ResultPanel/Denial';
import {NoShowNote} from 'parts/ResultPanel/NoShowNote';
import {Score} from 'parts/ResultPanel/Score';
import {Scoresheets} from 'parts/ResultPanel/Scoresheets';
import {StepButtons} from 'parts/ResultPanel/StepButtons';
import {useMySide} from 'parts/ResultPanel/useMySide';
import type {ReactNode} from 'react';

/** A started match that waits for an answer, with the means to give or amend it on the spot. */
export function AwaitingCard({match}: {match: MatchDetail}): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const {name, lines, accusation} = useMySide(match);
  const justStarted = useJustStarted(match);
  const {awaiting, result, source} = match;
  const doubtful = result && (!result.played || source === 'logged');
  return (
    <Card accent={awaiting !== null}>
      <Tappable onPress={() => navigation.navigate('Match', {id: match.id})}>
        <MatchHeading
          match={match}
          lines={[t('results.against', {name}), lines.join(' · ')]}
        />
      </Tappable>
      <Divider />
      {awaiting?.kind === 'noShow' && accusation ? (
        <NoShowNote match={match} noShow={accusation} />
      ) : justStarted ? (
        <JustStarted match={match} />
      ) : (
        <>
          <Score match={match} />
          <Scoresheets match={match} />
        </>
      )}
      {justStarted && <KeepScoreButton match={match} variant="primary" />}
      <StepButtons
        match={match}
        variant={justStarted ? 'outline' : 'primary'}
      />
      {awaiting?.kind === 'result' && doubtful && <Denial match={match} />}
    </Card>
  );
}
