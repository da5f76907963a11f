import {
  api,
  enforce,
  minutes,
  Refused,
  type Api,
  type Endpoint,
} from '@steka/core';
import {spend, type Allowance} from '../rateLimits.ts';
import {standingNow} from '../sessions.ts';
import type {Store} from '../store.ts';
import {StoredAnswer} from './idempotency.ts';
import type {WriteInput, WriteRoute} from './route.ts';

const writes: Allowance = {name: 'writes', max: 1200, per: minutes(1)};
/** Sign-ups, sign-ins and whatever else hashes a password, from one address. */
const slowWrites: Allowance = {name: 'slowWrites', max: 1200, per: minutes(1)};

/** Those that touch nobody but the player, or answer what is said of them. */
const openToSuspended: Endpoint[] = [
  api.confirmResult,
  api.disputeResult,
  api.withdrawDispute,
  api.acceptCounterScore,
  api.appealResult,
  api.contestNoShow,
  api.signOut,
  api.closeWrite,
  api.deleteAccount,
  api.readNotices,
  api.switchMail,
  api.sendVerification,
  api.registerPushToken,
];

/** No match and no notice tells the player's other devices of these. */
const ownChoices: (keyof Api)[] = [
  'starHall',
  'unstarHall',
  'checkIn',
  'undoCheckIn',
  'follow',
  'unfollow',
  'saveSearch',
  'deleteSearch',
  'createSlot',
  'editSlot',
  'pauseSlot',
  'deleteSlot',
  'switchMail',
];

/** A guest is known by the account that they ask about, since a phone's address changes between tries. */
function ownerOf({caller, body}: WriteInput<Endpoint>): string {
  const {email, token} = (body ?? {}) as {email?: string; token?: string};
  return caller?.id ?? `guest ${email ?? token}`;
}

/** Gives the answer as JSON. */
export async function runWrite(
  store: Store,
  route: WriteRoute,
  input: WriteInput<Endpoint>,
  idempotencyKey: string | undefined,
): Promise<string> {
  const {endpoint} = route;
  const {caller, params, body, address} = input;
  const owner = ownerOf(input);
  const slow = route.kind === 'slowWrite';
  if (slow) {
    await store.transaction(tx => spend(tx, slowWrites, address));
  }
  const slot = idempotencyKey
    ? await StoredAnswer.of(
        owner,
        idempotencyKey,
        JSON.stringify([endpoint.method, endpoint.path, params, body]),
      )
    : undefined;
  // A repeat must not reach the slow step, which may refuse it: the password that it checks has changed.
  const earlier = slow && (await slot?.read(store.db));
  if (earlier) {
    return earlier;
  }
  const commit = await route.prepare({...input, store});
  return store.transaction(async tx => {
    // This locks the owner's count, so their writes take turns and a repeat finds the first one's answer.
    const [, stored, standing] = await Promise.all([
      spend(tx, writes, owner),
      slot?.read(tx.db),
      caller && standingNow(tx, caller),
    ]);
    if (stored) {
      return stored;
    }
    enforce(standing === 'signedOut' ? 'signInNeeded' : null);
    if (standing === 'suspended' && !openToSuspended.includes(endpoint)) {
      throw new Refused('suspended');
    }
    const answer = JSON.stringify((await commit(tx)) ?? {});
    slot?.keep(tx, answer);
    const name = ownChoices.find(choice => api[choice] === endpoint);
    if (name && caller) {
      tx.publish({kind: 'written', playerId: caller.id, name});
    }
    return answer;
  });
}
