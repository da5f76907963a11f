import {orElse} from './attempt';
import {randomId} from './randomId';
import {storage} from './storage';

const key = 'steka.pushToken';

/** With no push vendor, a device's address is one that it makes up and keeps. */
export function localPushToken(): Promise<string> {
  const fresh = `local:${randomId()}`;
  return orElse(fresh, async () => {
    const token = (await storage.getItem(key)) ?? fresh;
    await storage.setItem(key, token);
    return token;
  });
}
