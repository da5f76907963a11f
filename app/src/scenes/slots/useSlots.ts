import {useRead, useWrite, type Loading} from '@steka/client';
import type {RecurringSlot} from '@steka/core';
import {useConfirm} from 'components/Confirm';
import {useT} from 'i18n';

export interface Slots {
  list: Loading & {items: RecurringSlot[]};
  disabled: boolean;
  error: string | undefined;
  togglePause: (slot: RecurringSlot) => void;
  remove: (slot: RecurringSlot) => void;
}

export function useSlots(): Slots {
  const t = useT();
  const confirm = useConfirm();
  const {data, ...loading} = useRead('mySlots', {});
  const pause = useWrite('pauseSlot');
  const remove = useWrite('deleteSlot');
  return {
    list: {...loading, items: data?.items ?? []},
    disabled: pause.disabled || remove.disabled,
    error: pause.error ?? remove.error,
    togglePause({id, paused}) {
      remove.reset();
      pause.run({id, paused: !paused});
    },
    async remove({id}) {
      const agreed = await confirm({
        title: t('community.slots.deleteTitle'),
        text: t('community.slots.deleteText'),
        confirmLabel: t('community.delete'),
        danger: true,
      });
      if (agreed) {
        pause.reset();
        remove.run({id});
      }
    },
  };
}
