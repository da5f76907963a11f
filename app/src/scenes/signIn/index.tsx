import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Field} from 'components/Field';
import {emailKeys} from 'components/Field/emailKeys';
import {Screen} from 'components/Screen';
import {Section} from 'components/Section';
import {Text} from 'components/Text';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import type {ReactNode} from 'react';
import {useSignIn} from './useSignIn';

export function SignInScene(): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const {field, error, submit, busy} = useSignIn();
  return (
    <Screen
      title={t('account.signIn')}
      onBack={navigation.goBack}
      footer={
        <>
          <Banner tone="error" text={error} />
          <Button
            variant="hero"
            label={t('account.signIn')}
            busy={busy}
            onPress={submit}
          />
        </>
      }>
      <Section title={t('account.welcomeBack')}>
        <Field label={t('account.email')} {...emailKeys} {...field('email')} />
        <Field
          label={t('account.password')}
          secureTextEntry
          autoCapitalize="none"
          autoComplete="current-password"
          enterKeyHint="go"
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
          variant="outline"
          label={t('account.createAccount')}
          onPress={() => navigation.navigate('SignUp')}
        />
      </Section>
    </Screen>
  );
}
