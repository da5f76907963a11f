import type {BackgroundTask} from './types';

/** Only a push vendor could wake a closed page. */
export const backgroundTask: BackgroundTask = {
  define: () => {},
  start: async () => 'failed',
  stop: async () => 'done',
};
