import {isIP, isIPv6} from 'node:net';
import {resolve} from 'node:path';
import * as z from 'zod';
import {OperatorError} from './operatorError.ts';

const wholeNumber = (max: number): z.ZodType<number, string> =>
  z.string().regex(/^\d+$/).transform(Number).pipe(z.number().max(max));

const url = (protocol: RegExp): z.ZodString =>
  z
    .string()
    .refine(text => protocol.test(text) && URL.canParse(text), {abort: true});

const listOf = (item: RegExp): z.ZodType<string[], string> =>
  z
    .string()
    .transform(text => text.split(',').map(part => part.trim()))
    .pipe(z.array(z.string().regex(item)));

/** Each description finishes the sentence "NAME must be ...". */
const variables = z.object({
  PORT: wholeNumber(65535)
    .default(3000)
    .describe('a whole number from 0 to 65535'),
  HOST: z
    .string()
    .refine(host => isIP(host) > 0 || z.regexes.hostname.test(host))
    .default('127.0.0.1')
    .describe('an IP address or a host name, such as 0.0.0.0'),
  DATA_DIR: z.string().default('data').describe('a folder'),
  DATABASE_URL: url(/^postgres(ql)?:\/\//)
    .optional()
    .describe('an address such as postgres://user:password@localhost/steka'),
  PUBLIC_URL: url(/^https?:\/\/[^/?#@]+\/?$/)
    .transform(text => new URL(text).origin)
    .optional()
    .describe('an address with no path, such as https://steka.example'),
  TRUST_PROXY: wholeNumber(10)
    .default(0)
    .describe('the number of proxies in front of the server, from 0 to 10'),
  SMTP_URL: url(/^smtps?:\/\/[^/]/)
    .optional()
    .describe('an address such as smtps://user:password@mail.example'),
  MAIL_FROM: z
    .email()
    .optional()
    .describe('an email address, such as steka@steka.example'),
  OPERATOR_NAME: z
    .string()
    .trim()
    .min(1)
    .max(200)
    .optional()
    .describe('a name of up to 200 characters, such as Steka Club, Athens'),
  CONTACT_EMAIL: z
    .email()
    .optional()
    .describe('an email address, such as hello@steka.example'),
  SENTRY_DSN: url(/^https?:\/\/\w+(:\w*)?@[^/]+\/(.+\/)?\d+$/)
    .optional()
    .describe('a DSN such as https://key@sentry.example/1'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info')
    .describe('debug, info, warn, error or silent'),
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}\.[\w.-]+$/)
    .optional()
    .describe('a team id and a bundle id, such as ABCDE12345.gr.steka.app'),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^[a-z]\w*(\.[a-z]\w*)+$/i)
    .optional()
    .describe('an application id, such as gr.steka.app'),
  ANDROID_CERT_SHA256: listOf(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/)
    .optional()
    .describe('SHA-256 fingerprints such as 14:6D:...:E5, separated by commas'),
});

export const settingNames = Object.keys(variables.shape);

export type Settings = z.output<typeof variables>;

/** An empty variable counts as not set. No message repeats a value, since some hold passwords. */
export function readSettings(
  environment: Record<string, string | undefined> = process.env,
): Settings {
  const parsed = variables.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, text]) => text)),
  );
  if (!parsed.success) {
    const names = new Set(
      parsed.error.issues.map(issue => issue.path[0] as keyof Settings),
    );
    throw new OperatorError(
      [...names]
        .map(name => `${name} must be ${variables.shape[name].description}.`)
        .join('\n'),
    );
  }
  const settings = parsed.data;
  if (!settings.ANDROID_PACKAGE !== !settings.ANDROID_CERT_SHA256) {
    throw new OperatorError(
      'Set ANDROID_PACKAGE and ANDROID_CERT_SHA256 together.',
    );
  }
  return {...settings, DATA_DIR: resolve(settings.DATA_DIR)};
}

/** Where this machine reaches the server. */
export function localUrlOf({HOST, PORT}: Settings): string {
  const host = ['0.0.0.0', '::'].includes(HOST) ? 'localhost' : HOST;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${PORT}`;
}

export const publicUrlOf = (settings: Settings): string =>
  settings.PUBLIC_URL ?? localUrlOf(settings);
