import type {Input} from 'data/endpoints';
import {useApiForm, type ApiForm} from 'data/forms';
import {leaveSignIn} from 'navigation/root';

export function useSignIn(): ApiForm<Input<'signIn'>> {
  return useApiForm('signIn', {
    defaultValues: {email: '', password: ''},
    onDone: leaveSignIn,
  });
}
