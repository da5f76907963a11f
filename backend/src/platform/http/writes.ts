import {api, enforce, minutes, type Endpoint} from '@steka/core';
import type {Request} from 'express';
import {spend, type Allowance} from '../rateLimits.ts';
import type {Store} from '../store.ts';
import {AnswerSlot} from './idempotency.ts';
import type {WriteInput, WriteRoute} from './route.ts';

const writes: Allowance = {name: 'writes', max: 1200, per: minutes(1)};

const openToSuspended: Endpoint[] = [
  api.signOut,
  api.deleteAccount,
  api.readNotices,
  api.registerPushToken,
];

/** A guest's keys are told apart by the account that they ask about, since a phone's address changes between tries. */
function ownerOf({caller, body}: WriteInput<Endpoint>): string {
  const {email, token} = (body ?? {}) as {email?: string; token?: string};
  return caller?.id ?? `guest ${email ?? token}`;
}

/** Gives the answer as JSON. */
export async function runWrite(
  store: Store,
  route: WriteRoute,
  input: WriteInput<Endpoint>,
  request: Request,
): Promise<string> {
  const {endpoint} = route;
  const {caller, params, body} = input;
  enforce(
    caller?.suspended && !openToSuspended.includes(endpoint)
      ? 'suspended'
      : null,
  );
  const key = request.get('Idempotency-Key');
  const slot = key
    ? await AnswerSlot.of(
        ownerOf(input),
        key,
        JSON.stringify([endpoint.method, endpoint.path, params, body]),
      )
    : undefined;
  // A repeat must not reach the slow step, which may refuse it: the password that it checks has changed.
  const earlier = route.kind === 'slowWrite' && (await slot?.read(store.db));
  if (earlier) {
    return earlier;
  }
  const commit = await route.prepare({...input, store});
  return store.work(async work => {
    // Counting locks the caller's row of counts, so a repeat sent at the same moment waits here for the first.
    await spend(work, writes, ownerOf(input));
    const stored = await slot?.read(work.db);
    if (stored) {
      return stored;
    }
    const answer = JSON.stringify(await commit(work));
    await slot?.keep(work, answer);
    return answer;
  });
}
