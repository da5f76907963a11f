import {Banner} from 'components/Banner';
import {useT} from 'i18n';
import type {ReactNode} from 'react';

export function JustStarted(): ReactNode {
  const t = useT();
  return (
    <Banner
      tone="success"
      icon="play"
      title={t('scoreboard.started.title')}
      text={t('scoreboard.started.text')}
    />
  );
}
