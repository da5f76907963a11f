import {api, apiBase, enforce, Refused, type Endpoint} from '@steka/core';
import express, {
  type Express,
  type Request,
  type RequestHandler,
} from 'express';
import {log} from '../log.ts';
import type {Caller, Callers} from '../sessions.ts';
import {publicUrlOf} from '../settings.ts';
import type {Store} from '../store.ts';
import {Turns} from '../turns.ts';
import {addressOf} from './address.ts';
import {answerError, sendJson} from './answers.ts';
import {bodyOf, paramsOf, queryOf} from './input.ts';
import {oneClickUnsubscribe} from './oneClick.ts';
import {describeApi} from './openApi.ts';
import {pages} from './pages.ts';
import {ReadLimit} from './readLimit.ts';
import {Encoded, type Route} from './route.ts';
import {runWrite} from './writes.ts';
import type {WrittenPage} from './writtenPages.ts';

/** A dead token is refused even where guests may read, so that the app learns it is signed out. */
async function admit(
  callers: Callers,
  {access, method}: Endpoint,
  {headers: {authorization}}: Request,
): Promise<Caller | null> {
  if (access === 'anyone' && (!authorization || method !== 'GET')) {
    return null;
  }
  const token = /^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1];
  const caller = token && (await callers.find(token));
  if (!caller) {
    throw new Refused('signInNeeded');
  }
  if (access === 'staff') {
    enforce(caller.role === 'moderator' ? null : 'forbidden');
    enforce(caller.suspended ? 'suspended' : null);
  }
  return caller;
}

function handlerOf(
  route: Route,
  store: Store,
  callers: Callers,
  readLimit: ReadLimit,
  slowWrites: Turns,
): RequestHandler {
  const {endpoint} = route;
  return async (request, response) => {
    const caller = await admit(callers, endpoint, request);
    const params = paramsOf(request);
    const address = (): string =>
      addressOf(request, store.settings.TRUST_PROXY);
    if (route.kind === 'read') {
      const now = store.clock();
      const kind = caller ? 'player' : 'guest';
      if (endpoint === api.health) {
        store.engine.requireRoom?.();
      }
      const key = caller?.id ?? address();
      const answer = await readLimit.spend(endpoint, kind, key, now, () =>
        route.answer({
          db: store.db,
          now,
          caller,
          params,
          query: queryOf(request, endpoint) as never,
          publicUrl: publicUrlOf(store.settings),
          canMail: store.canMail,
        }),
      );
      sendJson(
        response,
        200,
        answer instanceof Encoded ? answer.json : JSON.stringify(answer),
      );
    } else {
      const body = (await bodyOf(request, response, endpoint)) as never;
      const input = {caller, params, body, address: address()};
      const key = request.get('Idempotency-Key');
      const run = () => runWrite(store, route, input, key);
      const slow = route.kind === 'slowWrite';
      sendJson(
        response,
        200,
        await (slow ? slowWrites.take(input.address, run) : run()),
      );
    }
  };
}

const logRequest: RequestHandler = (request, response, next) => {
  const start = performance.now();
  response.on('finish', () =>
    log.debug({
      method: request.method,
      route: request.route?.path,
      status: response.statusCode,
      ms: Math.round(performance.now() - start),
    }),
  );
  next();
};

const notFound: RequestHandler = () => {
  throw new Refused('notFound');
};

const paramCount = ({endpoint}: Route): number =>
  endpoint.path.split(':').length;

export function createApp(
  store: Store,
  callers: Callers,
  routes: Route[],
  written: WrittenPage[],
): Express {
  const app = express().disable('x-powered-by').disable('etag');
  if (log.isLevelEnabled('debug')) {
    app.use(logRequest);
  }
  const readLimit = new ReadLimit();
  // By address, so that a burst from one fills neither the line for hashing nor the one for the database.
  const slowWrites = new Turns(2);
  // Fixed paths come first, so that `/halls/:id` never takes `/halls/export`.
  for (const route of routes.toSorted(
    (a, b) => paramCount(a) - paramCount(b),
  )) {
    const {method, path} = route.endpoint;
    app[method.toLowerCase() as Lowercase<typeof method>](
      apiBase + path,
      handlerOf(route, store, callers, readLimit, slowWrites),
    );
  }
  let openApi: string | undefined;
  app.get(`${apiBase}/openapi.json`, (_, response) => {
    openApi ??= JSON.stringify(describeApi());
    sendJson(response, 200, openApi);
  });
  app.use('/api', notFound);
  app.use(oneClickUnsubscribe(store, routes));
  app.use(pages(store, written));
  app.use(notFound);
  app.use(answerError);
  return app;
}
