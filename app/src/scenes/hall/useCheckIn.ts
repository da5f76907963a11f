import {usePosition} from 'data/position';
import {useWrite} from 'data/writes';
import {useT} from 'i18n';
import {useSignedIn} from 'navigation/hooks';
import {haptic} from 'services/haptics';

interface CheckInModel {
  denied: boolean;
  busy: boolean;
  error: string | undefined;
  checkIn: () => void;
}

export function useCheckIn(id: string): CheckInModel {
  const t = useT();
  const signedIn = useSignedIn();
  const {outcome, locating, locate} = usePosition();
  const write = useWrite('checkIn');

  async function checkIn(): Promise<void> {
    write.reset();
    const found = await locate();
    if (found.status === 'granted') {
      haptic((await write.run({id, ...found.position})) ? 'success' : 'error');
    }
  }

  return {
    denied: outcome?.status === 'denied',
    busy: locating || write.busy,
    error:
      outcome?.status === 'failed'
        ? t('venues.hall.locationFailed')
        : write.error,
    checkIn: () => signedIn(checkIn),
  };
}
