import type {MatchDetail, MessageCode} from '@steka/core';
import {useWriteWithToast} from 'parts/WriteButton/useWriteWithToast';
import {haptic} from 'services/haptics';

interface Messenger {
  send: (code: MessageCode) => void;
  disabled: boolean;
}

/** "Can't make it" neither moves nor cancels the match: `onCantMake` offers both. */
export function useMessages(
  match: MatchDetail,
  onCantMake: () => void,
): Messenger {
  const message = useWriteWithToast('sendMessage');
  return {
    async send(code) {
      haptic('tick');
      const sent = await message.run({id: match.id, code});
      if (code === 'cantMake' && sent?.actions.includes('cancel')) {
        onCantMake();
      }
    },
    disabled: message.disabled,
  };
}
