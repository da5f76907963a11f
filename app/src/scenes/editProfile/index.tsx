import {Screen} from 'components/Screen';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {FormFooter} from 'parts/FormFooter';
import {ProfileFields} from 'parts/ProfileFields';
import type {ReactNode} from 'react';
import {useEditProfile} from './useEditProfile';

export function EditProfileScene(): ReactNode {
  const t = useT();
  const {goBack} = useAppNavigation();
  const form = useEditProfile();
  return (
    <Screen
      title={t('settings.editProfile')}
      onBack={goBack}
      footer={<FormFooter form={form} label={t('common.save')} />}>
      <ProfileFields {...form} />
    </Screen>
  );
}
