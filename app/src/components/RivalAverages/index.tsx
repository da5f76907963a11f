import {decimal, gameNames, type HeadToHead} from '@steka/core';
import {Figures} from 'components/Figures';
import {useLocale, useT} from 'i18n';
import type {ReactNode} from 'react';

/** Both players' averages over their matches with each other. The better one is gold. */
export function RivalAverages({
  averages,
}: Pick<HeadToHead, 'averages'>): ReactNode {
  const t = useT();
  const locale = useLocale();
  return averages.map(({game, mine, theirs}) => (
    <Figures
      key={game}
      even
      figures={[
        {
          label: t('players.rivals.mine', {game: gameNames[locale][game]}),
          value: decimal(mine, locale),
          gold: Number(mine) > Number(theirs),
        },
        {
          label: t('results.editor.theirs.average'),
          value: decimal(theirs, locale),
          gold: Number(theirs) > Number(mine),
        },
      ]}
    />
  ));
}
