import {createAction} from '@reduxjs/toolkit';
import {
  apiBase,
  errorBody,
  toHttpRequest,
  type Endpoint,
  type Locale,
  type Refusal,
} from '@steka/core';
import axios, {AxiosError, type AxiosResponse} from 'axios';
import type {Call, EndpointName, Outcome} from './calls.ts';
import type {Server, Thunk} from './state.ts';
import type {Moment} from './moments.ts';
import {connection, signedOut} from './session.ts';
import {understand} from './understand.ts';

export interface Answered {
  call: Call;
  answer: unknown;
  /** When the request left. The answer holds all that happened before then. */
  askedAt: Moment;
  /** Where the answer is several pages of a list. */
  pages?: number;
}

export const readAnswered = createAction<Answered>('readAnswered');
export const writeAnswered = createAction<Answered>('writeAnswered');

/** What a proxy answers while the server behind it is down. */
const gatewayStatuses = [502, 503, 504];

export const endpointOf = (host: Server, name: EndpointName): Endpoint =>
  host.endpoints[name] as Endpoint;

function refusalOf({status, data}: AxiosResponse): Refusal {
  const body = errorBody.safeParse(data);
  if (body.success) {
    const {code, field, params} = body.data;
    return {code, field, params};
  }
  if (status < 500 && typeof data?.message === 'string') {
    return {code: 'newerRefusal', params: {message: data.message}};
  }
  return {
    code: gatewayStatuses.includes(status) ? 'unreachable' : 'serverError',
  };
}

/** Makes one call and tells no store of it. */
export async function send(
  {name, input, idempotencyKey}: Call,
  {token, locale}: {token: string | null; locale: Locale},
  host: Server,
): Promise<Outcome> {
  const endpoint = endpointOf(host, name);
  try {
    const response = await axios.request({
      ...toHttpRequest(endpoint, input),
      baseURL: host.serverUrl + apiBase,
      timeout: host.timeout,
      transitional: {clarifyTimeoutError: true},
      headers: {
        'Accept-Language': locale,
        Authorization: token && `Bearer ${token}`,
        'Idempotency-Key': idempotencyKey,
      },
    });
    // A hall's wifi answers every address with its own sign-in page.
    if (typeof response.data !== 'object') {
      return {error: {code: 'unreachable'}};
    }
    const data = understand(endpoint.answer, response.data);
    return data ? {data} : {error: {code: 'updateNeeded'}};
  } catch (error) {
    const {response, code} = error as AxiosError;
    if (response) {
      return {error: refusalOf(response)};
    }
    const late = code === AxiosError.ETIMEDOUT;
    return {error: {code: late ? 'timedOut' : 'unreachable'}};
  }
}

/** Makes one call, and notes what its outcome says about the connection and the session. */
export const request =
  (call: Call): Thunk<Promise<Outcome>> =>
  async (dispatch, getState, host) => {
    const before = getState();
    const outcome = await send(
      call,
      {...before.session, locale: host.localeOf(before)},
      host,
    );
    const code = outcome.error?.code;
    if (code !== 'timedOut') {
      dispatch(
        connection.actions.changed({serverReachable: code !== 'unreachable'}),
      );
    }
    const {token} = getState().session;
    if (code === 'signInNeeded' && token && token === before.session.token) {
      dispatch(signedOut({expired: true}));
    }
    return outcome;
  };
