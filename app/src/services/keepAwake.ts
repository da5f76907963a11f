import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type {KeepAwake} from './types';

export const keepAwake: KeepAwake = () => {
  activateKeepAwake();
  return deactivateKeepAwake;
};
