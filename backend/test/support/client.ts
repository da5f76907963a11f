import {deepStrictEqual} from 'node:assert';
import {randomUUID} from 'node:crypto';
import {
  api,
  apiBase,
  errorBody,
  toHttpRequest,
  type AnswerOf,
  type Api,
  type Endpoint,
  type ErrorBody,
  type InputOf,
  type Me,
} from '@steka/core';
import {openSocket} from './socket.ts';

type Name = keyof Api;
type Headers = Record<string, string>;
type Arguments<N extends Name> =
  object extends InputOf<Api[N]>
    ? [input?: InputOf<Api[N]>, headers?: Headers]
    : [input: InputOf<Api[N]>, headers?: Headers];

export const testPassword = 'a made-up password';

/** Calls the API as a guest or as one player, and checks every answer against the contract. */
export class Client {
  readonly url: string;
  readonly token?: string;

  constructor(url: string, token?: string) {
    this.url = url;
    this.token = token;
  }

  /** Any request below `/api/v1`. A string body goes as it is. */
  async send(
    method: string,
    path: string,
    body?: unknown,
    headers: Headers = {},
  ) {
    const response = await fetch(this.url + apiBase + path, {
      method,
      body: typeof body === 'string' ? body : JSON.stringify(body),
      headers: {
        'Content-Type': 'application/json',
        ...(this.token && {Authorization: `Bearer ${this.token}`}),
        ...headers,
      },
    });
    return {
      status: response.status,
      headers: response.headers,
      body: (await response.json()) as unknown,
    };
  }

  /** Gives the status and the body, whatever they are. The input may be anything. */
  async attempt<N extends Name>(
    name: N,
    input: object = {},
    headers?: Headers,
  ) {
    const endpoint: Endpoint = api[name];
    const {method, url, params = {}, data} = toHttpRequest(endpoint, input);
    const query = new URLSearchParams(
      Object.entries(params)
        .filter(([, value]) => value !== undefined && value !== null)
        .map(([key, value]) => [key, String(value)] as [string, string]),
    );
    const answer = await this.send(
      method,
      query.size ? `${url}?${query}` : url,
      data,
      headers,
    );
    const schema = answer.status === 200 ? endpoint.answer : errorBody;
    deepStrictEqual(
      answer.body,
      schema.parse(answer.body),
      `${name} gave fields that its contract lacks`,
    );
    return {...answer, body: answer.body as AnswerOf<Api[N]> & ErrorBody};
  }

  /** Gives the answer, and throws on a refusal. */
  async call<N extends Name>(name: N, ...[input, headers]: Arguments<N>) {
    const {status, body} = await this.attempt(name, input as object, headers);
    if (status !== 200) {
      throw new Error(`${name} gave ${status} ${JSON.stringify(body)}`);
    }
    return body as AnswerOf<Api[N]>;
  }

  /** Gives the refusal with its status, and throws if there is none. */
  async refusal(name: Name, input?: object, headers?: Headers) {
    const {status, body} = await this.attempt(name, input, headers);
    if (status === 200) {
      throw new Error(`${name} was not refused`);
    }
    return {status, ...(body as ErrorBody)};
  }

  /** A socket that has said hello and is ready. */
  async socket() {
    const socket = await openSocket(this.url);
    socket.send({type: 'hello', token: this.token});
    await socket.next('ready');
    return socket;
  }
}

export class Player extends Client {
  readonly id: string;
  readonly email: string;
  readonly displayName: string;
  readonly password: string;
  readonly me: Me;
  declare readonly token: string;

  constructor(url: string, token: string, me: Me, password = testPassword) {
    super(url, token);
    this.id = me.id;
    this.email = me.email;
    this.displayName = me.displayName;
    this.password = password;
    this.me = me;
  }

  /** The same session, through another process. */
  at(url: string) {
    return new Player(url, this.token, this.me, this.password);
  }

  /** Another session, as on a second phone. */
  async signInAgain(password = this.password) {
    const {token, player} = await new Client(this.url).call('signIn', {
      email: this.email,
      password,
    });
    return new Player(this.url, token, player, password);
  }
}

export type Profile = Partial<InputOf<Api['signUp']>>;

export const newProfile = (profile: Profile = {}) => ({
  email: `${randomUUID()}@example.com`,
  password: testPassword,
  displayName: 'Test Player',
  cityId: 'athens',
  category: 'C' as const,
  ...profile,
});

export async function signUp(url: string, profile?: Profile) {
  const input = newProfile(profile);
  const {token, player} = await new Client(url).call('signUp', input);
  return new Player(url, token, player, input.password);
}
