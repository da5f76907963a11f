import type {MatchDetail} from '@steka/core';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import type {ReactNode} from 'react';
import {Deadline} from './Deadline';
import {useMySide} from './useMySide';

/** For a result that silence confirmed: the way to appeal it, or the appeal that waits. */
export function AppealNote({match}: {match: MatchDetail}): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const {myId, name, when} = useMySide(match);
  const {id, actions, resultAppeal: appeal} = match;
  if (!appeal) {
    return null;
  }
  if (appeal.until === null) {
    const by = appeal.playerId === myId ? 'byMe' : 'byThem';
    return (
      <>
        <Banner text={t(`results.appeal.${by}`, {name})} />
        <Banner
          icon="message-circle"
          title={t('results.myWords')}
          text={appeal.reason}
        />
      </>
    );
  }
  return (
    actions.includes('appealResult') && (
      <Banner tone="warning" text={t('results.appeal.silent', {name})}>
        <Deadline
          text={t('results.noShow.appealBy', {when: when(appeal.until)})}
        />
        <Button
          label={t('results.noShow.appeal')}
          onPress={() => navigation.navigate('AppealResult', {id})}
        />
      </Banner>
    )
  );
}
