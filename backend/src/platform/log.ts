import {destination, pino} from 'pino';
import {isDatabaseAway, rootCause} from './database/errors.ts';
import type {Settings} from './settings.ts';

/** On standard error, which leaves standard output to the commands. */
export const log = pino(destination({dest: 2, sync: true}));

let sentry: typeof import('@sentry/node') | undefined;

export async function startReporting({
  LOG_LEVEL,
  SENTRY_DSN,
}: Settings): Promise<void> {
  log.level = LOG_LEVEL;
  if (SENTRY_DSN) {
    sentry = await import('@sentry/node');
    // The default integrations would attach requests, queries and local variables.
    sentry.init({
      dsn: SENTRY_DSN,
      defaultIntegrations: false,
      includeServerName: false,
    });
  }
}

export async function flushReports(): Promise<void> {
  await sentry?.flush(2000);
}

const withoutEmails = (text: string): string =>
  text.replace(/[^\s<>"'(/]+@[^\s<>"')]+/g, '[email]');

/** Keeps only the cause's message and stack: a wrapped query error also lists the query's parameters. */
export function reportError(error: unknown, during: string): void {
  const cause = rootCause(error);
  const reported = Object.assign(new Error(withoutEmails(cause.message)), {
    name: cause.name,
    stack: withoutEmails(cause.stack ?? ''),
  });
  log.error(
    {during, code: cause.code, stack: reported.stack},
    reported.message,
  );
  sentry?.captureException(reported, {tags: {during}});
}

/** For work that is tried again by itself, and would fill the log during an outage. */
export function reportUnlessAway(error: unknown, during: string): void {
  if (!isDatabaseAway(error)) {
    reportError(error, during);
  }
}
