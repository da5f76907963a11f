import type {
  AnswerOf,
  BodyOf,
  Endpoint,
  Instant,
  ParamsOf,
  QueryOf,
} from '@steka/core';
import type {Db} from '../database/engine.ts';
import type {Caller} from '../sessions.ts';
import type {Store, Transaction} from '../store.ts';

type CallerOf<E extends Endpoint> = 'anyone' extends E['access']
  ? Caller | null
  : Caller;

interface ReadInput<E extends Endpoint> {
  db: Db;
  now: Instant;
  caller: CallerOf<E>;
  params: ParamsOf<E>;
  query: QueryOf<E>;
  /** What links start with. */
  publicUrl: string;
  canMail: boolean;
}

export interface WriteInput<E extends Endpoint> {
  caller: CallerOf<E>;
  params: ParamsOf<E>;
  body: BodyOf<E>;
  /** The caller's network address, as a key for rate limits. */
  address: string;
}

/** Where the contract's answer is empty, a handler gives none. */
type WriteAnswer<E extends Endpoint> =
  AnswerOf<E> extends Record<string, never> ? void : AnswerOf<E>;

type Commit<E extends Endpoint> = (tx: Transaction) => Promise<WriteAnswer<E>>;

/** An answer that is JSON already, where encoding it for each request would be most of the work. */
export class Encoded<Answer> {
  declare readonly answer?: Answer;
  readonly json: Buffer;

  constructor(json: Buffer) {
    this.json = json;
  }
}

type ReadAnswer<E extends Endpoint> = AnswerOf<E> | Encoded<AnswerOf<E>>;

export interface ReadRoute<E extends Endpoint = Endpoint> {
  kind: 'read';
  endpoint: E;
  answer(input: ReadInput<E>): Promise<ReadAnswer<E>>;
}

export interface WriteRoute<E extends Endpoint = Endpoint> {
  kind: 'write' | 'slowWrite';
  endpoint: E;
  prepare(input: WriteInput<E> & {store: Store}): Promise<Commit<E>>;
}

export type Route = ReadRoute | WriteRoute;

export function read<E extends Endpoint>(
  endpoint: E,
  answer: (input: ReadInput<E>) => Promise<NoInfer<ReadAnswer<E>>>,
): Route {
  return {kind: 'read', endpoint, answer} as unknown as Route;
}

/** One transaction, which may be run more than once before it commits. */
export function write<E extends Endpoint>(
  endpoint: E,
  answer: (
    input: WriteInput<E> & {tx: Transaction},
  ) => Promise<NoInfer<WriteAnswer<E>>>,
): Route {
  const route: WriteRoute<E> = {
    kind: 'write',
    endpoint,
    prepare: async input => tx => answer({...input, tx}),
  };
  return route as Route;
}

/** A write with a slow step, such as hashing a password. That step comes first, and gives the transaction to run. */
export function slowWrite<E extends Endpoint>(
  endpoint: E,
  prepare: (
    input: WriteInput<E> & {store: Store},
  ) => Promise<NoInfer<Commit<E>>>,
): Route {
  return {kind: 'slowWrite', endpoint, prepare} as Route;
}
