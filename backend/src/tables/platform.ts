import {announcementKinds, type Game, type NoticeKind} from '@steka/core';
import {sql} from 'drizzle-orm';
import {
  bigserial,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {instant, randomId} from './columns.ts';
import {playerId} from './players.ts';

export const sessions = pgTable(
  'sessions',
  {
    id: randomId(),
    tokenHash: text().notNull().unique(),
    playerId: playerId(),
    /** Only the first release wrote it. */
    pushToken: text(),
    /** Right to within two days. */
    usedAt: instant().notNull(),
  },
  table => [index().on(table.playerId), index().on(table.usedAt)],
);

/** A player has one link at a time: a new one replaces the old. */
export const resetLinks = pgTable('reset_links', {
  playerId: playerId().primaryKey(),
  tokenHash: text().notNull().unique(),
  expiresAt: instant().notNull(),
});

/** Written out, since the planner must see that a query's condition is the index's. */
export const isAnnouncement = sql.raw(
  `kind in ('${announcementKinds.join("', '")}')`,
);

/** Without foreign keys or an index on `id`, which would make a notice to 10,000 players several times slower. */
export const notices = pgTable(
  'notices',
  {
    playerId: uuid().notNull(),
    /** Orders the inbox, also among notices of one moment. */
    serial: bigserial({mode: 'number'}).notNull(),
    id: uuid().notNull().defaultRandom(),
    /** Shared by the notices that were sent together. */
    batchId: uuid().notNull(),
    kind: text().$type<NoticeKind>().notNull(),
    matchId: uuid(),
    actorId: uuid(),
    detail: text(),
    /** What the match was when this was sent. Null in the notices of the first release. */
    startAt: instant(),
    hallId: uuid(),
    game: text().$type<Game>(),
    read: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  table => [
    primaryKey({columns: [table.playerId, table.serial]}),
    index('notices_unread')
      .on(table.playerId)
      .where(sql`not read`),
    index().on(table.createdAt),
    index('notices_announced').on(table.matchId).where(isAnnouncement),
  ],
);

export const timers = pgTable(
  'timers',
  {
    kind: text().notNull(),
    subjectId: text().notNull(),
    dueAt: instant().notNull(),
    /** The due time, or later after a failure. */
    runAt: instant().notNull(),
    version: uuid().notNull().defaultRandom(),
    failures: integer().notNull().default(0),
  },
  table => [
    primaryKey({columns: [table.kind, table.subjectId]}),
    index().on(table.runAt),
  ],
);

/** The answers to writes that came with an `Idempotency-Key`. */
export const storedAnswers = pgTable(
  'stored_answers',
  {
    id: text().primaryKey(),
    sealed: text().notNull(),
    createdAt: instant().notNull(),
  },
  table => [index().on(table.createdAt)],
);

export const rateCounts = pgTable('rate_counts', {
  key: text().primaryKey(),
  used: integer().notNull(),
  resetsAt: instant().notNull(),
});

export const openSockets = pgTable(
  'open_sockets',
  {
    id: uuid().primaryKey(),
    holder: text().notNull(),
    processName: text().notNull(),
  },
  table => [index().on(table.holder)],
);
