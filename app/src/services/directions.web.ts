import type {OpenDirections} from './types';
import {openWebLink} from './webLinks';

/** On a phone's browser this link hands off to the maps app. */
export const openDirections: OpenDirections = ({lat, lng}) =>
  openWebLink(
    `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`,
  );
