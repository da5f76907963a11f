import type {Input} from '@steka/client';
import {useApiForm, type ApiForm} from 'forms/useApiForm';
import {useLocale} from 'i18n';
import {cityOfVisit, leaveSignIn} from 'navigation/root';
import type {ProfileValues} from 'parts/ProfileFields';
import {useEffect, useEffectEvent} from 'react';
import {takeEarlySignUp} from 'services/earlyTap';

interface Values extends ProfileValues {
  email: string;
  password: string;
  hearOfGames: boolean;
}

export function useSignUp(): ApiForm<Values> {
  const locale = useLocale();
  const form = useApiForm<'signUp', Values>('signUp', {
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

  // A link's page has the same form, for the time before the app has come.
  const takeOver = useEffectEvent(() => {
    const {typed = {}, submitted} = takeEarlySignUp();
    for (const [field, value] of Object.entries(typed)) {
      form.change(field as keyof Values, value as string | boolean);
    }
    if (submitted) {
      form.submit();
    }
  });
  useEffect(() => takeOver(), []);
  return form;
}
