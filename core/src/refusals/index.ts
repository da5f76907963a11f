import type {Locale} from '../terms/players.ts';
import {accountRefusals} from './accounts.ts';
import {communityRefusals} from './community.ts';
import {connectionRefusals} from './connection.ts';
import {generalRefusals} from './general.ts';
import {hallRefusals} from './halls.ts';
import {limitRefusals} from './limits.ts';
import {mailRefusals} from './mail.ts';
import {matchRefusals} from './matches.ts';
import {resultRefusals} from './results.ts';
import {staffRefusals} from './staff.ts';

const entries = {
  ...generalRefusals,
  ...connectionRefusals,
  ...accountRefusals,
  ...mailRefusals,
  ...matchRefusals,
  ...limitRefusals,
  ...resultRefusals,
  ...communityRefusals,
  ...hallRefusals,
  ...staffRefusals,
};

export type RefusalCode = keyof typeof entries;
export const refusalCodes = Object.keys(entries) as RefusalCode[];

/** Why something is not allowed. It is put into words only where it is shown. */
export interface Refusal {
  code: RefusalCode;
  /** The input that it concerns, as a dotted path. */
  field?: string;
  params?: Record<string, string | number>;
}

export class Refused extends Error {
  readonly refusal: Refusal;

  constructor(reason: Refusal | RefusalCode) {
    const refusal = typeof reason === 'string' ? {code: reason} : reason;
    super(refusal.code);
    this.refusal = refusal;
  }
}

/** Throws what a check found, if it found anything. */
export function enforce(
  reason: Refusal | RefusalCode | null | undefined,
): void {
  if (reason) {
    throw new Refused(reason);
  }
}

export function refusalStatus(code: RefusalCode): number {
  return entries[code].status;
}

export function refusalMessage(
  {code, params}: Refusal,
  locale: Locale,
): string {
  return entries[code][locale].replace(/\{(\w+)\}/g, (_, name: string) =>
    String(params?.[name] ?? ''),
  );
}
