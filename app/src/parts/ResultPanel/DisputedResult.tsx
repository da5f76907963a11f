import type {MatchDetail, Result} from '@steka/core';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {ScoreTiles} from 'components/ScoreTiles';
import {Hint, Text} from 'components/Text';
import {useT} from 'i18n';
import type {ReactNode} from 'react';
import {Amend} from './Amend';
import {useAgreement} from './useAgreement';
import {useMySide} from './useMySide';

export function DisputedResult({
  match,
  result,
}: {
  match: MatchDetail;
  result: Result;
}): ReactNode {
  const t = useT();
  const {myId, name} = useMySide(match);
  const accept = useAgreement(match, 'acceptCounterScore');
  const reporter = result.reporterId === myId;
  const reason = result.dispute?.reason;
  const counter = result.dispute?.counter;
  const caption = (own: boolean): ReactNode => (
    <Hint>
      {own
        ? t('results.dispute.myScore')
        : t('results.dispute.theirScore', {name})}
    </Hint>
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
      {counter && (
        <>
          {caption(!reporter)}
          <ScoreTiles match={match} score={counter} viewerId={myId} />
        </>
      )}
      <Banner tone="error" text={accept.error} />
      {match.actions.includes('amendDispute') && (
        <Amend id={match.id} what="dispute" />
      )}
      {counter && match.actions.includes('acceptCounter') && (
        <>
          <Button
            variant="primary"
            label={t('results.dispute.accept')}
            {...accept.button}
          />
          <Hint center>{t('results.dispute.acceptHint')}</Hint>
        </>
      )}
    </>
  );
}
