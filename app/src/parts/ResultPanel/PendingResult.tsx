import type {MatchDetail, Result} from '@steka/core';
import {Banner} from 'components/Banner';
import {Button, ButtonRow} from 'components/Button';
import {useConfirm} from 'components/Confirm';
import {ScoreTiles} from 'components/ScoreTiles';
import {Text} from 'components/Text';
import {useWrite} from 'data/writes';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import type {ReactNode} from 'react';
import {Deadline} from './Deadline';
import {useContest} from './useContest';
import {useSettle} from './useSettle';

interface Props {
  match: MatchDetail;
  result: Result;
}

function Answer({match: {id, source}, result}: Props): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const ask = useConfirm();
  const settle = useSettle();
  const confirm = useWrite('confirmResult');
  const reject = useWrite('cancelMatch');

  async function askToReject(): Promise<void> {
    const agreed = await ask({
      title: t('results.pending.rejectTitle'),
      text: t('results.pending.withdrawLogText'),
      confirmLabel: t('results.pending.remove'),
      danger: true,
    });
    if (agreed) {
      reject.run({id});
    }
  }

  return (
    <>
      <Banner tone="error" text={confirm.error ?? reject.error} />
      <ButtonRow>
        <Button
          variant="outline"
          label={t('results.pending.dispute')}
          onPress={() => navigation.navigate('DisputeResult', {id})}
        />
        <Button
          label={t('results.pending.confirm')}
          busy={confirm.busy}
          disabled={confirm.disabled}
          onPress={() =>
            confirm.run({id, version: result.version}).then(settle)
          }
        />
      </ButtonRow>
      {source === 'logged' && (
        <Button
          variant="text"
          label={t('results.pending.reject')}
          busy={reject.busy}
          onPress={askToReject}
        />
      )}
    </>
  );
}

function Amend({match: {id, source}}: Pick<Props, 'match'>): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const ask = useConfirm();
  const withdraw = useWrite('withdrawResult');

  async function askToWithdraw(): Promise<void> {
    const agreed = await ask({
      title: t('results.pending.withdrawTitle'),
      text: t(
        source === 'logged'
          ? 'results.pending.withdrawLogText'
          : 'results.pending.withdrawText',
      ),
      confirmLabel: t('results.pending.withdraw'),
      danger: true,
    });
    if (agreed) {
      withdraw.run({id});
    }
  }

  return (
    <>
      <Banner tone="error" text={withdraw.error} />
      <ButtonRow>
        <Button
          variant="outline"
          label={t('results.pending.correct')}
          onPress={() => navigation.navigate('ReportResult', {id})}
        />
        <Button
          variant="danger"
          label={t('results.pending.withdraw')}
          busy={withdraw.busy}
          onPress={askToWithdraw}
        />
      </ButtonRow>
    </>
  );
}

/** A correction is named as one, since it can replace the score on an open screen. */
function questionOf(
  {source, story}: MatchDetail,
  {played}: Result,
): 'notPlayed' | 'corrected' | 'logged' | 'theirs' {
  if (!played) {
    return 'notPlayed';
  }
  if (story.at(-1)?.kind === 'corrected') {
    return 'corrected';
  }
  return source === 'logged' ? 'logged' : 'theirs';
}

export function PendingResult({match, result}: Props): ReactNode {
  const t = useT();
  const {myId, name, when} = useContest(match);
  const mine = result.reporterId === myId;
  const logged = match.source === 'logged';
  return (
    <>
      <Text variant="label">
        {t(`results.pending.${mine ? 'mine' : questionOf(match, result)}`, {
          name,
        })}
      </Text>
      <ScoreTiles match={match} score={result} viewerId={myId} />
      <Deadline
        text={
          result.dueAt
            ? t(
                logged
                  ? 'results.pending.lapsesAt'
                  : 'results.pending.confirmsAt',
                {when: when(result.dueAt)},
              )
            : t('results.pending.stopped')
        }
      />
      {match.actions.includes('confirm') && (
        <Answer match={match} result={result} />
      )}
      {match.actions.includes('withdrawResult') && <Amend match={match} />}
    </>
  );
}
