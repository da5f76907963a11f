import {attempt, orElse} from 'services/attempt';
import {storage} from 'services/storage';

const key = 'steka.shownPushes';
/** Many times what the server gives a waking phone. */
const mostKept = 300;

let last: Promise<unknown> = Promise.resolve();

/**
 * Gives a job the marks of what this device has shown or scheduled, and stores what it leaves there.
 * Jobs take turns, since the socket and the background task may bring one notice at the same moment.
 */
export function withShownPushes(
  job: (marks: Set<string>) => Promise<void>,
): Promise<unknown> {
  last = last.then(() =>
    attempt(async () => {
      const marks = new Set<string>(
        await orElse([], async () =>
          JSON.parse((await storage.getItem(key)) ?? '[]'),
        ),
      );
      await job(marks);
      await storage.setItem(key, JSON.stringify([...marks].slice(-mostKept)));
    }),
  );
  return last;
}
