import {randomUUID} from 'node:crypto';
import {
  api,
  apiBase,
  toHttpRequest,
  type AnswerOf,
  type Api,
  type ErrorBody,
  type InputOf,
} from '@steka/core';

export type ExtraHeaders = Record<string, string>;
type Arguments<Name extends keyof Api> =
  object extends InputOf<Api[Name]>
    ? [input?: InputOf<Api[Name]>, headers?: ExtraHeaders]
    : [input: InputOf<Api[Name]>, headers?: ExtraHeaders];

export interface Reply<Body = unknown> {
  status: number;
  headers: Headers;
  body: Body;
}

/** Calls the API as a guest or as one player. The scripts, the benchmarks and the tests all use it. */
export class ApiClient {
  readonly url: string;
  readonly token?: string;

  constructor(url: string, token?: string) {
    this.url = url;
    this.token = token;
  }

  protected async transmit(
    address: string,
    request: {method: string; headers: ExtraHeaders; body?: string},
  ): Promise<Reply> {
    const response = await fetch(address, request);
    const {status, headers} = response;
    return {status, headers, body: await response.json()};
  }

  /** Any request below `/api/v1`. A string body goes as it is. */
  send(
    method: string,
    path: string,
    body?: unknown,
    headers?: ExtraHeaders,
  ): Promise<Reply> {
    return this.transmit(this.url + apiBase + path, {
      method,
      body: typeof body === 'string' ? body : JSON.stringify(body),
      headers: {
        'Content-Type': 'application/json',
        ...(this.token && {Authorization: `Bearer ${this.token}`}),
        ...headers,
      },
    });
  }

  /** Gives the status and the body, whatever they are. The input may be anything. */
  async attempt<Name extends keyof Api>(
    name: Name,
    input: object = {},
    headers?: ExtraHeaders,
  ): Promise<Reply<AnswerOf<Api[Name]> & ErrorBody>> {
    const {method, url, params = {}, data} = toHttpRequest(api[name], input);
    const query = new URLSearchParams(
      Object.entries(params)
        .filter(([, value]) => value !== undefined && value !== null)
        .map(([key, value]) => [key, String(value)] as [string, string]),
    );
    const path = query.size ? `${url}?${query}` : url;
    const reply = await this.send(method, path, data, headers);
    return reply as Reply<AnswerOf<Api[Name]> & ErrorBody>;
  }

  /** Gives the answer, and throws on a refusal. A write carries a key, as the app's do. */
  async call<Name extends keyof Api>(
    name: Name,
    ...[input, headers]: Arguments<Name>
  ): Promise<AnswerOf<Api[Name]>> {
    const {status, body} = await this.attempt(name, input as object, {
      ...(api[name].method !== 'GET' && {'Idempotency-Key': randomUUID()}),
      ...headers,
    });
    if (status !== 200) {
      throw new Error(`${name} gave ${status} ${JSON.stringify(body)}`);
    }
    return body;
  }
}
