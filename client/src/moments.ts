/** Orders what happens on this device, whatever its clock does. All that an earlier run stored is at 0. */
export type Moment = number;

let latest: Moment = 0;

export const thisMoment = (): Moment => ++latest;
