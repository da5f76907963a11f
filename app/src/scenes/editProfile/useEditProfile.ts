import {useMe} from 'data/account';
import {useApiForm, type ApiForm} from 'forms/useApiForm';
import {useT} from 'i18n';
import type {ProfileValues} from 'parts/ProfileFields';
import {useState} from 'react';

export function useEditProfile(): ApiForm<ProfileValues> {
  const t = useT();
  const {displayName = '', cityId = '', category = ''} = useMe() ?? {};
  const [opened] = useState<ProfileValues>({displayName, cityId, category});
  return useApiForm<'editProfile', ProfileValues>('editProfile', {
    defaultValues: opened,
    // Only what was changed here is sent, so that a change made on another device stays.
    toInput: values =>
      Object.fromEntries(
        Object.entries(values).filter(
          ([field, value]) => value !== opened[field as keyof ProfileValues],
        ),
      ),
    guard: true,
    sent: t('settings.profileSaved'),
  });
}
