import type {MatchDetail} from '@steka/core';
import {Banner} from 'components/Banner';
import {useT} from 'i18n';
import {useMySide} from 'parts/ResultPanel/useMySide';
import type {ReactNode} from 'react';

export function JustStarted({match}: {match: MatchDetail}): ReactNode {
  const t = useT();
  const {name, rivalSilent} = useMySide(match);
  return rivalSilent ? (
    <Banner
      tone="warning"
      icon="clock"
      text={t('play.stillOn.unanswered', {name})}
    />
  ) : (
    <Banner
      tone="success"
      icon="play"
      title={t('scoreboard.started.title')}
      text={t('scoreboard.started.text')}
    />
  );
}
