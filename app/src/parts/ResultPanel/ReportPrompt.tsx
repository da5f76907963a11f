import type {MatchDetail} from '@steka/core';
import {Button} from 'components/Button';
import {Text} from 'components/Text';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import type {ReactNode} from 'react';
import {Deadline} from './Deadline';
import {useContest} from './useContest';

export function ReportPrompt({
  match,
  hero,
}: {
  match: MatchDetail;
  hero?: boolean;
}): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const {when} = useContest(match);
  const until = match.awaiting?.kind === 'report' && match.awaiting.until;
  return (
    <>
      {until && (
        <>
          <Text variant="label">{t('results.prompt.title')}</Text>
          <Deadline text={t('results.prompt.until', {when: when(until)})} />
        </>
      )}
      <Button
        variant={until ? (hero ? 'hero' : 'primary') : 'outline'}
        label={t('results.report')}
        onPress={() => navigation.navigate('ReportResult', {id: match.id})}
      />
    </>
  );
}
