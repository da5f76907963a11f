import {Linking} from 'react-native';
import {attempt} from './attempt';
import type {Outcome} from './types';

/** Hands a Greek number to the dialler. The country's code makes it work from a foreign phone too. */
export function startCall(phone: string): Promise<Outcome> {
  return attempt(() => Linking.openURL(`tel:+30${phone}`));
}
