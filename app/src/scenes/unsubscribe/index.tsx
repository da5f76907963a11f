import {useWrite} from '@steka/client';
import type {NoticeGroup} from '@steka/core';
import {Button} from 'components/Button';
import {useT} from 'i18n';
import {useAppNavigation, useParams} from 'navigation/hooks';
import {MailedLink} from 'parts/MailedLink';
import {useState, type ReactNode} from 'react';

export function UnsubscribeScene(): ReactNode {
  const t = useT();
  const {replace} = useAppNavigation();
  const {token} = useParams('Unsubscribe');
  const unsubscribe = useWrite('unsubscribe');
  const [stopped, setStopped] = useState<NoticeGroup[]>();
  const stop = async (all: boolean): Promise<void> =>
    setStopped((await unsubscribe.run({token, all}))?.stopped);
  const action = {
    label: t('mail.openSettings'),
    online: false,
    onPress: () => replace('Settings'),
  };
  return (
    <MailedLink
      title={t('mail.unsubscribe.title')}
      write={unsubscribe}
      question={{
        icon: 'bell-off',
        title: t('mail.unsubscribe.ask'),
        text: t('mail.unsubscribe.askText'),
      }}
      outcome={
        stopped && {
          title: t('mail.unsubscribe.done'),
          text: t('mail.unsubscribe.doneText', {
            groups: stopped.map(group => t(`mail.groups.${group}`)).join(', '),
          }),
          action,
        }
      }
      instead={{text: t('mail.unsubscribe.spentText'), action}}>
      <Button
        variant="outline"
        label={t('mail.unsubscribe.all')}
        disabled={unsubscribe.busy}
        onPress={() => stop(true)}
      />
      <Button
        variant="hero"
        label={t('mail.unsubscribe.these')}
        busy={unsubscribe.busy}
        onPress={() => stop(false)}
      />
    </MailedLink>
  );
}
