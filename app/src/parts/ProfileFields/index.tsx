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

type Props = Pick<ApiForm<ProfileValues>, 'values' | 'field' | 'errorAt'> & {
  change: (field: 'cityId' | 'category', value: string) => void;
};

/** What other players see of someone: name, home city and category. */
export function ProfileFields({
  values,
  change,
  field,
  errorAt,
}: Props): ReactNode {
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
      <CityPicker
        label={t('account.homeCity')}
        value={values.cityId}
        onChange={cityId => change('cityId', cityId)}
        error={errorAt('cityId')}
      />
      <Stack gap="xs">
        <Hint aria-hidden>{t('account.category')}</Hint>
        <ChipChoice
          label={t('account.category')}
          options={categories}
          value={values.category || null}
          onChange={category => change('category', category)}
        />
        <FieldError text={errorAt('category')} />
        <Hint>{t('account.categoryHint')}</Hint>
      </Stack>
    </Section>
  );
}
