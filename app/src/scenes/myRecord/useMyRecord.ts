import {usePages, type Pages} from '@steka/client';
import {
  dateName,
  hallName,
  type PlayerCard,
  type RecordEntry,
} from '@steka/core';
import {useNow} from 'data/clock';
import {useLocale} from 'i18n';
import {useMyCard} from 'parts/PlayerRecord/useMyCard';

interface MyRecord {
  player: PlayerCard | undefined;
  entries: Pages<RecordEntry>;
  whenAndWhere: (entry: RecordEntry) => string;
}

export function useMyRecord(): MyRecord {
  const locale = useLocale();
  const now = useNow();
  return {
    player: useMyCard().data,
    entries: usePages('myRecord', {}),
    whenAndWhere: ({startAt, hall}) =>
      `${dateName(Date.parse(startAt), now, locale)} · ${hallName(hall, locale)}`,
  };
}
