import {Banner} from 'components/Banner';
import {Screen} from 'components/Screen';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {FormFooter} from 'parts/FormFooter';
import {PasswordField} from 'parts/PasswordField';
import type {ReactNode} from 'react';
import {useDeleteAccount} from './useDeleteAccount';

export function DeleteAccountScene(): ReactNode {
  const t = useT();
  const {goBack} = useAppNavigation();
  const form = useDeleteAccount();
  return (
    <Screen
      title={t('settings.delete.title')}
      onBack={goBack}
      footer={
        <FormFooter danger form={form} label={t('settings.delete.confirm')} />
      }>
      <Banner
        tone="warning"
        title={t('settings.delete.warning')}
        text={t('settings.delete.text')}
      />
      <PasswordField
        label={t('account.password')}
        {...form.field('password')}
      />
    </Screen>
  );
}
