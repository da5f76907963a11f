import * as Keychain from 'react-native-keychain';
import {attempt, orElse} from './attempt';
import type {TokenStore} from './types';

const service = 'gr.steka.app.session';

export const tokenStore: TokenStore = {
  read: () =>
    orElse(null, async () => {
      const entry = await Keychain.getGenericPassword({service});
      return entry ? entry.password : null;
    }),
  save: token =>
    orElse('failed', async () => {
      const saved = await Keychain.setGenericPassword('session', token, {
        service,
        // Readable while the phone is locked, and left out of backups.
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      return saved ? 'done' : 'failed';
    }),
  clear: () => attempt(() => Keychain.resetGenericPassword({service})),
};
