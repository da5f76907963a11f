import {leaveAccountScenes} from 'navigation/root';
import {pushGateway} from 'services/pushGateway';
import {tokenStore} from 'services/tokenStore';
import {api} from './api';
import {listen} from './listeners';
import {signedIn, signedOut, token} from './state';
import type {AppThunk} from './store';

/** Takes up the last run's session. The keychain outlives an uninstall, so it counts only beside the stored account. */
export const restoreSession: AppThunk<Promise<void>> = async (
  dispatch,
  getState,
) => {
  const stored = await tokenStore.read();
  const {me} = getState().account;
  if (stored && me) {
    dispatch(token.actions.restored(stored));
  } else if (stored || me) {
    dispatch(signedOut({expired: false}));
  }
};

export function followSession(): void {
  listen({
    actionCreator: signedIn,
    async effect({payload}) {
      await tokenStore.save(payload.token);
    },
  });
  listen({
    actionCreator: signedOut,
    async effect({payload}, {dispatch}) {
      dispatch(api.util.resetApiState());
      leaveAccountScenes(payload.expired);
      await Promise.all([tokenStore.clear(), pushGateway.cancelAll()]);
    },
  });
}
