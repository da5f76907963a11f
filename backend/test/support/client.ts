import {deepStrictEqual} from 'node:assert';
import {randomUUID} from 'node:crypto';
import {
  api,
  errorBody,
  type Api,
  type Endpoint,
  type ErrorBody,
  type InputOf,
  type Me,
} from '@steka/core';
import {ApiClient, type ExtraHeaders} from '../../../scripts/client.ts';
import {openSocket} from './socket.ts';

export const testPassword = 'a made-up password';

/** The plain client, which here also checks every answer against the contract. */
export class Client extends ApiClient {
  override async attempt<Name extends keyof Api>(
    name: Name,
    input?: object,
    headers?: ExtraHeaders,
  ) {
    const reply = await super.attempt(name, input, headers);
    const endpoint: Endpoint = api[name];
    const schema = reply.status === 200 ? endpoint.answer : errorBody;
    deepStrictEqual(
      reply.body,
      schema.parse(reply.body),
      `${name} gave fields that its contract lacks`,
    );
    return reply;
  }

  /** Gives the refusal with its status, and throws if there is none. */
  async refusal(name: keyof Api, input?: object, headers?: ExtraHeaders) {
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
