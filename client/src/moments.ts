/** Orders what happens on this device, whatever its clock does. */
export type Moment = number;

/** The moment of all that an earlier run stored. */
export const earlierRun: Moment = 0;

let latest = earlierRun;

export const thisMoment = (): Moment => ++latest;
