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

/** Play services ignores the timeout and may never answer. This leaves time for the permission question too. */
const deadline = 30_000;

export const currentPosition: CurrentPosition = () =>
  new Promise(resolve => {
    const timer = setTimeout(() => resolve({status: 'failed'}), deadline);
    readPosition(Geolocation).then(outcome => {
      clearTimeout(timer);
      resolve(outcome);
    });
  });
