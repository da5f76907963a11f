import {useRead} from '@steka/client';
import {hallName, type CorrectionField} from '@steka/core';
import {useApiForm, type ApiForm} from 'forms/useApiForm';
import {useLocale, useT} from 'i18n';
import {useParams} from 'navigation/hooks';

interface Values {
  field: CorrectionField | '';
  proposed: string;
}

export function useSuggestCorrection(): ApiForm<Values> & {name?: string} {
  const {id} = useParams('SuggestCorrection');
  const t = useT();
  const locale = useLocale();
  const hall = useRead('hall', {id}).data;
  const form = useApiForm<'suggestCorrection', Values>('suggestCorrection', {
    defaultValues: {field: '', proposed: ''},
    toInput: ({field, proposed}) => ({
      id,
      field: field as CorrectionField,
      proposed,
    }),
    guard: ({proposed}) => proposed.trim() !== '',
    sent: t('venues.correction.sent'),
  });
  return {...form, name: hall && hallName(hall, locale)};
}
