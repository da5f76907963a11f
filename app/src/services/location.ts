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

export const currentPosition: CurrentPosition = () => readPosition(Geolocation);
