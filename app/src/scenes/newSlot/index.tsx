import {
  maxLength,
  weekdayNames,
  weekFromMonday,
  type RecurringSlot,
} from '@steka/core';
import {ChipChoice} from 'components/Chip';
import {DateTimeField} from 'components/DateTimeField';
import {Field} from 'components/Field';
import {Screen} from 'components/Screen';
import {StateScreen} from 'components/Screen/StateScreen';
import {Section} from 'components/Section';
import {SubmitBar} from 'components/SubmitBar';
import {Hint} from 'components/Text';
import {useLocale, useT} from 'i18n';
import {GamePicker, targetError} from 'parts/GamePicker';
import {HallPicker} from 'parts/HallPicker';
import {ModePicker} from 'parts/ModePicker';
import {TableTermsPicker} from 'parts/TableTerms';
import type {ReactNode} from 'react';
import {useEditedSlot, useNewSlot} from './useNewSlot';

function SlotForm({edited}: {edited?: RecurringSlot}): ReactNode {
  const t = useT();
  const locale = useLocale();
  const form = useNewSlot(edited);
  const {values, choice, changeTemplate, errorAt} = form;
  return (
    <Screen
      title={t(edited ? 'finding.slots.editTitle' : 'community.slots.add')}
      footer={
        <SubmitBar
          {...form}
          label={t('community.slots.save')}
          hint={edited?.posted ? t('finding.slots.postedStays') : undefined}
        />
      }>
      <Section title={t('community.slots.when')}>
        <ChipChoice
          label={t('community.slots.weekday')}
          options={weekFromMonday}
          labelOf={value => weekdayNames[locale][value] ?? ''}
          {...choice('weekday')}
        />
        <DateTimeField
          mode="time"
          label={t('community.slots.time')}
          {...choice('time')}
        />
        <Hint>
          {form.firstStart &&
            !edited?.paused &&
            t('community.slots.next', {
              when: form.firstStart,
            })}
        </Hint>
      </Section>
      <Section title={t('play.pick.hall')}>
        <HallPicker {...choice('template.hallId')} />
      </Section>
      <GamePicker
        value={values.template}
        onChange={changeTemplate}
        error={targetError(field => errorAt(`template.${field}`))}
      />
      <ModePicker value={values.template} onChange={changeTemplate} />
      <TableTermsPicker value={values.template} onChange={changeTemplate} />
      <Field
        multiline
        label={t('play.post.note')}
        max={maxLength.note}
        {...form.field('template.note')}
      />
    </Screen>
  );
}

export function NewSlotScene(): ReactNode {
  const t = useT();
  const {edited, awaited} = useEditedSlot();
  return awaited ? (
    <StateScreen
      title={t('finding.slots.editTitle')}
      {...awaited}
      empty={{icon: 'repeat', title: t('finding.slots.gone')}}
    />
  ) : (
    <SlotForm edited={edited} />
  );
}
