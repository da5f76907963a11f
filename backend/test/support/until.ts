import {setTimeout as wait} from 'node:timers/promises';

/** Waits for something that another process or a socket brings about, and gives it. */
export async function until<Value>(
  look: () => Value | Promise<Value>,
  what = 'the condition',
  timeout = 30_000,
): Promise<NonNullable<Value>> {
  const deadline = performance.now() + timeout;
  while (performance.now() < deadline) {
    const value = await look();
    if (value) {
      return value;
    }
    await wait(10);
  }
  throw new Error(`Gave up waiting for ${what}`);
}
