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
}

function Contest({match, variant}: Props): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const upheld = useMySide(match).accusation?.state === 'upheld';
  return (
    <Button
      variant={variant}
      label={t(upheld ? 'results.noShow.appeal' : 'results.noShow.contest')}
      onPress={() => navigation.navigate('ContestNoShow', {id: match.id})}
    />
  );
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

function Report({match: {id}, variant}: Props): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  return (
    <Button
      variant={variant}
      label={t('results.report')}
      onPress={() => navigation.navigate('ReportResult', {id})}
    />
  );
}

function Afterwards({match, variant}: Props): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const {rival} = useMySide(match);
  const {id} = match;
  const mayRate = match.actions.includes('rate');
  return (
    <ButtonRow>
      <Button
        variant={match.ending || mayRate ? 'outline' : variant}
        label={t('results.rematch')}
        onPress={() =>
          navigation.navigate('PostGame', {
            againId: id,
            challengedId: rival?.id,
          })
        }
      />
      {mayRate && (
        <Button
          variant={variant}
          label={t('results.rate.title')}
          onPress={() => navigation.navigate('Rate', {id})}
        />
      )}
    </ButtonRow>
  );
}

const buttons = {
  contest: Contest,
  answer: Answer,
  report: Report,
  afterwards: Afterwards,
};

/** The buttons for the player's next step, or for the one that is named. */
export function StepButtons({
  step,
  ...props
}: Props & {step?: Step}): ReactNode {
  const {next} = useMySide(props.match).steps;
  const shown = step ?? next;
  const Buttons = shown && buttons[shown];
  return Buttons && <Buttons {...props} />;
}
