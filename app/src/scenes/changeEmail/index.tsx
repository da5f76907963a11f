import {Field} from 'components/Field';
import {emailKeys} from 'components/Field/emailKeys';
import {Screen} from 'components/Screen';
import {SubmitBar} from 'components/SubmitBar';
import {Text} from 'components/Text';
import {useT} from 'i18n';
import {PasswordField} from 'parts/PasswordField';
import type {ReactNode} from 'react';
import {useChangeEmail} from './useChangeEmail';

export function ChangeEmailScene(): ReactNode {
  const t = useT();
  const {present, byLink, ...form} = useChangeEmail();
  return (
    <Screen
      title={t('mail.change.title')}
      footer={
        <SubmitBar
          {...form}
          label={t(byLink ? 'mail.ask.send' : 'common.save')}
        />
      }>
      <Text tone="muted">
        {t('mail.change.present', {email: present})}{' '}
        {t(byLink ? 'mail.change.byLink' : 'mail.change.atOnce')}
      </Text>
      <Field
        label={t('mail.change.newEmail')}
        {...emailKeys}
        {...form.field('email')}
      />
      <PasswordField
        label={t('settings.currentPassword')}
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
    </Screen>
  );
}
