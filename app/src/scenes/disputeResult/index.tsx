import {maxLength} from '@steka/core';
import {Banner} from 'components/Banner';
import {Field} from 'components/Field';
import {ScoreTiles} from 'components/ScoreTiles';
import {Screen} from 'components/Screen';
import {Section} from 'components/Section';
import {SubmitBar} from 'components/SubmitBar';
import {SwitchRow} from 'components/SwitchRow';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {matchFormScene, type FormProps} from 'parts/MatchForm';
import {NotPlayed} from 'parts/ResultPanel/NotPlayed';
import {useMySide} from 'parts/ResultPanel/useMySide';
import {ScoreEditor} from 'parts/ScoreEditor';
import type {ReactNode} from 'react';
import {useDisputeResult} from './useDisputeResult';

function Dispute({match, closed}: FormProps): ReactNode {
  const t = useT();
  const {goBack} = useAppNavigation();
  const {myId, name, terms} = useMySide(match);
  const dispute = useDisputeResult(match);
  return (
    <Screen
      title={t(
        `results.dispute.${dispute.correcting ? 'correctTitle' : 'title'}`,
      )}
      footer={
        <SubmitBar
          {...dispute}
          blocked={closed ?? dispute.blocked}
          label={t('results.dispute.send')}
        />
      }>
      {match.result && (
        <Section title={t('results.dispute.reported', {name})}>
          <Banner tone="warning" text={dispute.changed} />
          <ScoreTiles match={match} score={match.result} viewerId={myId} />
          {!match.result.played && (
            <NotPlayed absenceOnly match={match} onSent={goBack} />
          )}
        </Section>
      )}
      <Field
        label={t('results.dispute.reason')}
        hint={t('results.dispute.reasonHint')}
        max={maxLength.statement}
        multiline
        {...dispute.field('reason')}
      />
      <SwitchRow
        label={t('results.dispute.giveScore')}
        detail={t('results.dispute.giveScoreHint', {name})}
        {...dispute.choice('withScore')}
      />
      {dispute.values.withScore && (
        <ScoreEditor
          scoring={terms}
          opponentName={name}
          {...dispute.choice('score')}
        />
      )}
    </Screen>
  );
}

export const DisputeResultScene = matchFormScene(
  ['dispute', 'amendDispute'],
  'results.dispute.title',
  Dispute,
);
