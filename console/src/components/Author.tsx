import {playerName, type AuditEntry} from '@steka/core';
import type {ReactNode} from 'react';
import {useWords} from '../i18n/index.ts';

/** Who took a logged action. */
export function Author({entry}: {entry: AuditEntry}): ReactNode {
  const {t, locale} = useWords();
  return entry.moderator
    ? playerName(entry.moderator, locale)
    : t('log.operator');
}
