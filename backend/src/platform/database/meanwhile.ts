import {followsFailure} from './errors.ts';

export type Meanwhile = (work: Promise<unknown>) => void;

/**
 * Lets `run` start work and go on without it, so that a transaction's statements leave together. It ends only when
 * all of that work has, and fails as it would have if each piece had been awaited.
 */
export async function withMeanwhile<Value>(
  run: (meanwhile: Meanwhile) => Promise<Value>,
): Promise<Value> {
  const started: Promise<unknown>[] = [];
  const running = run(work => {
    // Its failure is thrown below.
    work.catch(() => {});
    started.push(work);
  });
  const failures: unknown[] = [];
  await running.catch(() => {});
  // The list may still grow, since such work can start more.
  for (const work of started) {
    await work.catch(error => failures.push(error));
  }
  await running.catch(error => failures.push(error));
  if (failures.length > 0) {
    throw failures.find(error => !followsFailure(error)) ?? failures[0];
  }
  return running;
}
