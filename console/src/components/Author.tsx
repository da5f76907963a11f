import {playerName, type AuditEntry} from '@steka/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {usePreferences} from '../data/store.ts';

/** Who took a logged action. */
export function Author({entry}: {entry: AuditEntry}): ReactNode {
  const {t} = useTranslation();
  const {locale} = usePreferences();
  return entry.moderator
    ? playerName(entry.moderator, locale)
    : t('log.operator');
}
