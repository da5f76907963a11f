import {useWrite} from '@steka/client';
import {checkInLasts} from '@steka/core';
import {usePosition} from 'data/position';
import {useT} from 'i18n';
import {useSignedIn} from 'navigation/hooks';
import {useDates} from 'parts/Dates';
import {haptic} from 'services/haptics';

interface CheckInModel {
  denied: boolean;
  busy: boolean;
  error: string | undefined;
  /** When the player checked in on this visit. */
  when: string | undefined;
  checkIn: () => void;
  undo: () => void;
}

export function useCheckIn(
  id: string,
  checkedInAt: string | null,
): CheckInModel {
  const t = useT();
  const {now, when} = useDates();
  const at = Date.parse(checkedInAt ?? '');
  const signedIn = useSignedIn();
  const {outcome, locating, locate} = usePosition();
  const write = useWrite('checkIn');
  const undo = useWrite('undoCheckIn');

  async function checkIn(): Promise<void> {
    write.reset();
    undo.reset();
    const located = await locate();
    if (located.status === 'granted') {
      haptic(
        (await write.run({id, ...located.position})) ? 'success' : 'error',
      );
    }
  }

  return {
    denied: outcome?.status === 'denied',
    busy: locating || write.busy || undo.busy,
    error:
      outcome?.status === 'failed'
        ? t('venues.noPosition.failed')
        : (write.error ?? undo.error),
    when: now - at < checkInLasts ? when(at) : undefined,
    checkIn: () => signedIn(checkIn),
    undo: () => undo.run({id}),
  };
}
