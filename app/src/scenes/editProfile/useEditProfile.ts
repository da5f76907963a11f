import {useMe} from 'data/account';
import {useApiForm, type ApiForm} from 'data/forms';
import {useT} from 'i18n';
import {useSent} from 'parts/MatchForm/useSent';
import type {ProfileValues} from 'parts/ProfileFields';

export function useEditProfile(): ApiForm<ProfileValues> {
  const t = useT();
  const {displayName = '', cityId = '', category = ''} = useMe() ?? {};
  return useApiForm<'editProfile', ProfileValues>('editProfile', {
    defaultValues: {displayName, cityId, category},
    guard: true,
    onDone: useSent(t('settings.profileSaved')),
  });
}
