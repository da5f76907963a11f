import {useApiForm, type ApiForm} from 'forms/useApiForm';
import {useT} from 'i18n';
import {useSent} from 'parts/MatchForm/useSent';

export function useChangePassword(): ApiForm<{
  password: string;
  newPassword: string;
}> {
  const t = useT();
  return useApiForm('changePassword', {
    defaultValues: {password: '', newPassword: ''},
    onDone: useSent(t('settings.passwordChanged')),
  });
}
