import {orElse} from './attempt';
import type {PositionOutcome} from './types';

const permissionDenied = 1;
/** A fix from longer before the tap may be from the street outside. */
const oldestFix = 10_000;
/** After these an old fix is taken, since it may only be the phone's clock that is wrong. */
const tries = 3;

interface Reading {
  coords: {latitude: number; longitude: number; accuracy: number};
  timestamp: number;
}

/** The part of the Geolocation API that phones and browsers share. */
interface Geolocator {
  getCurrentPosition(
    found: (reading: Reading) => void,
    failed: (error: {code: number}) => void,
    options: {enableHighAccuracy: boolean; timeout: number; maximumAge: number},
  ): void;
}

const readOnce = (geolocator: Geolocator): Promise<Reading | {code: number}> =>
  new Promise(resolve =>
    geolocator.getCurrentPosition(resolve, resolve, {
      enableHighAccuracy: true,
      timeout: 15_000,
      maximumAge: 0,
    }),
  );

export function readPosition(geolocator: Geolocator): Promise<PositionOutcome> {
  const freshFrom = Date.now() - oldestFix;
  return orElse<PositionOutcome>({status: 'failed'}, async () => {
    for (let tried = 1; ; tried++) {
      const reading = await readOnce(geolocator);
      if ('code' in reading) {
        return {
          status: reading.code === permissionDenied ? 'denied' : 'failed',
        };
      }
      // iOS first answers with its last known position, whatever `maximumAge` says.
      if (reading.timestamp >= freshFrom || tried === tries) {
        const {latitude: lat, longitude: lng, accuracy} = reading.coords;
        return {status: 'granted', position: {lat, lng, accuracy}};
      }
    }
  });
}
