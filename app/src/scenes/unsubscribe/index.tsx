import {Button} from 'components/Button';
import {useT} from 'i18n';
import {useParams} from 'navigation/hooks';
import {MailedLink} from 'parts/MailedLink';
import {useMailedLink} from 'parts/MailedLink/useMailedLink';
import type {ReactNode} from 'react';

export function UnsubscribeScene(): ReactNode {
  const t = useT();
  const {token} = useParams('Unsubscribe');
  const link = useMailedLink('unsubscribe');
  const stopped = link.answer?.stopped;
  return (
    <MailedLink
      topic="unsubscribe"
      icon="bell-off"
      link={link}
      outcome={
        stopped && {
          title: t('mail.unsubscribe.done'),
          text: t('mail.unsubscribe.doneText', {
            groups: stopped.map(group => t(`mail.groups.${group}`)).join(', '),
          }),
          action: link.toSettings,
        }
      }
      instead={link.toSettings}>
      <Button
        label={t('mail.unsubscribe.all')}
        disabled={link.busy}
        onPress={() => link.send({token, all: true})}
      />
      <Button
        variant="hero"
        label={t('mail.unsubscribe.these')}
        busy={link.busy}
        onPress={() => link.send({token})}
      />
    </MailedLink>
  );
}
