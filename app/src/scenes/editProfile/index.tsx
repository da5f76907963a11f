import {Screen} from 'components/Screen';
import {SubmitBar} from 'components/SubmitBar';
import {useT} from 'i18n';
import {ProfileFields} from 'parts/ProfileFields';
import type {ReactNode} from 'react';
import {useEditProfile} from './useEditProfile';

export function EditProfileScene(): ReactNode {
  const t = useT();
  const form = useEditProfile();
  return (
    <Screen
      title={t('settings.editProfile')}
      footer={<SubmitBar {...form} label={t('common.save')} />}>
      <ProfileFields {...form} />
    </Screen>
  );
}
