import {useRead, type Input, type Loading} from '@steka/client';
import {firstSlotStart, type RecurringSlot} from '@steka/core';
import {useApiForm, type ApiForm} from 'forms/useApiForm';
import {useT} from 'i18n';
import {useAppNavigation, useParams} from 'navigation/hooks';
import {useDates} from 'parts/Dates';
import {usualChoice} from 'parts/GamePicker';

type Values = Input<'createSlot'>;

type NewSlot = ApiForm<Values> & {
  /** Empty while the time is. */
  firstStart: string;
  changeTemplate: (changes: Partial<Values['template']>) => void;
};

const friday = 5;
const fields = [
  ['hallId', 'play.pick.hall'],
  ['targetText', 'play.pick.target'],
  ['distanceHost', 'play.pick.target'],
  ['distanceOpp', 'play.pick.target'],
  ['note', 'play.post.note'],
] as const;

/** `awaited` is set while the slot to be edited is not at hand. */
export function useEditedSlot(): {edited?: RecurringSlot; awaited?: Loading} {
  const {editId} = useParams('NewSlot');
  const {data, ...loading} = useRead('mySlots', {}, {skip: !editId});
  const edited = data?.items.find(({id}) => id === editId);
  return editId && !edited ? {awaited: loading} : {edited};
}

export function useNewSlot(edited: RecurringSlot | undefined): NewSlot {
  const t = useT();
  const {goBack} = useAppNavigation();
  const {now, when} = useDates();
  const first: Values = edited
    ? {weekday: edited.weekday, time: edited.time, template: edited.template}
    : {
        weekday: friday,
        time: '21:00',
        template: {...usualChoice('8ball'), hallId: '', mode: 'pick', note: ''},
      };
  const form = useApiForm(edited ? 'editSlot' : 'createSlot', {
    defaultValues: first,
    toInput: values => ({...values, id: edited?.id}) as Input<'editSlot'>,
    guard: ({template}) =>
      (['note', 'targetText'] as const).some(
        text => (template[text] ?? '') !== (first.template[text] ?? ''),
      ),
    onDone: () => goBack(),
  });
  const [fault] = fields.flatMap(([field, label]) => {
    const error = form.errorAt(`template.${field}`);
    return error ? `${t(label)}: ${error}` : [];
  });
  const lastStartAt = edited?.posted && Date.parse(edited.posted.startAt);
  return {
    ...form,
    // Shown by the button too, since the field at fault may be scrolled out of sight.
    error: form.error ?? fault,
    firstStart:
      form.values.time &&
      when(firstSlotStart({...form.values, lastStartAt}, now)),
    changeTemplate: changes =>
      form.change('template', {...form.values.template, ...changes}),
  };
}
