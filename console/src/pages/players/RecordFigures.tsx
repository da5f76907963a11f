import type {Reliability} from '@steka/core';
import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useWords} from '../../i18n/index.ts';

export function reliabilityText(
  {percent, completed, noShows}: Reliability,
  t: TFunction,
): string {
  return percent === null
    ? t('players.new')
    : t('players.percentOf', {percent, count: completed + noShows});
}

export function RecordFigures({
  reliability,
}: {
  reliability: Reliability;
}): ReactElement {
  const {t} = useWords();
  return (
    <dl className="figures">
      <div>
        <dt>{t('players.reliability')}</dt>
        <dd>{reliabilityText(reliability, t)}</dd>
      </div>
      {(['noShows', 'lateCancels'] as const).map(figure => (
        <div key={figure}>
          <dt>{t(`players.${figure}`)}</dt>
          <dd>{reliability[figure]}</dd>
        </div>
      ))}
    </dl>
  );
}
