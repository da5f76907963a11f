import {useMe} from 'data/account';
import {useApiForm, type ApiForm} from 'forms/useApiForm';
import {useT} from 'i18n';

type ChangeEmail = ApiForm<{email: string; password: string}> & {
  present: string;
  /** Without a mail server no link can be sent, and the change holds at once. */
  byLink: boolean;
};

export function useChangeEmail(): ChangeEmail {
  const t = useT();
  const me = useMe();
  const byLink = !!me?.canMail;
  const form = useApiForm('changeEmail', {
    defaultValues: {email: '', password: ''},
    sent: t(byLink ? 'mail.ask.sent' : 'mail.change.changed'),
  });
  return {...form, present: me?.email ?? '', byLink};
}
