import {randomUUID} from 'node:crypto';
import {
  api,
  apiBase,
  toHttpRequest,
  type AnswerOf,
  type Api,
  type InputOf,
} from '@steka/core';

/** One method for each endpoint of the contract. A refusal is thrown. */
export type Client = {
  [Name in keyof Api]: (
    input?: InputOf<Api[Name]>,
  ) => Promise<AnswerOf<Api[Name]>>;
};

export function clientOf(origin: string, token?: string): Client {
  const methods = Object.entries(api).map(([name, endpoint]) => [
    name,
    async (input?: object) => {
      const {method, url, params, data} = toHttpRequest(endpoint, input);
      const query = new URLSearchParams(params as Record<string, string>);
      const response = await fetch(`${origin}${apiBase}${url}?${query}`, {
        method,
        headers: {
          'Content-Type': 'application/json',
          'Idempotency-Key': randomUUID(),
          ...(token && {Authorization: `Bearer ${token}`}),
        },
        body: data && JSON.stringify(data),
      });
      if (!response.ok) {
        throw new Error(`${name} was refused: ${await response.text()}`);
      }
      return response.json();
    },
  ]);
  return Object.fromEntries(methods);
}
