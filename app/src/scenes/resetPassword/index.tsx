import {Screen} from 'components/Screen';
import {StateScreen} from 'components/Screen/StateScreen';
import {SubmitBar} from 'components/SubmitBar';
import {Text} from 'components/Text';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {PasswordField} from 'parts/PasswordField';
import type {ReactNode} from 'react';
import {useResetPassword} from './useResetPassword';

export function ResetPasswordScene(): ReactNode {
  const t = useT();
  const {replace} = useAppNavigation();
  const form = useResetPassword();
  if (form.link !== 'usable') {
    return (
      <StateScreen
        title={t('settings.reset.title')}
        loading={form.link === 'checking'}
        empty={{
          icon: 'circle-alert',
          title: t('settings.reset.spent'),
          text: t('settings.reset.spentText'),
          action: {
            label: t('settings.reset.again'),
            onPress: () => replace('ForgotPassword'),
          },
        }}
      />
    );
  }
  return (
    <Screen
      title={t('settings.reset.title')}
      footer={<SubmitBar {...form} label={t('settings.reset.save')} />}>
      <Text tone="muted">{t('settings.reset.intro')}</Text>
      <PasswordField
        fresh
        label={t('settings.newPassword')}
        onSubmitEditing={form.submit}
        {...form.field('newPassword')}
      />
    </Screen>
  );
}
