import {days, hours, minutes} from '@steka/core';
import {daysKept, type Allowance} from '../platform/index.ts';

const allowance = (name: string, max: number, per: number): Allowance => ({
  name,
  max,
  per,
});

/** Those by address are loose, since a whole hall may share one Wi-Fi. */
export const allowances = {
  /** A stranger's guesses use this one up first, which locks out nobody at another address. */
  guessesAtAccountByAddress: allowance('guessesHere', 10, minutes(15)),
  guessesAtAccount: allowance('guessesAtAccount', 100, minutes(15)),
  signUpsByAddress: allowance('signUps', 1000, hours(1)),
  /** Marks where an account's owner has signed in. Strangers' guesses lock nobody out there. */
  signInsFrom: allowance('signInsFrom', Infinity, days(daysKept.rateCounts)),
  guessesByAddress: allowance('guessesByAddress', 200, minutes(15)),
  /** Where a signed-in player is asked for the password again. */
  guessesBySession: allowance('guessesBySession', 10, minutes(15)),
  resetMailsByAccount: allowance('resetMails', 5, hours(1)),
  resetMailsByMailbox: allowance('resetMailsDaily', 10, days(1)),
  verifyLinksByMailbox: allowance('verifyLinksTo', 5, days(1)),
  verifyLinksByAccount: allowance('verifyLinksBy', 10, days(1)),
  resetsByAddress: allowance('resets', 60, hours(1)),
};

/** Most providers deliver `a.b+c@` to `ab@`, which would give a flood as many addresses as it liked. */
export const mailboxOf = (email: string): string =>
  email.replace(/\+.*(?=@)|\.(?=.*@)/g, '');

/** What one try at signing in counts against, in the order in which the counts are locked. */
export const guessesOf = (
  email: string,
  address: string,
  familiar = false,
): [Allowance, string][] => [
  [allowances.guessesByAddress, address],
  [allowances.guessesAtAccountByAddress, `${email} ${address}`],
  [allowances.guessesAtAccount, familiar ? `${email} ${address}` : email],
];
