import {useRead, type Loading} from '@steka/client';
import {dayAndTime, type RecordEntry} from '@steka/core';
import {useNow} from 'data/clock';
import {useLocale} from 'i18n';
import {useParams} from 'navigation/hooks';

interface RecordEntryView {
  entry: RecordEntry | undefined;
  read: Loading;
  /** It has left the record, as an overturned no-show does. */
  gone: boolean;
  when: (iso: string) => string;
}

export function useRecordEntry(): RecordEntryView {
  const locale = useLocale();
  const now = useNow();
  const {id} = useParams('RecordEntry');
  const {data, ...read} = useRead('myRecordEntry', {id});
  return {
    entry: data,
    read,
    gone: read.refusal?.code === 'notFound',
    when: iso => dayAndTime(Date.parse(iso), now, locale),
  };
}
