import {enforce, type Refusal} from '@steka/core';
import {
  refund,
  spend,
  type Caller,
  type Store,
  type Transaction,
} from '../platform/index.ts';
import {allowances} from './allowances.ts';
import {isPassword} from './passwords.ts';
import {loadAccount, lockAccount, type Account} from './queries.ts';

const wrongPassword: Refusal = {code: 'wrongPassword', field: 'password'};

/** Gives the check to run in the transaction, that the password is still this one. It locks the account. */
export async function confirmPassword(
  store: Store,
  {id, sessionId}: Caller,
  password: string,
): Promise<(tx: Transaction) => Promise<Account>> {
  const {passwordHash} = await store.transaction(async tx => {
    await spend(tx, allowances.guessesBySession, sessionId);
    return loadAccount(tx.db, id);
  });
  enforce((await isPassword(passwordHash, password)) ? null : wrongPassword);
  return async tx => {
    const current = await lockAccount(tx, id);
    enforce(current.passwordHash === passwordHash ? null : wrongPassword);
    await refund(tx, allowances.guessesBySession, sessionId);
    return current;
  };
}
