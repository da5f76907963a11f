import {request, sendWrite, signedOut} from '@steka/client';
import {useToast} from 'components/Toast';
import {useMe} from 'data/account';
import {useApiForm, type ApiForm} from 'forms/useApiForm';
import {useAppDispatch} from 'data/hooks';
import {useT} from 'i18n';
import {useParams} from 'navigation/hooks';
import {openSignIn} from 'navigation/root';
import {useEffect, useState} from 'react';

type LinkState = 'checking' | 'spent' | 'usable';

/** A link that cannot be checked is taken as usable: saving will tell. */
function useLinkState(token: string): LinkState {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<LinkState>('checking');
  useEffect(() => {
    dispatch(request({name: 'checkResetLink', input: {token}})).then(
      ({error}) =>
        setState(error?.code === 'resetLinkSpent' ? 'spent' : 'usable'),
    );
  }, [dispatch, token]);
  return state;
}

export function useResetPassword(): ApiForm<{newPassword: string}> & {
  link: LinkState;
} {
  const t = useT();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const me = useMe();
  const {token} = useParams('ResetPassword');
  const link = useLinkState(token);
  const form = useApiForm('resetPassword', {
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
  return {
    ...form,
    link: form.refusal?.code === 'resetLinkSpent' ? 'spent' : link,
  };
}
