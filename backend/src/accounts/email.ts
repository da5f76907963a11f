import {api, enforce, orRefuse, type Refusal} from '@steka/core';
import {requireMailLink, withdrawMailLinks} from '../mail/links.ts';
import {switchGroups} from '../mail/mutedGroups.ts';
import {
  queueMail,
  slowWrite,
  write,
  type Route,
  type Transaction,
} from '../platform/index.ts';
import {refuseBarredEmail} from './barredEmails.ts';
import {confirmPassword} from './confirmPassword.ts';
import {
  addressToVerify,
  findByEmail,
  loadAccount,
  lockAccount,
  toMe,
  updateAccount,
  type Account,
} from './queries.ts';
import {withdrawResetLink} from './resetLinks.ts';
import {cancelEmailChange, mailVerifyLink} from './verification.ts';

const inUse: Refusal = {code: 'emailInUse', field: 'email'};

async function requireUnused(tx: Transaction, email: string): Promise<void> {
  enforce((await findByEmail(tx.db, email)) ? inUse : null);
  await refuseBarredEmail(tx, email);
}

/** No link that went to the old address works afterwards. */
async function moveTo(
  tx: Transaction,
  account: Account,
  email: string,
  emailVerified: boolean,
): Promise<Account> {
  await requireUnused(tx, email);
  await withdrawResetLink(tx, account.id);
  await withdrawMailLinks(tx, account.id);
  if (tx.canMail && account.email && account.emailVerified) {
    await queueMail(tx, account.id, 'emailChanged', account.email);
  }
  return updateAccount(tx, account.id, {
    email,
    emailVerified,
    pendingEmail: null,
  });
}

export const emailRoutes: Route[] = [
  write(api.sendVerification, async ({tx, caller}) => {
    if (!tx.canMail) {
      return {byMail: false};
    }
    const account = await lockAccount(tx, caller.id);
    const address = orRefuse(addressToVerify(account), 'alreadyVerified');
    enforce(
      (await mailVerifyLink(tx, caller.id, address)) ? null : 'enoughMailToday',
    );
    return {byMail: true};
  }),

  write(api.verifyEmail, async ({tx, body}) => {
    const link = await requireMailLink(tx, 'verify', body.token);
    const account = await lockAccount(tx, link.playerId);
    const email = orRefuse(addressToVerify(account), 'mailLinkSpent');
    enforce(email === link.address ? null : 'mailLinkSpent');
    if (email === account.email) {
      await withdrawMailLinks(tx, account.id, 'verify');
      await updateAccount(tx, account.id, {emailVerified: true});
    } else {
      await moveTo(tx, account, email, true);
    }
    // The link is often opened on another device, while the app still asks for it.
    tx.publish({kind: 'refresh', playerIds: [account.id]});
  }),

  slowWrite(api.changeEmail, async ({store, caller, body}) => {
    const {email, password} = body;
    const recheck = await confirmPassword(store, caller, password);
    return async tx => {
      const account = await recheck(tx);
      enforce(
        email === account.email ? {code: 'sameEmail', field: 'email'} : null,
      );
      if (!tx.canMail) {
        return toMe(await moveTo(tx, account, email, false), tx);
      }
      await requireUnused(tx, email);
      enforce(
        (await mailVerifyLink(tx, caller.id, email)) ? null : 'enoughMailToday',
      );
      await withdrawMailLinks(tx, caller.id, 'verify');
      return toMe(
        await updateAccount(tx, caller.id, {pendingEmail: email}),
        tx,
      );
    };
  }),

  write(api.cancelEmailChange, async ({tx, caller}) =>
    toMe(await cancelEmailChange(tx, await lockAccount(tx, caller.id)), tx),
  ),

  write(api.switchMail, async ({tx, caller, body}) => {
    await switchGroups(tx, caller.id, [body.group], body.on);
    return toMe(await loadAccount(tx.db, caller.id), tx);
  }),
];
