import {Field} from 'components/Field';
import {emailKeys} from 'components/Field/emailKeys';
import {Screen} from 'components/Screen';
import {SubmitBar} from 'components/SubmitBar';
import {Text} from 'components/Text';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {PasswordField} from 'parts/PasswordField';
import type {ReactNode} from 'react';
import {useChangeEmail} from './useChangeEmail';

export function ChangeEmailScene(): ReactNode {
  const t = useT();
  const {goBack} = useAppNavigation();
  const {present, byLink, ...form} = useChangeEmail();
  return (
    <Screen
      title={t('mail.change.title')}
      onBack={goBack}
      footer={
        <SubmitBar
          label={t(byLink ? 'mail.ask.send' : 'common.save')}
          onPress={form.submit}
          busy={form.busy}
          error={form.error}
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
