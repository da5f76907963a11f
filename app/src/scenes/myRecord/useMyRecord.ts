import {usePages, type Pages} from '@steka/client';
import {
  dateName,
  hallName,
  playerName,
  type PlayerCard,
  type RecordEntry,
} from '@steka/core';
import {useNow} from 'data/clock';
import {useLocale, useT} from 'i18n';
import {useMyCard} from 'parts/PlayerRecord/useMyCard';

interface MyRecord {
  player: PlayerCard | undefined;
  entries: Pages<RecordEntry>;
  detailOf: (entry: RecordEntry) => string;
}

export function useMyRecord(): MyRecord {
  const t = useT();
  const locale = useLocale();
  const now = useNow();
  return {
    player: useMyCard().data,
    entries: usePages('myRecord', {}),
    detailOf: ({startAt, hall, opponent}) =>
      [
        opponent && t('results.against', {name: playerName(opponent, locale)}),
        `${dateName(Date.parse(startAt), now, locale)} · ${hallName(hall, locale)}`,
      ]
        .filter(Boolean)
        .join('\n'),
  };
}
