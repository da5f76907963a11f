import {
  startTestServer,
  type TestServer,
} from '../../backend/test/support/index.ts';

/** Replaces the worker's server, for a test that must neither see nor spoil what other tests have stored. */

export async function ownServer(
  // eslint-disable-next-line no-empty-pattern
  {},
  use: (server: TestServer) => Promise<void>,
) {
  const server = await startTestServer({now: '2027-03-01T08:00:00Z'});
  await use(server);
  await server.close();
}
