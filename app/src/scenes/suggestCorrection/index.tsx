import {correctionFieldNames, correctionFields, maxLength} from '@steka/core';
import {ChoiceSection} from 'components/Chip/ChoiceSection';
import {Field} from 'components/Field';
import {Screen} from 'components/Screen';
import {SubmitBar} from 'components/SubmitBar';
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
      footer={<SubmitBar {...form} label={t('common.send')} />}>
      {!!name && <Text variant="heading">{name}</Text>}
      <ChoiceSection
        label={t('venues.correction.about')}
        options={correctionFields}
        labelOf={value => names[value]}
        value={field || null}
        onChange={value => form.change('field', value)}
        error={form.errorAt('field') && t('venues.correction.choose')}
      />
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
