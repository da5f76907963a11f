import {Linking} from 'react-native';
import {attempt} from './attempt';
import type {Outcome} from './types';

/** Opens a page outside the app. Anything but http and https fails. */
export async function openWebLink(url: string): Promise<Outcome> {
  return /^https?:\/\//i.test(url)
    ? attempt(() => Linking.openURL(url))
    : 'failed';
}
