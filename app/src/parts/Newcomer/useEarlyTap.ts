import {useRoute} from '@react-navigation/native';
import {refetch} from '@steka/client';
import type {SeenPost} from '@steka/core';
import {useMe} from 'data/account';
import {useAppDispatch} from 'data/hooks';
import {expectNewcomer} from 'navigation/root';
import {useEffect, useEffectEvent} from 'react';
import {onEarlyTap, type EarlyTap} from 'services/earlyTap';

/** Goes on from where the link's page left off. */
export function useEarlyTap(onStep?: (seen?: SeenPost) => void): void {
  const dispatch = useAppDispatch();
  const guest = !useMe();
  const {path} = useRoute();

  const goOn = useEffectEvent(({step, seen}: EarlyTap) => {
    const byPlayer = step === 'sent' || step === 'tryAgain';
    if (byPlayer) {
      dispatch(refetch('all'));
    }
    // A second try tells a lost answer from a lost request, and shows a refusal where the scene shows its own.
    if (byPlayer ? step === 'tryAgain' : guest) {
      expectNewcomer(step === 'signUp');
      onStep?.(seen);
    }
  });
  useEffect(() => (path ? onEarlyTap(path, goOn) : undefined), [path]);
}
