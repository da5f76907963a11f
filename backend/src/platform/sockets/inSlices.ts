import {setImmediate as letOthersRun} from 'node:timers/promises';
import {chunk} from 'es-toolkit';

const socketsAtOnce = 25;

/** Writing to a whole city's sockets takes tens of milliseconds, for which no request or notice should wait. */
export async function inSlices<Socket>(
  sockets: Iterable<Socket>,
  write: (some: Socket[]) => unknown,
): Promise<void> {
  for (const some of chunk([...sockets], socketsAtOnce)) {
    await write(some);
    await letOthersRun();
  }
}
