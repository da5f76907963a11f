import {useRoute} from '@react-navigation/native';
import {refetch} from '@steka/client';
import {refusalMessage, type SeenPost} from '@steka/core';
import {useToast} from 'components/Toast';
import {useMe} from 'data/account';
import {useAppDispatch} from 'data/hooks';
import {useLocale} from 'i18n';
import {expectNewcomer} from 'navigation/root';
import {useEffect, useEffectEvent} from 'react';
import {onEarlyTap, type EarlyTap} from 'services/earlyTap';

/** Goes on from where the link's page left off. */
export function useEarlyTap(onStep?: (seen?: SeenPost) => void): void {
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const toast = useToast();
  const guest = !useMe();
  const {path} = useRoute();

  const goOn = useEffectEvent(({step, seen, refusal}: EarlyTap) => {
    if (refusal) {
      toast(refusalMessage(refusal, locale), 'error');
    }
    if (step === 'sent') {
      dispatch(refetch('all'));
    } else if (guest) {
      expectNewcomer(step === 'signUp');
      onStep?.(seen);
    }
  });
  useEffect(() => (path ? onEarlyTap(path, goOn) : undefined), [path]);
}
