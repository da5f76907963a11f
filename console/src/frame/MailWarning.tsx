import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

export function MailWarning(): ReactElement {
  const {t} = useTranslation();
  return (
    <p className="mail-warning small no-print">
      <strong>{t('mail.off')}.</strong> <span>{t('mail.offText')}</span>
    </p>
  );
}
