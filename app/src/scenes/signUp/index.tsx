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

export function SignUpScene(): ReactNode {
  const t = useT();
  const {navigate} = useAppNavigation();
  const form = useSignUp();
  return (
    <Screen
      title={t('account.createAccount')}
      footer={<SubmitBar {...form} label={t('account.createAccount')} />}>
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
        value={form.values.hearOfGames}
        onChange={on => form.change('hearOfGames', on)}
      />
      <Hint>{t('account.agreement')}</Hint>
      <AboutLinks pages={['rules', 'privacy']} />
    </Screen>
  );
}
