import type {AnswerOf, Api, InputOf, Page, Refusal} from '@steka/core';

export type EndpointName = keyof Api;
export type ReadName = {
  [Name in EndpointName]: Api[Name] extends {method: 'GET'} ? Name : never;
}[EndpointName];
export type WriteName = Exclude<EndpointName, ReadName>;
export type PagedName = {
  [Name in ReadName]: Answer<Name> extends Page<unknown> ? Name : never;
}[ReadName];

export type Input<Name extends EndpointName> = InputOf<Api[Name]>;
export type Answer<Name extends EndpointName> = AnswerOf<Api[Name]>;
export type Item<Name extends ReadName> =
  Answer<Name> extends {items: (infer Entry)[]} ? Entry : never;

/** One call of the API: which endpoint, and its flat input. */
export interface Call<Name extends EndpointName = EndpointName> {
  name: Name;
  input: Record<string, unknown>;
  idempotencyKey?: string;
}

export type KeyedWrite = Required<Call<WriteName>>;

export type Outcome<Data = unknown> =
  {data: Data; error?: undefined} | {data?: undefined; error: Refusal};

export function keyOf({name, input}: Call): string {
  return name + JSON.stringify(input, Object.keys(input).sort());
}
