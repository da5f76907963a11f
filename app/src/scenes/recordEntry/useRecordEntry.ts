import {useRead, type Read} from '@steka/client';
import type {RecordEntry} from '@steka/core';
import {useParams} from 'navigation/hooks';

export function useRecordEntry(): Read<RecordEntry> {
  return useRead('myRecordEntry', {id: useParams('RecordEntry').id});
}
