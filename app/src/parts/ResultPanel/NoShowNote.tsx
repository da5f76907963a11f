import type {MatchDetail, NoShow} from '@steka/core';
import {Banner} from 'components/Banner';
import {useT} from 'i18n';
import {WriteButton} from 'parts/WriteButton';
import type {ReactNode} from 'react';
import {Deadline} from './Deadline';
import {useMySide} from './useMySide';

interface Props {
  match: MatchDetail;
  noShow: NoShow;
}

export function NoShowNote({match, noShow}: Props): ReactNode {
  const t = useT();
  const {myId, name, when} = useMySide(match);
  const {id, actions} = match;
  const accused = noShow.accusedId === myId;
  const {state, dueAt, appealUntil} = noShow;
  const stage = noShow.appealed
    ? 'appealed'
    : state === 'open' && !dueAt
      ? 'referred'
      : state;
  return (
    <>
      <Banner
        tone={
          accused && (state === 'open' || state === 'upheld') ? 'error' : 'info'
        }
        icon="user-x"
        title={t('results.noShow.title')}
        text={t(`results.noShow.${accused ? 'accused' : 'reporter'}.${stage}`, {
          name,
        })}
      />
      <Banner
        icon="message-circle"
        title={t('results.myWords')}
        text={noShow.contestText}
      />
      {dueAt && (
        <Deadline text={t('results.noShow.contestBy', {when: when(dueAt)})} />
      )}
      {accused && appealUntil && actions.includes('contestNoShow') && (
        <Deadline
          text={t('results.noShow.appealBy', {when: when(appealUntil)})}
        />
      )}
      {!accused && actions.includes('withdrawNoShow') && (
        <WriteButton
          write="withdrawNoShow"
          input={{id}}
          label={t('results.noShow.withdraw')}
          question={{
            title: t('results.noShow.withdrawTitle'),
            text: t('results.noShow.withdrawText'),
            confirmLabel: t('results.pending.withdraw'),
          }}
        />
      )}
    </>
  );
}
