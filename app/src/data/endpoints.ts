import type {AnswerOf, AppApi, InputOf} from '@steka/core';

export type EndpointName = keyof AppApi;
type NamesOf<Shape> = {
  [Name in EndpointName]: AppApi[Name] extends Shape ? Name : never;
}[EndpointName];

export type ReadName = NamesOf<{method: 'GET'}>;
export type WriteName = Exclude<EndpointName, ReadName>;
export type PagedName = {
  [Name in ReadName]: 'cursor' extends keyof Input<Name> ? Name : never;
}[ReadName];

export type Input<Name extends EndpointName> = InputOf<AppApi[Name]>;
export type Answer<Name extends EndpointName> = AnswerOf<AppApi[Name]>;
export type Item<Name extends PagedName> =
  Answer<Name> extends {items: (infer Entry)[]} ? Entry : never;

/** One call of the API: which endpoint, and its flat input. */
export interface Call<Name extends EndpointName = EndpointName> {
  name: Name;
  input: Record<string, unknown>;
  idempotencyKey?: string;
}
