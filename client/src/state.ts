import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {CombinedState, EndpointDefinitions} from '@reduxjs/toolkit/query';
import type {Api, Locale} from '@steka/core';
import type {Call, KeyedWrite, WriteName} from './calls.ts';
import type {Copy} from './copies.ts';
import type {Place} from './lists.ts';
import type {Moment} from './moments.ts';
import type {Connection, Session} from './session.ts';

export interface ClientState {
  session: Session;
  connection: Connection;
  cache: Cache;
  writes: Writes;
  reads: Pick<CombinedState<EndpointDefinitions, never, 'reads'>, 'queries'>;
}

export interface KeptAnswer {
  call: Call;
  answer: unknown;
  askedAt: Moment;
  /** How many pages of a list it holds. */
  pages: number;
  matchIds: string[];
  /** Where a list of matches stops, if the server has more. */
  end: Place | null;
}

export interface Cache {
  matches: Record<string, Copy>;
  /** The latest comes last. */
  answers: Record<string, KeptAnswer>;
}

export interface Writes {
  /** By key, the writes whose answer was lost: whether each was done, or null until the server has said. */
  lost: Record<string, boolean | null>;
  /** The last try at a post, a log or a slot, until the player has seen what it made. `left` once its form is gone. */
  unseen: Partial<Record<WriteName, {call: KeyedWrite; left: boolean}>>;
  /** True just after a write was sent, while the second half of a double tap may still land. */
  justSent: boolean;
}

export interface Server {
  serverUrl: string;
  /** The part of the API that it calls, so that the rest stays out of its bundle. */
  endpoints: Partial<Api>;
  timeout: number;
}

/** What the app or the console gives its client, as the extra argument of thunks. */
export interface Host extends Server {
  localeOf(state: ClientState): Locale;
}

export type Thunk<Result> = ThunkAction<
  Result,
  ClientState,
  Host,
  UnknownAction
>;
export type Dispatch = ThunkDispatch<ClientState, Host, UnknownAction>;
