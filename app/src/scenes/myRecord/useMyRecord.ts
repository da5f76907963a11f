import {usePages, type Pages} from '@steka/client';
import {
  hallName,
  playerName,
  type PlayerCard,
  type RecordEntry,
} from '@steka/core';
import {useLocale, useT} from 'i18n';
import {useDates} from 'parts/Dates';
import {useMyCard} from 'parts/PlayerRecord/useMyCard';

interface MyRecord {
  player: PlayerCard | undefined;
  entries: Pages<RecordEntry>;
  detailOf: (entry: RecordEntry) => string;
}

export function useMyRecord(): MyRecord {
  const t = useT();
  const locale = useLocale();
  const {dateOf} = useDates();
  return {
    player: useMyCard().data,
    entries: usePages('myRecord', {}),
    detailOf: ({startAt, hall, opponent}) =>
      [
        opponent && t('results.against', {name: playerName(opponent, locale)}),
        `${dateOf(startAt)} · ${hallName(hall, locale)}`,
      ]
        .filter(Boolean)
        .join('\n'),
  };
}
