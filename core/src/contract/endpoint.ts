import type * as z from 'zod';
import {nothing} from './fields.ts';

/** Who may call: guests too, any signed-in player, or moderators only. */
export type Access = 'anyone' | 'player' | 'staff';
export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export const apiBase = '/api/v1';

interface Terms {
  summary: string;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Where the body may be larger than the server's usual limit. */
  maxBodyBytes?: number;
  /** Left out, it is an empty object. */
  answer?: z.ZodType;
}

export interface Endpoint extends Terms {
  method: Method;
  path: string;
  access: Access;
  answer: z.ZodType;
}

function endpointsFor<Who extends Access>(access: Who) {
  const by =
    <Verb extends Method>(method: Verb) =>
    <Path extends string, Given extends Terms>(path: Path, terms: Given) =>
      ({method, path, access, answer: nothing, ...terms}) as Given & {
        method: Verb;
        path: Path;
        access: Who;
      } & (Given extends {answer: z.ZodType}
          ? unknown
          : {answer: typeof nothing});
  return {
    get: by('GET'),
    post: by('POST'),
    put: by('PUT'),
    patch: by('PATCH'),
    delete: by('DELETE'),
  };
}

/** An entry of the table starts with who may call it. */
export const anyone = endpointsFor('anyone');
export const player = endpointsFor('player');
export const staff = endpointsFor('staff');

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
