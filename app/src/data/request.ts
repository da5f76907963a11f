import type {BaseQueryFn} from '@reduxjs/toolkit/query';
import {
  apiBase,
  appApi,
  errorBody,
  toHttpRequest,
  type Refusal,
} from '@steka/core';
import axios, {AxiosError, type AxiosResponse} from 'axios';
import {buildInfo} from 'services/buildInfo';
import type {Call} from './endpoints';
import {localeOf} from './settings';
import {connection, signedOut} from './state';
import type {AppState} from './store';

const timeout = 15_000;
/** What a proxy answers while the server behind it is down. */
const gatewayStatuses = [502, 503, 504];

function refusalOf(response: AxiosResponse): Refusal {
  const body = errorBody.safeParse(response.data);
  if (body.success) {
    const {code, field, params} = body.data;
    return {code, field, params};
  }
  const down = gatewayStatuses.includes(response.status);
  return {code: down ? 'unreachable' : 'serverError'};
}

async function send(
  call: Call,
  state: AppState,
): Promise<{data: unknown} | {error: Refusal}> {
  const {name, input, idempotencyKey} = call;
  const {token} = state;
  try {
    const response = await axios.request({
      ...toHttpRequest(appApi[name], input),
      baseURL: buildInfo.serverUrl + apiBase,
      timeout,
      transitional: {clarifyTimeoutError: true},
      headers: {
        'Accept-Language': localeOf(state),
        Authorization: token && `Bearer ${token}`,
        'Idempotency-Key': idempotencyKey,
      },
    });
    return {data: response.data || {}};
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
export const request: BaseQueryFn<
  Call,
  unknown,
  Refusal,
  object,
  {sameCaller: boolean}
> = async (call, context, options) => {
  const before = context.getState() as AppState;
  const outcome = await send(call, before);
  const sameCaller = (context.getState() as AppState).token === before.token;
  if (!sameCaller && context.type === 'query') {
    // One player's answer must not land in another's cache.
    return request(call, context, options);
  }
  const code = 'error' in outcome ? outcome.error.code : null;
  if (code !== 'timedOut') {
    context.dispatch(
      connection.actions.changed({serverReachable: code !== 'unreachable'}),
    );
  }
  if (code === 'signInNeeded' && sameCaller && before.token) {
    context.dispatch(signedOut({expired: true}));
  }
  return {...outcome, meta: {sameCaller}};
};
