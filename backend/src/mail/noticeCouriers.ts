import {
  days,
  isWorthMailing,
  limits,
  mailRules,
  type MailPace,
} from '@steka/core';
import {and, eq, gt, lte} from 'drizzle-orm';
import {loadMatches} from '../matches/load.ts';
import {selectNoticesBySerial, toNotice} from '../notices/queries.ts';
import type {Courier, Transaction} from '../platform/index.ts';
import {newGameMails, players} from '../tables/index.ts';
import type {Push, PushGateway} from './pushGateway.ts';

type Player = typeof players.$inferSelect;

/** A reminder says again what its request did, so of those only the later one is kept. */
const topicOf = ({notice: {kind, matchId, actor}}: Push): string =>
  [
    kind === 'requestReminder' ? 'requestReceived' : kind,
    matchId,
    actor?.id,
  ].join();

async function pushesThatHold(
  {db, now}: Transaction,
  player: Player,
  serials: number[],
): Promise<Push[]> {
  const rows = await selectNoticesBySerial(db, player.id, serials);
  const matchIds = [...new Set(rows.flatMap(({matchId}) => matchId ?? []))];
  const wholes = await loadMatches(db, matchIds, player.id);
  const pushes = rows.flatMap(row => {
    const whole = wholes.find(({match}) => match.id === row.matchId);
    const rule = mailRules[row.kind];
    if (!rule || !isWorthMailing(row, whole, player.mutedGroups, now)) {
      return [];
    }
    const until = whole?.match.stillOn?.releaseAt ?? null;
    const question = rule.pace === 'atOnce' ? {until} : null;
    return {notice: toNotice(row), group: rule.group, question};
  });
  return [...new Map(pushes.map(push => [topicOf(push), push])).values()];
}

const courierOf =
  (gateway: PushGateway): Courier =>
  async (tx, batch) => {
    const [player] = await tx.db
      .select()
      .from(players)
      .where(eq(players.id, batch[0].playerId));
    if (!player?.email || !player.emailVerified) {
      return null;
    }
    const {id, locale, email} = player;
    const serials = batch.flatMap(({noticeSerial}) => noticeSerial ?? []);
    const [first, ...rest] = await pushesThatHold(tx, player, serials);
    return first
      ? gateway.prepare(tx, {id, locale, email}, [first, ...rest])
      : null;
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
      parcel && {
        ...parcel,
        async onSent({db, now}) {
          await db.insert(newGameMails).values({playerId, sentAt: now});
        },
      }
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
