import {Button} from 'components/Button';
import {useT} from 'i18n';
import {useParams} from 'navigation/hooks';
import {MailedLink} from 'parts/MailedLink';
import {useMailedLink} from 'parts/MailedLink/useMailedLink';
import type {ReactNode} from 'react';

export function VerifyEmailScene(): ReactNode {
  const t = useT();
  const {token} = useParams('VerifyEmail');
  const link = useMailedLink('verifyEmail');
  return (
    <MailedLink
      topic="verify"
      icon="mail"
      link={link}
      outcome={
        link.answer && {
          title: t('mail.verify.done'),
          text: t('mail.verify.doneText'),
          action: link.toSettings,
        }
      }
      instead={link.toSettings}>
      <Button
        variant="hero"
        label={t('mail.verify.button')}
        busy={link.busy}
        onPress={() => link.send({token})}
      />
    </MailedLink>
  );
}
