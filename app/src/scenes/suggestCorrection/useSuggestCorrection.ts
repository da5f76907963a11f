import {useRead} from '@steka/client';
import {hallName, type CorrectionField} from '@steka/core';
import {useToast} from 'components/Toast';
import {useApiForm, type ApiForm} from 'forms/useApiForm';
import {useLocale, useT} from 'i18n';
import {useAppNavigation, useParams} from 'navigation/hooks';

interface Values {
  field: CorrectionField | '';
  proposed: string;
}

interface SuggestCorrection {
  name: string | undefined;
  form: ApiForm<Values>;
}

const nothingYet: Values = {field: '', proposed: ''};

export function useSuggestCorrection(): SuggestCorrection {
  const {id} = useParams('SuggestCorrection');
  const t = useT();
  const locale = useLocale();
  const toast = useToast();
  const {goBack} = useAppNavigation();
  const hall = useRead('hall', {id}).data;
  const form = useApiForm('suggestCorrection', {
    defaultValues: nothingYet,
    toInput: ({field, proposed}) => ({
      id,
      field: field as CorrectionField,
      proposed,
    }),
    guard: ({proposed}) => proposed.trim() !== '',
    onDone() {
      toast(t('venues.correction.sent'));
      goBack();
    },
  });
  return {name: hall && hallName(hall, locale), form};
}
