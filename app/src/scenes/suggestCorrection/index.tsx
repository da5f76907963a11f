import {correctionFieldNames, correctionFields, maxLength} from '@steka/core';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {ChipChoice} from 'components/Chip';
import {Field, FieldError} from 'components/Field';
import {Screen} from 'components/Screen';
import {Section} from 'components/Section';
import {Text} from 'components/Text';
import {useLocale, useT} from 'i18n';
import type {ReactNode} from 'react';
import {useSuggestCorrection} from './useSuggestCorrection';

export function SuggestCorrectionScene(): ReactNode {
  const t = useT();
  const names = correctionFieldNames[useLocale()];
  const {name, ...form} = useSuggestCorrection();
  const {field} = form.values;
  return (
    <Screen
      title={t('venues.correction.title')}
      footer={
        <>
          <Banner tone="error" text={form.error} />
          <Button
            variant="hero"
            label={t('common.send')}
            busy={form.busy}
            onPress={form.submit}
          />
        </>
      }>
      {!!name && <Text variant="heading">{name}</Text>}
      <Section title={t('venues.correction.about')}>
        <ChipChoice
          label={t('venues.correction.about')}
          options={correctionFields}
          labelOf={value => names[value]}
          value={field || null}
          onChange={value => form.change('field', value)}
        />
        <FieldError
          text={form.errorAt('field') && t('venues.correction.choose')}
        />
      </Section>
      <Field
        multiline
        label={t(
          field === 'closed'
            ? 'venues.correction.closedProposed'
            : 'venues.correction.proposed',
        )}
        hint={t('venues.correction.hint')}
        max={maxLength.statement}
        {...form.field('proposed')}
      />
    </Screen>
  );
}
