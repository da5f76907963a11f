import {Linking} from 'react-native';
import {attempt} from './attempt';
import type {OpenAppSettings} from './types';

export const openAppSettings: OpenAppSettings = () =>
  attempt(() => Linking.openSettings());
