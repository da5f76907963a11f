import {
  days,
  isWorthMailing,
  limits,
  mailRules,
  mailWaits,
  onlyReminds,
  type MailPace,
} from '@steka/core';
import {and, eq, gt, lte} from 'drizzle-orm';
import {withMatches} from '../matches/news.ts';
import {selectNoticesBySerial, type NoticeRow} from '../notices/queries.ts';
import {
  hasLeft,
  trySpend,
  type Allowance,
  type Courier,
  type Parcel,
  type Transaction,
} from '../platform/index.ts';
import {findPlayer} from '../players/load.ts';
import {newGameMails, type players} from '../tables/index.ts';
import type {Push, PushGateway} from './pushGateway.ts';

type Player = typeof players.$inferSelect;

/** A reminder says again what its request did, so of those only the later one is kept. */
const topicOf = ({notice: {kind, matchId, actor}}: Push): string =>
  [
    kind === 'requestReminder' ? 'requestReceived' : kind,
    matchId,
    actor?.id,
  ].join();

const andOnceSent = (
  parcel: Parcel,
  record: (tx: Transaction) => Promise<unknown>,
): Parcel => ({
  ...parcel,
  async onSent(tx) {
    await parcel.onSent?.(tx);
    await record(tx);
  },
});

/** Editing a challenge or correcting a result can be done without end, and no block stops the latter. */
const repeats: Allowance = {
  name: 'repeatedMails',
  max: limits.repeatedMailsPerDay,
  per: days(1),
};

/** Null for what no other player can repeat at will. */
const repeatKeyOf = ({playerId, kind, actorId}: NoticeRow): string | null =>
  actorId && mailRules[kind]?.pace === 'ifUnread'
    ? [playerId, kind, actorId].join()
    : null;

interface Candidate extends Push {
  isDue: boolean;
  repeatKey: string | null;
}

async function pushesThatHold(
  tx: Transaction,
  player: Player,
  serials: number[],
): Promise<Candidate[]> {
  const {db, now} = tx;
  const rows = await selectNoticesBySerial(db, player.id, serials);
  const pushes: Candidate[] = [];
  for (const {row, whole, notice} of await withMatches(db, player, rows)) {
    const rule = mailRules[row.kind];
    const repeatKey = repeatKeyOf(row);
    if (
      rule &&
      isWorthMailing(row, whole, player.mutedGroups, now) &&
      (!repeatKey || (await hasLeft(tx, repeats, repeatKey)))
    ) {
      const until = whole?.match.stillOn?.releaseAt ?? null;
      pushes.push({
        notice,
        group: rule.group,
        question: rule.pace === 'atOnce' && !onlyReminds(row) ? {until} : null,
        isDue: row.createdAt + mailWaits[rule.pace] <= now,
        repeatKey,
      });
    }
  }
  return pushes;
}

const courierOf =
  (gateway: PushGateway): Courier =>
  async (tx, batch) => {
    const player = await findPlayer(tx.db, batch[0].playerId);
    if (!player?.email || !player.emailVerified) {
      return null;
    }
    const {id, locale, email} = player;
    const serials = batch.flatMap(({noticeSerial}) => noticeSerial ?? []);
    const pushes = await pushesThatHold(tx, player, serials);
    const [first, ...rest] = new Map(
      pushes.map(push => [topicOf(push), push]),
    ).values();
    // Those whose wait is not over may join a mail, but cause none.
    if (!first || !pushes.some(({isDue}) => isDue)) {
      return null;
    }
    const repeatKeys = new Set(pushes.flatMap(push => push.repeatKey ?? []));
    return andOnceSent(
      await gateway.prepare(tx, {id, locale, email}, [first, ...rest]),
      async later => {
        for (const key of repeatKeys) {
          await trySpend(later, repeats, key);
        }
      },
    );
  };

/** What comes after the day's last mail stays in the inbox. */
const rationed =
  (courier: Courier): Courier =>
  async (tx, batch) => {
    const {playerId} = batch[0];
    const sent = await tx.db.$count(
      newGameMails,
      and(
        eq(newGameMails.playerId, playerId),
        gt(newGameMails.sentAt, tx.now - days(1)),
      ),
    );
    const parcel =
      sent < limits.newGameMailsPerDay ? await courier(tx, batch) : null;
    return (
      parcel &&
      andOnceSent(parcel, ({db, now}) =>
        db.insert(newGameMails).values({playerId, sentAt: now}),
      )
    );
  };

export function noticeCouriers(
  gateway: PushGateway,
): Record<MailPace, Courier> {
  const courier = courierOf(gateway);
  return {atOnce: courier, ifUnread: courier, fewADay: rationed(courier)};
}

export async function sweepNewGameMails({db, now}: Transaction): Promise<void> {
  await db.delete(newGameMails).where(lte(newGameMails.sentAt, now - days(1)));
}
