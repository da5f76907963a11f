import {refusalMessage} from '@steka/core';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Text} from 'components/Text';
import {useMe} from 'data/account';
import {useLocale, useT} from 'i18n';
import {useAboutPage} from 'parts/AboutLinks/useAboutPage';
import type {ReactNode} from 'react';

/** Tells a suspended player why their games are gone, before they fill in a form in vain. */
export function SuspendedNotice(): ReactNode {
  const t = useT();
  const locale = useLocale();
  const me = useMe();
  const open = useAboutPage();
  return (
    me?.suspended && (
      <Banner
        tone="warning"
        title={refusalMessage({code: 'suspended'}, locale)}
        text={t('community.suspended')}>
        {me.suspensionReason && (
          <Text variant="small" weight="bold">
            {t('community.suspensionReason', {reason: me.suspensionReason})}
          </Text>
        )}
        <Button
          label={t('settings.pages.contact')}
          onPress={() => open('contact')}
        />
      </Banner>
    )
  );
}
