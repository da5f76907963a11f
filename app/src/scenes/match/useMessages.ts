import type {MatchDetail, MessageCode} from '@steka/core';
import {useCancel} from 'parts/SeatActions';
import {useWriteWithToast} from 'parts/SeatActions/useWriteWithToast';
import {haptic} from 'services/haptics';

interface Messenger {
  send: (code: MessageCode) => void;
  disabled: boolean;
}

export function useMessages(match: MatchDetail): Messenger {
  const message = useWriteWithToast('sendMessage');
  const cancel = useCancel(match);
  return {
    async send(code) {
      haptic('tick');
      const sent = await message.run({id: match.id, code});
      // "Can't make it" offers to cancel, and does not cancel by itself.
      if (code === 'cantMake' && sent?.actions.includes('cancel')) {
        cancel.onPress();
      }
    },
    disabled: message.disabled,
  };
}
