import {signedOut} from '@steka/client';
import {sendWrite} from '@steka/client';
import {useToast} from 'components/Toast';
import {useMe} from 'data/account';
import {useApiForm, type ApiForm} from 'forms/useApiForm';
import {useAppDispatch} from 'data/hooks';
import {useT} from 'i18n';
import {useParams} from 'navigation/hooks';
import {openSignIn} from 'navigation/root';

export function useResetPassword(): ApiForm<{newPassword: string}> {
  const t = useT();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const me = useMe();
  const {token} = useParams('ResetPassword');
  return useApiForm('resetPassword', {
    defaultValues: {newPassword: ''},
    toInput: values => ({...values, token}),
    async onDone() {
      toast(t('settings.passwordChanged'));
      // The link may be another account's, whose reset leaves this phone's session alive.
      if (me) {
        await dispatch(sendWrite({name: 'signOut', input: {}}));
      }
      dispatch(signedOut({expired: false}));
      openSignIn();
    },
  });
}
