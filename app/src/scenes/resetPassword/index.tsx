import {Button} from 'components/Button';
import {Screen} from 'components/Screen';
import {SubmitBar} from 'components/SubmitBar';
import {Text} from 'components/Text';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {PasswordField} from 'parts/PasswordField';
import type {ReactNode} from 'react';
import {useResetPassword} from './useResetPassword';

export function ResetPasswordScene(): ReactNode {
  const t = useT();
  const {goBack, replace} = useAppNavigation();
  const form = useResetPassword();
  return (
    <Screen
      title={t('settings.reset.title')}
      onBack={goBack}
      footer={
        <SubmitBar
          label={t('settings.reset.save')}
          onPress={form.submit}
          busy={form.busy}
          error={form.error}
        />
      }>
      <Text tone="muted">{t('settings.reset.intro')}</Text>
      <PasswordField
        fresh
        label={t('settings.newPassword')}
        onSubmitEditing={form.submit}
        {...form.field('newPassword')}
      />
      {!!form.error && (
        <Button
          variant="outline"
          label={t('settings.reset.again')}
          onPress={() => replace('ForgotPassword')}
        />
      )}
    </Screen>
  );
}
