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
  /** Whose scenes, with what they typed, still wait beneath sign-in. */
  let expiredId: string | undefined;
  listen({
    actionCreator: signedIn,
    async effect({payload}) {
      if (expiredId && expiredId !== payload.player.id) {
        leaveAccountScenes(false);
      }
      expiredId = undefined;
      await tokenStore.save(payload.token);
    },
  });
  listen({
    actionCreator: signedOut,
    async effect({payload}, {dispatch, getOriginalState}) {
      expiredId = payload.expired
        ? getOriginalState().account.me?.id
        : undefined;
      dispatch(api.util.resetApiState());
      leaveAccountScenes(payload.expired);
      await Promise.all([tokenStore.clear(), pushGateway.cancelAll()]);
    },
  });
}
