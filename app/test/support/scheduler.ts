// The native half of react-native-background-fetch, as its source behaves on each phone.
import {Platform} from 'react-native';

const android = Platform.OS === 'android';
const taskId = 'react-native-background-fetch';

interface Config {
  stopOnTerminate?: boolean;
  startOnBoot?: boolean;
  enableHeadless?: boolean;
}

/** The ways into a process's JavaScript. */
export interface Process {
  emit(event: object): void;
  startHeadlessTask(event: object): void;
}

let job: Config | null = null;
let process: Process | undefined;
let listening = false;
let running: {ended(how: string): void} | null = null;

function end(how: string): void {
  running?.ended(how);
  running = null;
}

function tell(timeout: boolean): void {
  if (listening) {
    process?.emit({taskId, timeout});
  } else if (android && job?.enableHeadless) {
    process?.startHeadlessTask({taskId, timeout});
  }
}

export const scheduler = {
  /** iOS's "Background App Refresh". */
  allowed: true,
  isScheduled: () => job !== null,

  native: {
    async configure(config: Config) {
      listening = true;
      if (android) {
        end('cut short');
      } else if (!scheduler.allowed) {
        throw new Error('1');
      } else if (running) {
        tell(false);
      }
      job = config;
      return 2;
    },
    async stop() {
      job = null;
      listening = false;
      end(android ? 'cut short' : 'never finished');
      return true;
    },
    finish: () => end('finished'),
  },

  /** Restarts the phone. */
  restart() {
    listening = false;
    process = undefined;
    if (android && !(job?.startOnBoot && job.stopOnTerminate === false)) {
      job = null;
    }
  },

  /** Runs the task, in the process that `launch` gives if there is none, and says how it ended. */
  wake(launch: () => Process): Promise<string> {
    return new Promise(ended => {
      if (!job) {
        return ended('not scheduled');
      }
      running = {ended};
      process ??= launch();
      tell(false);
    });
  },

  attach(opened: Process) {
    process = opened;
  },

  runOutOfTime: () => tell(true),
};
