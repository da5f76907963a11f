import {categories, type Category} from '@steka/core';
import {ChipChoice} from 'components/Chip';
import {Field, FieldError} from 'components/Field';
import {Stack} from 'components/Layout';
import {Section} from 'components/Section';
import {Hint} from 'components/Text';
import type {ApiForm} from 'forms/useApiForm';
import {useT} from 'i18n';
import {CityPicker} from 'parts/CityPicker';
import type {ReactNode} from 'react';

export interface ProfileValues {
  displayName: string;
  cityId: string;
  category: Category | '';
}

/** What other players see of someone: name, home city and category. */
export function ProfileFields({
  field,
  choice,
  errorAt,
}: Pick<ApiForm<ProfileValues>, 'field' | 'choice' | 'errorAt'>): ReactNode {
  const t = useT();
  return (
    <Section title={t('account.profile')}>
      <Field
        label={t('account.displayName')}
        hint={t('account.displayNameHint')}
        autoComplete="nickname"
        autoCapitalize="words"
        {...field('displayName')}
      />
      <CityPicker label={t('account.homeCity')} {...choice('cityId')} />
      <Stack gap="xs">
        <Hint aria-hidden>{t('account.category')}</Hint>
        <ChipChoice
          label={t('account.category')}
          options={categories}
          {...choice('category')}
        />
        <FieldError text={errorAt('category')} />
        <Hint>{t('account.categoryHint')}</Hint>
      </Stack>
    </Section>
  );
}
