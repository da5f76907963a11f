import type {MatchDetail} from '@steka/core';
import {Banner} from 'components/Banner';
import {Button, ButtonRow} from 'components/Button';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import type {ReactNode} from 'react';
import type {Step} from './steps';
import {useAgreement} from './useAgreement';
import {useMySide} from './useMySide';

interface Props {
  match: MatchDetail;
  /** Of the step's main button. */
  variant: 'hero' | 'primary' | 'outline';
  /** In place of the player's next step. */
  step?: Step;
}

function Answer({match, variant}: Props): ReactNode {
  const {id} = match;
  const t = useT();
  const navigation = useAppNavigation();
  const confirm = useAgreement(match, 'confirmResult');
  return (
    <>
      <Banner tone="error" text={confirm.error} />
      <ButtonRow>
        <Button
          label={t('results.pending.dispute')}
          onPress={() => navigation.navigate('DisputeResult', {id})}
        />
        <Button
          variant={variant}
          label={t('results.pending.confirm')}
          {...confirm.button}
        />
      </ButtonRow>
    </>
  );
}

export function StepButtons({match, variant, step}: Props): ReactNode {
  const t = useT();
  const {navigate} = useAppNavigation();
  const {steps, accusation, rival} = useMySide(match);
  const {id} = match;
  const upheld = accusation?.state === 'upheld';
  const mayRate = match.actions.includes('rate');
  switch (step ?? steps.next) {
    case 'answer':
      return <Answer match={match} variant={variant} />;
    case 'contest':
      return (
        <Button
          variant={variant}
          label={t(upheld ? 'results.noShow.appeal' : 'results.noShow.contest')}
          onPress={() => navigate('ContestNoShow', {id})}
        />
      );
    case 'report':
      return (
        <Button
          variant={variant}
          label={t('results.report')}
          onPress={() => navigate('ReportResult', {id})}
        />
      );
    case 'afterwards':
      return (
        <ButtonRow>
          <Button
            variant={match.ending || mayRate ? 'outline' : variant}
            label={t('results.rematch')}
            onPress={() =>
              navigate('PostGame', {againId: id, challengedId: rival?.id})
            }
          />
          {mayRate && (
            <Button
              variant={variant}
              label={t('results.rate.title')}
              onPress={() => navigate('Rate', {id})}
            />
          )}
        </ButtonRow>
      );
  }
}
