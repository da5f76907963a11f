import {orElse} from './attempt';
import type {PositionOutcome} from './types';

const permissionDenied = 1;
/** A fix from longer before the tap may be from the street outside. */
const oldestFix = 10_000;

interface Reading {
  coords: {latitude: number; longitude: number; accuracy: number};
  timestamp: number;
}

/** The part of the Geolocation API that phones and browsers share. */
interface Geolocator {
  getCurrentPosition(
    onReading: (reading: Reading) => void,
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

/** After `tries` an old fix is taken, since it may only be the phone's clock that is wrong. */
export function readPosition(
  geolocator: Geolocator,
  tries = 1,
): Promise<PositionOutcome> {
  const freshFrom = Date.now() - oldestFix;
  return orElse<PositionOutcome>({status: 'failed'}, async () => {
    for (let tried = 1; ; tried++) {
      const reading = await readOnce(geolocator);
      if ('code' in reading) {
        return {
          status: reading.code === permissionDenied ? 'denied' : 'failed',
        };
      }
      if (reading.timestamp >= freshFrom || tried === tries) {
        const {latitude: lat, longitude: lng, accuracy} = reading.coords;
        return {status: 'granted', position: {lat, lng, accuracy}};
      }
    }
  });
}
