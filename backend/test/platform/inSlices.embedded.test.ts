import {range} from 'es-toolkit';
import {expect, test} from 'vitest';
import {inSlices} from '../../src/platform/sockets/inSlices.ts';

test('a thousand sockets are each written to once, and other work runs in between', async () => {
  const written: number[] = [];
  const writing = inSlices(range(1000), some => written.push(...some));
  const before = await new Promise<number>(done =>
    setImmediate(() => done(written.length)),
  );
  await writing;
  expect(before).toBeLessThan(100);
  expect(written).toEqual(range(1000));
});
