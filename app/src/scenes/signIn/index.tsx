import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Field} from 'components/Field';
import {emailKeys} from 'components/Field/emailKeys';
import {Screen} from 'components/Screen';
import {Section} from 'components/Section';
import {SubmitBar} from 'components/SubmitBar';
import {Text} from 'components/Text';
import {useApiForm} from 'forms/useApiForm';
import {forgetCarriedEmail, useCarriedEmail} from 'forms/useCarriedEmail';
import {useT} from 'i18n';
import {useAppNavigation, useParams} from 'navigation/hooks';
import {leaveSignIn} from 'navigation/root';
import {PasswordField} from 'parts/PasswordField';
import {useEffect, type ReactNode} from 'react';

export function SignInScene(): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const {after} = useParams('SignIn');
  const form = useApiForm('signIn', {
    defaultValues: {email: '', password: ''},
    onDone: leaveSignIn,
  });
  useCarriedEmail(form.field('email'));
  useEffect(() => forgetCarriedEmail, []);
  const {field, submit} = form;
  return (
    <Screen
      title={t('account.signIn')}
      footer={<SubmitBar {...form} label={t('account.signIn')} />}>
      {after === 'expiry' && (
        <Banner
          tone="warning"
          title={t('account.expired')}
          text={t('account.expiredText')}
        />
      )}
      <Section title={t('account.welcomeBack')}>
        <Field label={t('account.email')} {...emailKeys} {...field('email')} />
        <PasswordField
          label={t('account.password')}
          onSubmitEditing={submit}
          {...field('password')}
        />
        <Button
          variant="text"
          label={t('account.forgot')}
          onPress={() => navigation.navigate('ForgotPassword')}
        />
      </Section>
      <Section title={t('account.newHere')}>
        <Text tone="muted">{t('account.signInText')}</Text>
        <Button
          label={t('account.createAccount')}
          onPress={() => navigation.navigate('SignUp')}
        />
      </Section>
    </Screen>
  );
}
