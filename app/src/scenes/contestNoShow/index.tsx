import {maxLength} from '@steka/core';
import {Card} from 'components/Card';
import {Field} from 'components/Field';
import {MatchHeading} from 'components/MatchHeading';
import {Screen} from 'components/Screen';
import {SubmitBar} from 'components/SubmitBar';
import {useT} from 'i18n';
import {useAppNavigation, useParams} from 'navigation/hooks';
import {MatchForm, type FormProps} from 'parts/MatchForm';
import {NoShowNote} from 'parts/ResultPanel/NoShowNote';
import {useMySide} from 'parts/ResultPanel/useMySide';
import type {ReactNode} from 'react';
import {useContestNoShow} from './useContestNoShow';

function Statement({match, closed}: FormProps): ReactNode {
  const t = useT();
  const {goBack} = useAppNavigation();
  const {lines, accusation} = useMySide(match);
  const form = useContestNoShow(match.id);
  return (
    <Screen
      title={t(
        accusation?.state === 'upheld'
          ? 'results.noShow.appealTitle'
          : 'results.noShow.contestTitle',
      )}
      onBack={goBack}
      footer={
        <SubmitBar
          {...form}
          blocked={closed}
          label={t('results.noShow.send')}
          onPress={form.submit}
        />
      }>
      <Card accent>
        <MatchHeading match={match} lines={lines} />
        {accusation && <NoShowNote match={match} noShow={accusation} />}
      </Card>
      <Field
        label={t('results.noShow.statement')}
        hint={t('results.noShow.statementHint')}
        max={maxLength.statement}
        multiline
        {...form.field('contestText')}
      />
    </Screen>
  );
}

export function ContestNoShowScene(): ReactNode {
  const t = useT();
  const {id} = useParams('ContestNoShow');
  return (
    <MatchForm
      id={id}
      action="contestNoShow"
      title={t('results.noShow.contestTitle')}
      form={Statement}
    />
  );
}
