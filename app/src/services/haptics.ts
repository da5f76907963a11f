import {trigger} from 'react-native-haptic-feedback';
import {attempt} from './attempt';
import type {Haptic} from './types';

const effects = {
  tick: 'impactLight',
  thud: 'impactHeavy',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const haptic: Haptic = feedback => {
  attempt(() => trigger(effects[feedback]));
};
