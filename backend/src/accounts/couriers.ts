import {toMail, type Letter} from '../mail/letter.ts';
import {issueMailLink} from '../mail/links.ts';
import {
  byMail,
  type Courier,
  type Couriers,
  type Transaction,
} from '../platform/index.ts';
import {findPlayer} from '../players/load.ts';
import {
  emailChangedLetter,
  resetLetter,
  verificationLetter,
} from './letters.ts';
import {addressToVerify, type Account} from './queries.ts';
import {replaceResetLink} from './resetLinks.ts';

/** One mail, to the address that was queued last. */
const courierOf =
  (
    write: (
      tx: Transaction,
      account: Account,
      address: string,
    ) => Promise<Letter | null>,
  ): Courier =>
  async (tx, batch) => {
    const {playerId, address} = batch.at(-1) ?? batch[0];
    const account = await findPlayer(tx.db, playerId);
    if (!account || !address) {
      return null;
    }
    const letter = await write(tx, account, address);
    return letter && byMail(toMail(address, account.locale, letter));
  };

export const accountCouriers: Couriers = {
  reset: courierOf(async (tx, {id, email, locale}, address) =>
    address === email
      ? resetLetter[locale](await replaceResetLink(tx, id))
      : null,
  ),
  verification: courierOf(async (tx, account, address) =>
    address === addressToVerify(account)
      ? verificationLetter[account.locale](
          await issueMailLink(tx, {
            purpose: 'verify',
            playerId: account.id,
            address,
          }),
        )
      : null,
  ),
  emailChanged: courierOf(async (_, {locale}) => emailChangedLetter[locale]),
};
