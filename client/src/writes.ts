// Sends a write, and finds out what became of one whose answer was lost before sending any other.
import {createSlice, nanoid, type PayloadAction} from '@reduxjs/toolkit';
import {refusalStatus, type Refusal, type Session} from '@steka/core';
import type {Answer, Call, KeyedWrite, Outcome, WriteName} from './calls.ts';
import type {Thunk, Writes} from './state.ts';
import {thisMoment} from './moments.ts';
import {refetch, takeRead} from './reads.ts';
import {endpointOf, request, writeAnswered} from './request.ts';
import {signedIn, signedOut} from './session.ts';

export const writes = createSlice({
  name: 'writes',
  initialState: (): Writes => ({lost: {}, unseen: {}, justSent: false}),
  reducers: {
    fateChanged(state, {payload}: PayloadAction<Writes['lost']>) {
      Object.assign(state.lost, payload);
    },
    tried(state, {payload}: PayloadAction<KeyedWrite>) {
      state.unseen[payload.name] = {call: payload, left: false};
    },
    formLeft({unseen}, {payload}: PayloadAction<WriteName>) {
      unseen[payload] &&= {...unseen[payload], left: true};
    },
    seen(state, {payload}: PayloadAction<WriteName>) {
      delete state.unseen[payload];
    },
    tapped(state, {payload}: PayloadAction<boolean>) {
      state.justSent = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(signedOut, (state, {payload}) =>
      // After an expired session, the same player may sign in again and go on with their form.
      payload.expired ? state : {...state, lost: {}, unseen: {}},
    ),
  selectors: {
    /** A write that was done, and that no form is there to tell of. */
    lateArrival: ({lost, unseen}): KeyedWrite | undefined =>
      Object.values(unseen).find(
        ({call, left}) => left && lost[call.idempotencyKey],
      )?.call,
  },
});

export const isLost = (refusal: Refusal | undefined): boolean =>
  refusal !== undefined && refusalStatus(refusal.code) >= 500;

/** Time, a signal or signing in again will cure it. */
export const willPass = (refusal: Refusal | undefined): boolean =>
  isLost(refusal) || ['tooFast', 'signInNeeded'].includes(refusal?.code ?? '');

/** Unique, but no secret: it needs no Web Crypto, which Hermes and plain-http pages lack. */
export const newKey = (): string => nanoid();

/** Asks the server about each lost write. One that has not arrived is called off, so that it cannot arrive later. */
export const findOut =
  (exceptKey?: string): Thunk<Promise<Refusal | undefined>> =>
  async (dispatch, getState) => {
    const {session, writes: known} = getState();
    const keys = Object.keys(session.token ? known.lost : {}).filter(
      key => known.lost[key] === null && key !== exceptKey,
    );
    for (const key of keys) {
      const {data, error} = await dispatch(
        request({name: 'closeWrite', input: {key}}),
      );
      if (error) {
        return error;
      }
      const {done} = data as Answer<'closeWrite'>;
      dispatch(writes.actions.fateChanged({[key]: done}));
      if (done) {
        dispatch(refetch('all'));
      }
    }
    return undefined;
  };

/** Repeating a write that was done gives its answer. The key is closed first, in case the server has forgotten it. */
export const recallAnswer =
  (call: KeyedWrite): Thunk<Promise<Outcome>> =>
  async dispatch => {
    const input = {key: call.idempotencyKey};
    const closed = await dispatch(request({name: 'closeWrite', input}));
    return closed.error ? closed : dispatch(request(call));
  };

const takeAnswer =
  (call: Call, answer: unknown, askedAt: number): Thunk<void> =>
  (dispatch, _, host) => {
    const schema = endpointOf(host, call.name).answer;
    if (schema === host.endpoints.signIn?.answer) {
      dispatch(signedIn(answer as Session));
    } else if (schema === host.endpoints.me?.answer) {
      dispatch(takeRead({call: {name: 'me', input: {}}, answer, askedAt}));
    } else if (call.name === 'signOut' || call.name === 'deleteAccount') {
      dispatch(signedOut({expired: false}));
    }
    dispatch(writeAnswered({call, answer, askedAt}));
  };

/** For a write that may be repeated freely, or whose sender keeps its key and repeats it under that. */
export const sendWrite =
  (call: Call<WriteName>): Thunk<Promise<Outcome>> =>
  async (dispatch, getState) => {
    const {token} = getState().session;
    const failure = await dispatch(findOut(call.idempotencyKey));
    if (failure) {
      return {error: failure};
    }
    const askedAt = thisMoment();
    const outcome = await dispatch(request(call));
    const {data, error} = outcome;
    // An answer that outlives its session belongs to nobody on this device.
    if (!error && getState().session.token === token) {
      dispatch(takeAnswer(call, data, askedAt));
    } else if (error && !error.field) {
      // A lost race or a vanished row shows that the screen is stale.
      const stale = [404, 409].includes(refusalStatus(error.code));
      dispatch(refetch(stale ? 'all' : []));
    }
    return outcome;
  };
