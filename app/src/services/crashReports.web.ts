import type {CrashReports} from './types';

/** A page talks to its own server only, so its faults stay in the browser's console. */
export const crashReports: CrashReports = {
  start: () => {},
  report: error => console.error(error),
};
