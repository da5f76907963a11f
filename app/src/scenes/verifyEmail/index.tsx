import {useWrite} from '@steka/client';
import {Button} from 'components/Button';
import {useT} from 'i18n';
import {useAppNavigation, useParams} from 'navigation/hooks';
import {MailedLink} from 'parts/MailedLink';
import {useState, type ReactNode} from 'react';

export function VerifyEmailScene(): ReactNode {
  const t = useT();
  const {replace} = useAppNavigation();
  const {token} = useParams('VerifyEmail');
  const verify = useWrite('verifyEmail');
  const [done, setDone] = useState(false);
  const action = {
    label: t('mail.openSettings'),
    online: false,
    onPress: () => replace('Settings'),
  };
  return (
    <MailedLink
      title={t('mail.verify.title')}
      write={verify}
      question={{
        icon: 'mail',
        title: t('mail.verify.ask'),
        text: t('mail.verify.askText'),
      }}
      outcome={
        done
          ? {
              title: t('mail.verify.done'),
              text: t('mail.verify.doneText'),
              action,
            }
          : undefined
      }
      instead={{text: t('mail.verify.spentText'), action}}>
      <Button
        variant="hero"
        label={t('mail.verify.button')}
        busy={verify.busy}
        onPress={async () => setDone(!!(await verify.run({token})))}
      />
    </MailedLink>
  );
}
