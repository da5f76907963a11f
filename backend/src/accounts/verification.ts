import {withdrawMailLinks} from '../mail/links.ts';
import {
  dropDeliveries,
  queueMail,
  trySpend,
  type Transaction,
} from '../platform/index.ts';
import {allowances, mailboxOf} from './allowances.ts';
import {updateAccount, type Account} from './queries.ts';

/** False if the account or the mailbox has had enough of them today: nobody has yet shown that it is theirs. */
export async function mailVerifyLink(
  tx: Transaction,
  playerId: string,
  address: string,
): Promise<boolean> {
  const allowed =
    (await trySpend(tx, allowances.verifyLinksByAccount, playerId)) &&
    (await trySpend(tx, allowances.verifyLinksByMailbox, mailboxOf(address)));
  if (allowed) {
    await dropDeliveries(tx, playerId, 'verification');
    await queueMail(tx, playerId, 'verification', address);
  }
  return allowed;
}

/** Also follows a new password, so that whoever knew the old one cannot finish a change they began. */
export async function cancelEmailChange(
  tx: Transaction,
  account: Account,
): Promise<Account> {
  if (!account.pendingEmail) {
    return account;
  }
  await dropDeliveries(tx, account.id, 'verification');
  await withdrawMailLinks(tx, account.id, 'verify');
  return updateAccount(tx, account.id, {pendingEmail: null});
}
