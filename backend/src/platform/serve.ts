import {once} from 'node:events';
import {createServer, type Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import {socketPath} from '@steka/core';
import PQueue from 'p-queue';
import {rootCause} from './database/errors.ts';
import {startDueWork} from './dueWork.ts';
import {createApp} from './http/app.ts';
import {sweepAnswers} from './http/idempotency.ts';
import {messageClassesFor} from './http/messageClasses.ts';
import {reportUnlessAway} from './log.ts';
import {OperatorError} from './operatorError.ts';
import {Outbox} from './outbox/outbox.ts';
import {sweepRateCounts} from './rateLimits.ts';
import {Callers} from './sessions.ts';
import {localUrlOf, type Settings} from './settings.ts';
import {SocketServer} from './sockets/server.ts';
import type {Store} from './store.ts';
import type {Feature} from './feature.ts';

/** How long requests in flight get to finish when the server stops. */
const stopWithin = 10_000;

export interface RunningServer {
  url: string;
  store: Store;
  /** Ends once all that is due has run, has been mailed, and has been told to this process's sockets. */
  runDueWork(): Promise<void>;
  close(): Promise<void>;
}

async function listen(server: Server, settings: Settings): Promise<void> {
  const {HOST, PORT} = settings;
  try {
    await once(server.listen(PORT, HOST), 'listening');
  } catch (error) {
    const {code} = rootCause(error);
    throw new OperatorError(
      code === 'EADDRINUSE'
        ? `PORT ${PORT} is in use. Stop what listens there, or choose another PORT.`
        : `Cannot listen on HOST ${HOST} and PORT ${PORT} (${code}).`,
    );
  }
  // Port 0 has now become a real one, which links need.
  settings.PORT = (server.address() as AddressInfo).port;
}

async function finishRequests(server: Server): Promise<void> {
  // A kept-alive connection would otherwise stay open after its last answer.
  const closeIdle = setInterval(() => server.closeIdleConnections(), 20);
  const giveUp = setTimeout(() => server.closeAllConnections(), stopWithin);
  server.prependListener('request', (_, response) =>
    response.setHeader('Connection', 'close'),
  );
  await new Promise(done => server.close(done));
  clearInterval(closeIdle);
  clearTimeout(giveUp);
}

/** Serves the features' routes, sockets and timers, and closes the store when it stops. */
export async function serve(
  store: Store,
  features: Feature[],
): Promise<RunningServer> {
  // Work that no request waits for. A stopping server lets it finish.
  const background = new PQueue();
  const callers = new Callers(store);
  const sockets = new SocketServer(store, callers, background);

  const hearers = features.flatMap(({onSignal}) => onSignal ?? []);
  store.on('signal', signal => {
    for (const hear of hearers) {
      background
        .add(async () => hear(signal, sockets, store.db, store.clock()))
        .catch(error => reportUnlessAway(error, `signal ${signal.kind}`));
    }
  });

  const routes = features.flatMap(feature => feature.routes);
  const app = createApp(
    store,
    callers,
    routes,
    features.flatMap(({pages = []}) => pages),
  );
  const server = createServer(
    {
      ...messageClassesFor(app),
      // Longer than a proxy keeps its idle connections, so that it never reuses one that is closing.
      keepAliveTimeout: 65_000,
      requestTimeout: 60_000,
      // Some HTTP clients offer an upgrade to HTTP/2 with every request.
      shouldUpgradeCallback: request => request.url === socketPath,
    },
    app,
  );
  server.on('upgrade', (request, stream, head) =>
    sockets.upgrade(request, stream, head),
  );
  try {
    await store.listen();
    await listen(server, store.settings);
  } catch (error) {
    await store.close();
    throw error;
  }

  const dueWork = startDueWork(store, [
    ...features,
    {
      routes: [],
      async upkeep(tx) {
        await sweepAnswers(tx);
        await sockets.places.sweep(tx.db);
        await sweepRateCounts(tx);
      },
    },
  ]);
  const outbox = new Outbox(
    store,
    Object.assign({}, ...features.map(({couriers}) => couriers)),
  );
  return {
    url: localUrlOf(store.settings),
    store,
    async runDueWork() {
      await dueWork.run();
      await outbox.drain();
      await background.onIdle();
    },
    async close() {
      await Promise.all([
        finishRequests(server),
        sockets.close(),
        dueWork.stop(),
        outbox.stop(),
      ]);
      await background.onIdle();
      await store.close();
    },
  };
}
