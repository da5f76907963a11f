import {orElse} from './attempt';
import {storage} from './storage';
import type {LocationGrant} from './types';

const key = 'locationAllowed';

/** The location library cannot tell without asking the player, so their last answer is kept. */
export const locationGrant: LocationGrant = {
  isGiven: () =>
    orElse(false, async () => (await storage.getItem(key)) === 'true'),
  remember: given =>
    orElse(undefined, () => storage.setItem(key, String(given))),
};
