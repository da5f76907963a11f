import {promisify} from 'node:util';
import {check, Refused, type Endpoint} from '@steka/core';
import {memoize} from 'es-toolkit';
import express, {type Request, type Response} from 'express';
import * as z from 'zod';

const maxDepth = 10;
const usualMaxBodyBytes = 64 * 1024;

function valid(schema: z.ZodType, input: unknown): unknown {
  const checked = check(schema, input);
  if (checked.refusals) {
    throw new Refused(checked.refusals[0]);
  }
  return checked.value;
}

function isDeeperThan(depth: number, value: unknown): boolean {
  return (
    typeof value === 'object' &&
    value !== null &&
    (depth === 0 ||
      Object.values(value).some(inner => isDeeperThan(depth - 1, inner)))
  );
}

export const isIdParam = (name: string): boolean => /^id$|Id$/.test(name);

/** What cannot be an id or a code names nothing. */
export function paramsOf(request: Request): Record<string, string> {
  const params = request.params as Record<string, string>;
  for (const [name, text] of Object.entries(params)) {
    const isId = isIdParam(name);
    if (!(isId ? z.regexes.guid : /^[\w-]{1,64}$/).test(text)) {
      throw new Refused('notFound');
    }
    params[name] = isId ? text.toLowerCase() : text;
  }
  return params;
}

/** A filter left empty (`?cityId=`) is not set. */
export function queryOf(request: Request, {query}: Endpoint): unknown {
  return (
    query &&
    valid(
      query,
      Object.fromEntries(
        Object.entries(request.query).filter(([, text]) => text !== ''),
      ),
    )
  );
}

const parserFor = memoize((limit: number) =>
  promisify(express.json({limit, type: () => true, inflate: false})),
);

export async function bodyOf(
  request: Request,
  response: Response,
  {body, maxBodyBytes = usualMaxBodyBytes}: Endpoint,
): Promise<unknown> {
  await parserFor(maxBodyBytes)(request, response).catch(
    ({status}: {status: number}) => {
      throw new Refused(status === 413 ? 'bodyTooLarge' : 'badJson');
    },
  );
  if (isDeeperThan(maxDepth, request.body)) {
    throw new Refused({code: 'tooDeep', params: {max: maxDepth}});
  }
  return body && valid(body, request.body ?? {});
}
