import type {ReactElement} from 'react';
import {useWords} from '../i18n/index.ts';

export function MailWarning(): ReactElement {
  const {t} = useWords();
  return (
    <p className="mail-warning small no-print">
      <strong>{t('mail.off')}.</strong> <span>{t('mail.offText')}</span>
    </p>
  );
}
