import {useWrite, type Write, type WriteName} from '@steka/client';
import {useToast} from 'components/Toast';
import {haptic} from 'services/haptics';

/**
 * A write that tells its outcome in a toast. Either outcome may remove the card that it was sent from,
 * so the card cannot be the one to tell it.
 */
export function useWriteWithToast<Name extends WriteName>(
  name: Name,
  doneText?: string,
): Write<Name> {
  const toast = useToast();
  const write = useWrite(name, message => {
    haptic('error');
    toast(message, 'error');
  });
  return {
    ...write,
    async run(input) {
      const answer = await write.run(input);
      if (answer && doneText) {
        haptic('success');
        toast(doneText);
      }
      return answer;
    },
  };
}
