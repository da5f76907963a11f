import type * as z from 'zod';

/** Who may call: guests too, any signed-in player, or moderators only. */
export type Access = 'anyone' | 'player' | 'staff';
export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export const apiBase = '/api/v1';

export interface Endpoint {
  method: Method;
  path: string;
  access: Access;
  summary: string;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Where the body may be larger than the server's usual limit. */
  maxBodyBytes?: number;
  answer: z.ZodType;
}

type PathNames<Path extends string> =
  Path extends `${string}:${infer Name}/${infer Rest}`
    ? Name | PathNames<Rest>
    : Path extends `${string}:${infer Name}`
      ? Name
      : never;

export type ParamsOf<E extends Endpoint> = Record<PathNames<E['path']>, string>;
export type AnswerOf<E extends Endpoint> = z.output<E['answer']>;

/** The query and body as a handler gets them. */
export type QueryOf<E extends Endpoint> = E extends {query: z.ZodType}
  ? z.output<E['query']>
  : undefined;
export type BodyOf<E extends Endpoint> = E extends {body: z.ZodType}
  ? z.output<E['body']>
  : undefined;

/** What a client passes: the path's parameters, the query and the body, in one flat object. */
export type InputOf<E extends Endpoint> = ParamsOf<E> &
  (E extends {query: z.ZodType} ? z.input<E['query']> : unknown) &
  (E extends {body: z.ZodType} ? z.input<E['body']> : unknown);

export interface HttpRequest {
  method: Method;
  /** Below `apiBase`. */
  url: string;
  params?: Record<string, unknown>;
  data?: Record<string, unknown>;
}

/** Sorts a flat input into the parts of a request, under the names that axios uses. */
export function toHttpRequest(
  endpoint: Endpoint,
  input: object = {},
): HttpRequest {
  const rest: Record<string, unknown> = {...input};
  const url = endpoint.path.replace(/:(\w+)/g, (_, name: string) => {
    const value = String(rest[name]);
    delete rest[name];
    return encodeURIComponent(value);
  });
  return {
    method: endpoint.method,
    url,
    [endpoint.body ? 'data' : 'params']: rest,
  };
}
