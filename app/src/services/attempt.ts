import type {Outcome} from './types';

/** Runs a device call, giving `fallback` if it throws or rejects. */
export async function orElse<Value>(
  fallback: Value,
  call: () => Promise<Value>,
): Promise<Value> {
  try {
    return await call();
  } catch {
    return fallback;
  }
}

export function attempt(call: () => unknown): Promise<Outcome> {
  return orElse<Outcome>('failed', async () => {
    await call();
    return 'done';
  });
}
