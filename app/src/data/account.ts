import type {Me} from '@steka/core';
import {useAppDispatch, useAppSelector} from './hooks';
import {signedOut} from './state';
import {sendWrite} from './writes';

/** The signed-in player, or null for a guest. */
export function useMe(): Me | null {
  return useAppSelector(state => state.account.me);
}

/** Signs out on this device at once, even offline, and tells the server if it can be reached. */
export function useSignOut(): () => void {
  const dispatch = useAppDispatch();
  const token = useAppSelector(state => state.token);
  return () => {
    dispatch(signedOut({expired: false}));
    if (token) {
      dispatch(sendWrite({name: 'signOut', input: {}, token}));
    }
  };
}
