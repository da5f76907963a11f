import {session, signedIn, signedOut} from '@steka/client';
import {tokenStore} from 'services/tokenStore';
import {listen} from './listeners';
import {endLookout} from './lookout';
import type {AppThunk} from './store';

/** Takes up the last run's session. The keychain outlives an uninstall, so it counts only beside the stored account. */
export const restoreSession: AppThunk<Promise<void>> = async (
  dispatch,
  getState,
) => {
  const stored = await tokenStore.read();
  const {me} = getState().account;
  if (stored && me) {
    dispatch(session.actions.restored(stored));
  } else if (stored || me) {
    dispatch(signedOut({expired: false}));
  }
};

/** The store is saved a moment after it changes, which is too late here: a token counts only beside its account. */
export function followSession(saveStore: () => Promise<unknown>): void {
  listen({
    actionCreator: signedIn,
    async effect({payload}) {
      await Promise.all([saveStore(), tokenStore.save(payload.token)]);
    },
  });
  listen({
    actionCreator: signedOut,
    async effect() {
      await Promise.all([saveStore(), tokenStore.clear(), endLookout()]);
    },
  });
}
