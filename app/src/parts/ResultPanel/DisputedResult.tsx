import {useWrite} from '@steka/client';
import type {MatchDetail, Result} from '@steka/core';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {ScoreTiles} from 'components/ScoreTiles';
import {Text} from 'components/Text';
import {useT} from 'i18n';
import type {ReactNode} from 'react';
import {useMySide} from './useMySide';
import {useSettle} from './useSettle';

export function DisputedResult({
  match,
  result,
}: {
  match: MatchDetail;
  result: Result;
}): ReactNode {
  const t = useT();
  const {myId, name} = useMySide(match);
  const settle = useSettle();
  const accept = useWrite('acceptCounterScore');
  const reporter = result.reporterId === myId;
  const reason = result.dispute?.reason;
  const caption = (own: boolean): ReactNode => (
    <Text variant="small" tone="muted">
      {own
        ? t('results.dispute.myScore')
        : t('results.dispute.theirScore', {name})}
    </Text>
  );
  return (
    <>
      <Text variant="label">
        {reporter
          ? t('results.dispute.byThem', {name})
          : t(`results.dispute.${reason ? 'byMe' : 'differ'}`)}
      </Text>
      <Banner
        icon="message-circle"
        title={t('results.myWords')}
        text={reason}
      />
      {caption(reporter)}
      <ScoreTiles match={match} score={result} viewerId={myId} />
      {result.dispute?.counter && (
        <>
          {caption(!reporter)}
          <ScoreTiles
            match={match}
            score={result.dispute.counter}
            viewerId={myId}
          />
        </>
      )}
      <Banner tone="error" text={accept.error} />
      {match.actions.includes('acceptCounter') && (
        <>
          <Button
            label={t('results.dispute.accept')}
            busy={accept.busy}
            disabled={accept.disabled}
            onPress={() => accept.run({id: match.id}).then(settle)}
          />
          <Text variant="small" tone="muted" center>
            {t('results.dispute.acceptHint')}
          </Text>
        </>
      )}
    </>
  );
}
