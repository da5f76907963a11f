import {readPosition} from './readPosition';
import type {CurrentPosition} from './types';

export const currentPosition: CurrentPosition = () =>
  readPosition(navigator.geolocation);
