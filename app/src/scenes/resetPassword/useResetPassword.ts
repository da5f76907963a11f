import {useToast} from 'components/Toast';
import {useSignOut} from 'data/account';
import {useApiForm, type ApiForm} from 'data/forms';
import {useT} from 'i18n';
import {useParams} from 'navigation/hooks';
import {openSignIn} from 'navigation/root';

export function useResetPassword(): ApiForm<{newPassword: string}> {
  const t = useT();
  const toast = useToast();
  const signOut = useSignOut();
  const {token} = useParams('ResetPassword');
  return useApiForm('resetPassword', {
    defaultValues: {newPassword: ''},
    toInput: values => ({...values, token}),
    onDone() {
      toast(t('settings.passwordChanged'));
      signOut();
      openSignIn();
    },
  });
}
