import {dateName, toHallTime, type Locale} from '@steka/core';
import type {ReactElement} from 'react';
import {useWords} from '../i18n/index.ts';

/** "11 March, 20:00", in hall time. */
export function dateAndTime(iso: string, locale: Locale): string {
  const at = Date.parse(iso);
  return `${dateName(at, Date.now(), locale)}, ${toHallTime(at).time}`;
}

export function When({at}: {at: string}): ReactElement {
  const {locale} = useWords();
  return <time dateTime={at}>{dateAndTime(at, locale)}</time>;
}
