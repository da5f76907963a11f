import {attempt} from './attempt';
import type {Haptic} from './types';

const pulses = {
  tick: [8],
  thud: [35],
  success: [15, 60, 25],
  error: [40, 50, 40],
};

export const haptic: Haptic = feedback => {
  // Browsers refuse to vibrate a page that nobody has touched.
  attempt(
    () =>
      navigator.userActivation.hasBeenActive &&
      navigator.vibrate(pulses[feedback]),
  );
};
