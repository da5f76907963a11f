import type {MatchDetail, NoShow} from '@steka/core';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {useConfirm} from 'components/Confirm';
import {useWrite} from 'data/writes';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import type {ReactNode} from 'react';
import {Deadline} from './Deadline';
import {useContest} from './useContest';

interface Props {
  match: MatchDetail;
  noShow: NoShow;
  /** Without its buttons, on the form that answers it. */
  readOnly?: boolean;
}

export function NoShowNote({match, noShow, readOnly}: Props): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const ask = useConfirm();
  const {myId, name, when} = useContest(match);
  const withdraw = useWrite('withdrawNoShow');
  const {id} = match;
  const actions = readOnly ? [] : match.actions;
  const accused = noShow.accusedId === myId;
  const {state, dueAt, appealUntil} = noShow;
  const appealable =
    accused && appealUntil && match.actions.includes('contestNoShow');

  async function askToWithdraw(): Promise<void> {
    const agreed = await ask({
      title: t('results.noShow.withdrawTitle'),
      text: t('results.noShow.withdrawText'),
      confirmLabel: t('results.pending.withdraw'),
    });
    if (agreed) {
      withdraw.run({id});
    }
  }

  return (
    <>
      <Banner
        tone={
          accused && (state === 'open' || state === 'upheld') ? 'error' : 'info'
        }
        icon="user-x"
        title={t('results.noShow.title')}
        text={t(
          `results.noShow.${accused ? 'accused' : 'reporter'}.${noShow.appealed ? 'appealed' : state}`,
          {name},
        )}
      />
      <Banner icon="message-circle" text={noShow.contestText} />
      {dueAt && (
        <Deadline text={t('results.noShow.contestBy', {when: when(dueAt)})} />
      )}
      {appealable && (
        <Deadline
          text={t('results.noShow.appealBy', {when: when(appealUntil)})}
        />
      )}
      <Banner tone="error" text={withdraw.error} />
      {accused && actions.includes('contestNoShow') && (
        <Button
          label={t(
            appealable ? 'results.noShow.appeal' : 'results.noShow.contest',
          )}
          onPress={() => navigation.navigate('ContestNoShow', {id})}
        />
      )}
      {!accused && actions.includes('withdrawNoShow') && (
        <Button
          variant="outline"
          label={t('results.noShow.withdraw')}
          busy={withdraw.busy}
          onPress={askToWithdraw}
        />
      )}
    </>
  );
}
