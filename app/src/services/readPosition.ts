import {orElse} from './attempt';
import type {PositionOutcome} from './types';

const permissionDenied = 1;

/** The part of the Geolocation API that phones and browsers share. */
interface Geolocator {
  getCurrentPosition(
    found: (fix: {coords: {latitude: number; longitude: number}}) => void,
    failed: (error: {code: number}) => void,
    options: {enableHighAccuracy: boolean; timeout: number; maximumAge: number},
  ): void;
}

export function readPosition(geolocator: Geolocator): Promise<PositionOutcome> {
  return orElse<PositionOutcome>(
    {status: 'failed'},
    () =>
      new Promise(resolve =>
        geolocator.getCurrentPosition(
          ({coords}) =>
            resolve({
              status: 'granted',
              position: {lat: coords.latitude, lng: coords.longitude},
            }),
          ({code}) =>
            resolve({status: code === permissionDenied ? 'denied' : 'failed'}),
          {enableHighAccuracy: true, timeout: 15_000, maximumAge: 60_000},
        ),
      ),
  );
}
