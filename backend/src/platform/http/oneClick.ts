import {api, mailLinkTo} from '@steka/core';
import {Router} from 'express';
import type {Store} from '../store.ts';
import {addressOf} from './address.ts';
import {sendJson} from './answers.ts';
import {paramsOf} from './input.ts';
import type {Route, WriteRoute} from './route.ts';
import {runWrite} from './writes.ts';

/** A mail program posts a form to the very link that a person would open (RFC 8058). The form says nothing more. */
export function oneClickUnsubscribe(store: Store, routes: Route[]): Router {
  const route = routes.find(({endpoint}) => endpoint === api.unsubscribe);
  return Router().post(
    mailLinkTo('', 'unsubscribe', ':token'),
    async (request, response) => {
      const input = {
        caller: null,
        params: {},
        body: {token: paramsOf(request).token, all: false} as never,
        address: addressOf(request, store.settings.TRUST_PROXY),
      };
      const answer = await runWrite(
        store,
        route as WriteRoute,
        input,
        undefined,
      );
      sendJson(response, 200, answer);
    },
  );
}
