import type {Tag} from '@steka/core';
import {useApiForm, type ApiForm} from 'forms/useApiForm';
import {useT} from 'i18n';
import {haptic} from 'services/haptics';

interface Values {
  stars: number;
  tags: Tag[];
  comment: string;
}

interface RateForm extends ApiForm<Values> {
  giveStars: (stars: number) => void;
  toggleTag: (tag: Tag) => void;
}

export function useRate(id: string): RateForm {
  const t = useT();
  const form = useApiForm<'rateOpponent', Values>('rateOpponent', {
    defaultValues: {stars: 0, tags: [], comment: ''},
    toInput: values => ({id, ...values}),
    guard: ({comment}) => comment !== '',
    sent: t('results.rate.sent'),
  });
  const {tags} = form.values;
  return {
    ...form,
    giveStars(stars) {
      haptic('tick');
      form.change('stars', stars);
    },
    toggleTag: tag =>
      form.change(
        'tags',
        tags.includes(tag)
          ? tags.filter(other => other !== tag)
          : [...tags, tag],
      ),
  };
}
