import type {Input} from '@steka/client';
import {useApiForm, type ApiForm} from 'forms/useApiForm';
import {useLocale} from 'i18n';
import {cityOfVisit, leaveSignIn} from 'navigation/root';
import type {ProfileValues} from 'parts/ProfileFields';

interface Values extends ProfileValues {
  email: string;
  password: string;
  hearOfGames: boolean;
}

export function useSignUp(): ApiForm<Values> {
  const locale = useLocale();
  return useApiForm<'signUp', Values>('signUp', {
    defaultValues: {
      displayName: '',
      cityId: cityOfVisit() ?? '',
      category: '',
      email: '',
      password: '',
      hearOfGames: true,
    },
    toInput: values => ({...values, locale}) as Input<'signUp'>,
    guard: true,
    onDone: leaveSignIn,
  });
}
