import {Linking, Platform} from 'react-native';
import {attempt} from './attempt';
import type {OpenDirections} from './types';

export const openDirections: OpenDirections = ({lat, lng, name}) =>
  attempt(() => {
    // Brackets end the label of a geo: link.
    const label = encodeURIComponent(name.replace(/[()]/g, ''));
    return Linking.openURL(
      Platform.OS === 'ios'
        ? `maps://?daddr=${lat},${lng}`
        : `geo:${lat},${lng}?q=${lat},${lng}(${label})`,
    );
  });
