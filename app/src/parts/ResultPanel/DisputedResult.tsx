import {useWrite} from '@steka/client';
import type {MatchDetail, Result} from '@steka/core';
import {Banner} from 'components/Banner';
import {Button, ButtonRow} from 'components/Button';
import {ScoreTiles} from 'components/ScoreTiles';
import {Hint, Text} from 'components/Text';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import type {ReactNode} from 'react';
import {TakeBack} from './TakeBack';
import {useAgreement} from './useAgreement';
import {useMySide} from './useMySide';
import {useSettle} from './useSettle';

function Amend({id}: {id: string}): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  return (
    <ButtonRow>
      <Button
        label={t('results.dispute.change')}
        onPress={() => navigation.navigate('DisputeResult', {id})}
      />
      <TakeBack
        id={id}
        write="withdrawDispute"
        variant="danger"
        label={t('results.pending.withdraw')}
        question={{
          title: t('results.dispute.withdrawTitle'),
          text: t('results.dispute.withdrawText'),
          confirmLabel: t('results.pending.withdraw'),
        }}
      />
    </ButtonRow>
  );
}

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
  const counter = result.dispute?.counter;
  const agrees = useAgreement(match);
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
      {match.actions.includes('amendDispute') && <Amend id={match.id} />}
      {counter && match.actions.includes('acceptCounter') && (
        <>
          <Button
            variant="primary"
            label={t('results.dispute.accept')}
            busy={accept.busy}
            disabled={accept.disabled}
            onPress={async () => {
              if (await agrees(counter)) {
                settle(
                  await accept.run({id: match.id, version: result.version}),
                );
              }
            }}
          />
          <Hint center>{t('results.dispute.acceptHint')}</Hint>
        </>
      )}
    </>
  );
}
