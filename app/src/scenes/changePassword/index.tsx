import {Screen} from 'components/Screen';
import {SubmitBar} from 'components/SubmitBar';
import {Text} from 'components/Text';
import {useApiForm} from 'forms/useApiForm';
import {useT} from 'i18n';
import {PasswordField} from 'parts/PasswordField';
import type {ReactNode} from 'react';

export function ChangePasswordScene(): ReactNode {
  const t = useT();
  const form = useApiForm('changePassword', {
    defaultValues: {password: '', newPassword: ''},
    sent: t('settings.passwordChanged'),
  });
  return (
    <Screen
      title={t('settings.changePassword')}
      footer={<SubmitBar {...form} label={t('common.save')} />}>
      <Text tone="muted">{t('settings.changeHint')}</Text>
      <PasswordField
        label={t('settings.currentPassword')}
        {...form.field('password')}
      />
      <PasswordField
        fresh
        label={t('settings.newPassword')}
        onSubmitEditing={form.submit}
        {...form.field('newPassword')}
      />
    </Screen>
  );
}
