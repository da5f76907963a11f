import type {Input} from '@steka/client';
import {useApiForm, type ApiForm} from 'forms/useApiForm';
import {forgetCarriedEmail, useCarriedEmail} from 'forms/useCarriedEmail';
import {leaveSignIn} from 'navigation/root';
import {useEffect} from 'react';

export function useSignIn(): ApiForm<Input<'signIn'>> {
  const form = useApiForm('signIn', {
    defaultValues: {email: '', password: ''},
    onDone: leaveSignIn,
  });
  useCarriedEmail(form.field('email'));
  useEffect(() => forgetCarriedEmail, []);
  return form;
}
