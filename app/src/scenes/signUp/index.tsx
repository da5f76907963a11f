import {Button} from 'components/Button';
import {Field} from 'components/Field';
import {emailKeys} from 'components/Field/emailKeys';
import {Screen} from 'components/Screen';
import {Section} from 'components/Section';
import {SubmitBar} from 'components/SubmitBar';
import {SwitchRow} from 'components/SwitchRow';
import {Hint} from 'components/Text';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {AboutLinks} from 'parts/AboutLinks';
import {PasswordField} from 'parts/PasswordField';
import {ProfileFields} from 'parts/ProfileFields';
import type {ReactNode} from 'react';
import {useSignUp} from './useSignUp';

const fields = [
  'email',
  'password',
  'displayName',
  'cityId',
  'category',
] as const;

export function SignUpScene(): ReactNode {
  const t = useT();
  const {navigate} = useAppNavigation();
  const form = useSignUp();
  // The form is longer than the screen, so a field's own error may be out of sight.
  const faulty = fields
    .filter(form.errorAt)
    .map(field => t(`account.${field === 'cityId' ? 'homeCity' : field}`))
    .join(', ');
  const error = faulty ? t('account.checkFields', {faulty}) : form.error;
  return (
    <Screen
      title={t('account.createAccount')}
      footer={
        <SubmitBar {...form} error={error} label={t('account.createAccount')} />
      }>
      <Button
        online={false}
        label={t('account.haveAccount')}
        onPress={() => navigate('SignIn', undefined, {pop: true})}
      />
      <Section title={t('account.signInDetails')}>
        <Field
          label={t('account.email')}
          hint={t('account.emailHint')}
          {...emailKeys}
          {...form.field('email')}
        />
        <PasswordField
          fresh
          label={t('account.password')}
          {...form.field('password')}
        />
      </Section>
      <ProfileFields {...form} />
      <SwitchRow
        label={t('account.hearOfGames')}
        detail={t('account.hearOfGamesHint')}
        {...form.choice('hearOfGames')}
      />
      <Hint>{t('account.agreement')}</Hint>
      <AboutLinks pages={['rules', 'privacy']} />
    </Screen>
  );
}
