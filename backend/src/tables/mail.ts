import type {NoticeGroup} from '@steka/core';
import {
  bigint,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {instant} from './columns.ts';
import {playerId} from './players.ts';

/** The most urgent first: a post to thousands must not hold up a question that costs a seat. */
export const deliveryKinds = [
  'atOnce',
  'reset',
  'verification',
  'emailChanged',
  'ifUnread',
  'fewADay',
] as const;
export type DeliveryKind = (typeof deliveryKinds)[number];

/**
 * What is still to be sent. A row holds no text and no token: both are made when it leaves.
 * Like notices it has no foreign key, since one post can add thousands.
 */
export const deliveries = pgTable(
  'deliveries',
  {
    id: uuid().primaryKey().defaultRandom(),
    playerId: uuid().notNull(),
    kind: text().$type<DeliveryKind>().notNull(),
    noticeSerial: bigint({mode: 'number'}),
    /** Null for a notice, which goes to the player's verified address. */
    address: text(),
    createdAt: instant().notNull(),
    runAt: instant().notNull(),
    failures: integer().notNull().default(0),
    /** The process that is sending it. */
    claimedBy: text(),
  },
  table => [index().on(table.kind, table.runAt), index().on(table.playerId)],
);

export const mailLinks = pgTable(
  'mail_links',
  {
    tokenHash: text().primaryKey(),
    playerId: playerId(),
    purpose: text().$type<'verify' | 'answer' | 'unsubscribe'>().notNull(),
    /** To verify: where the link was sent. */
    address: text(),
    /** To answer: the question's match, and when it was asked. */
    matchId: uuid(),
    askedAt: instant(),
    /** To unsubscribe: the groups that the mail spoke of. */
    groups: jsonb().$type<NoticeGroup[]>(),
    expiresAt: instant().notNull(),
  },
  table => [index().on(table.playerId), index().on(table.expiresAt)],
);

/** The last day's mails about new games, of which a player gets only a few. */
export const newGameMails = pgTable(
  'new_game_mails',
  {playerId: playerId(), sentAt: instant().notNull()},
  table => [index().on(table.playerId), index().on(table.sentAt)],
);
