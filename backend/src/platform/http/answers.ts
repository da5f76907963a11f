import type {ServerResponse} from 'node:http';
import {
  locales,
  refusalMessage,
  refusalStatus,
  Refused,
  type ErrorBody,
  type Locale,
  type Refusal,
  type RefusalCode,
} from '@steka/core';
import type {ErrorRequestHandler, Request} from 'express';
import {isDatabaseAway, isUnstorableValue} from '../database/errors.ts';
import {reportError} from '../log.ts';

/** These messages would fit any field, so the API puts the field's name in front. */
const anyFieldCodes: RefusalCode[] = [
  'required',
  'invalid',
  'tooLong',
  'tooShort',
  'tooLarge',
  'tooSmall',
  'badCharacter',
];

/** Without Express's `json`, which works these headers out afresh for every answer. */
export function sendJson(
  response: ServerResponse,
  status: number,
  json: string | Buffer,
): void {
  response.writeHead(status, {
    'Content-Type': 'application/json; charset=utf-8',
    'Content-Length': Buffer.byteLength(json),
    'Cache-Control': 'no-store',
    'X-Content-Type-Options': 'nosniff',
  });
  response.end(json);
}

function refusalFor(error: unknown, request: Request): Refusal {
  if (error instanceof Refused) {
    return error.refusal;
  }
  if (isDatabaseAway(error)) {
    return {code: 'unavailable'};
  }
  // Express could not decode the path.
  if (error instanceof URIError) {
    return {code: 'notFound'};
  }
  // The route's pattern, since a path may hold an invite code or a reset token.
  reportError(error, `${request.method} ${request.route?.path ?? 'file'}`);
  return {code: isUnstorableValue(error) ? 'invalid' : 'serverError'};
}

function toErrorBody(refusal: Refusal, locale: Locale): ErrorBody {
  const {code, field, params} = refusal;
  const label = field && anyFieldCodes.includes(code) ? `${field}: ` : '';
  return {
    code,
    message: label + refusalMessage(refusal, locale),
    field,
    params,
  };
}

export const answerError: ErrorRequestHandler = (
  error,
  request,
  response,
  _next,
) => {
  const refusal = refusalFor(error, request);
  if (response.headersSent) {
    response.destroy();
    return;
  }
  const status = refusalStatus(refusal.code);
  if (status === 401) {
    response.setHeader('WWW-Authenticate', 'Bearer');
  } else if (status === 429 || status === 503) {
    response.setHeader('Retry-After', refusal.params?.seconds ?? 1);
  }
  const locale = (request.acceptsLanguages(...locales) || 'en') as Locale;
  sendJson(response, status, JSON.stringify(toErrorBody(refusal, locale)));
};
