import {Screen} from 'components/Screen';
import {SubmitBar} from 'components/SubmitBar';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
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
      footer={
        <SubmitBar
          label={t('common.save')}
          onPress={form.submit}
          busy={form.busy}
          error={form.error}
        />
      }>
      <ProfileFields {...form} />
    </Screen>
  );
}
