import {categories, passwordLength} from '@steka/core';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {ChipChoice} from 'components/Chip';
import {Field, FieldError} from 'components/Field';
import {emailKeys} from 'components/Field/emailKeys';
import {Stack} from 'components/Layout';
import {Screen} from 'components/Screen';
import {Section} from 'components/Section';
import {Text} from 'components/Text';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {CityPicker} from 'parts/CityPicker';
import type {ReactNode} from 'react';
import {useSignUp} from './useSignUp';

const categoryOptions = categories.map(value => ({value, label: value}));

export function SignUpScene(): ReactNode {
  const t = useT();
  const {goBack} = useAppNavigation();
  const {values, change, field, errorAt, error, submit, busy} = useSignUp();
  return (
    <Screen
      title={t('account.createAccount')}
      onBack={goBack}
      footer={
        <>
          <Banner tone="error" text={error} />
          <Button
            variant="hero"
            label={t('account.createAccount')}
            busy={busy}
            onPress={submit}
          />
        </>
      }>
      <Section title={t('account.signInDetails')}>
        <Field
          label={t('account.email')}
          hint={t('account.emailHint')}
          {...emailKeys}
          {...field('email')}
        />
        <Field
          label={t('account.password')}
          hint={t('account.passwordHint', passwordLength)}
          secureTextEntry
          autoCapitalize="none"
          autoComplete="new-password"
          {...field('password')}
        />
      </Section>
      <Section title={t('account.profile')}>
        <Field
          label={t('account.displayName')}
          hint={t('account.displayNameHint')}
          autoComplete="nickname"
          autoCapitalize="words"
          {...field('displayName')}
        />
        <CityPicker
          label={t('account.homeCity')}
          value={values.cityId}
          onChange={cityId => change('cityId', cityId)}
          error={errorAt('cityId')}
        />
        <Stack gap="xs">
          <Text aria-hidden variant="small" tone="muted">
            {t('account.category')}
          </Text>
          <ChipChoice
            label={t('account.category')}
            options={categoryOptions}
            value={values.category || null}
            onChange={category => change('category', category)}
          />
          <FieldError text={errorAt('category')} />
          <Text variant="small" tone="muted">
            {t('account.categoryHint')}
          </Text>
        </Stack>
      </Section>
    </Screen>
  );
}
