import {orElse} from './attempt';
import type {LocationGrant} from './types';

export const locationGrant: LocationGrant = {
  isGiven: () =>
    orElse(false, async () => {
      const {state} = await navigator.permissions.query({name: 'geolocation'});
      return state === 'granted';
    }),
  // The browser does.
  remember: () => Promise.resolve(),
};
