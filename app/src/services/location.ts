import Geolocation from '@react-native-community/geolocation';
import {readPosition} from './readPosition';
import type {CurrentPosition} from './types';

Geolocation.setRNConfiguration({
  skipPermissionRequests: false,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  // Halls are indoors, where GPS alone finds nothing.
  locationProvider: 'playServices',
});

/** The library's own timeout starts once there is permission. This one ends a question that is never answered. */
const deadline = 120_000;

/** iOS first answers with its last known position, whatever `maximumAge` says. */
const tries = 3;

export const currentPosition: CurrentPosition = () =>
  new Promise(resolve => {
    const timer = setTimeout(() => resolve({status: 'failed'}), deadline);
    readPosition(Geolocation, tries).then(outcome => {
      clearTimeout(timer);
      resolve(outcome);
    });
  });
