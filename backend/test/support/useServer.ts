import {afterAll, beforeAll} from 'vitest';
import {TestServer, type ServerOptions} from './server.ts';

/** One server for the whole test file. */
export function useServer(options?: ServerOptions) {
  const server = new TestServer(options);
  beforeAll(async () => void (await server.start()));
  afterAll(() => server.close());
  return server;
}
