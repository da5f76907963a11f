import type {Input} from '@steka/client';
import {useApiForm, type ApiForm} from 'forms/useApiForm';
import {leaveSignIn} from 'navigation/root';

export function useSignIn(): ApiForm<Input<'signIn'>> {
  return useApiForm('signIn', {
    defaultValues: {email: '', password: ''},
    onDone: leaveSignIn,
  });
}
