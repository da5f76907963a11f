import {firstSlotStart, type Instant} from '@steka/core';
import {useNow} from 'data/clock';
import type {Input} from 'data/endpoints';
import {useApiForm, type ApiForm} from 'data/forms';
import {useAppNavigation} from 'navigation/hooks';
import {usualChoice} from 'parts/GamePicker';

type Values = Input<'createSlot'>;

type NewSlot = ApiForm<Values> & {
  firstStart: Instant;
  changeTemplate: (changes: Partial<Values['template']>) => void;
};

const friday = 5;

export function useNewSlot(): NewSlot {
  const {goBack} = useAppNavigation();
  const now = useNow();
  const form = useApiForm<'createSlot', Values>('createSlot', {
    defaultValues: {
      weekday: friday,
      time: '21:00',
      template: {...usualChoice('8ball'), hallId: '', mode: 'pick', note: ''},
    },
    guard: ({template}) => Boolean(template.note || template.targetText),
    onDone: () => goBack(),
  });
  return {
    ...form,
    firstStart: firstSlotStart(form.values, now),
    changeTemplate: changes =>
      form.change('template', {...form.values.template, ...changes}),
  };
}
