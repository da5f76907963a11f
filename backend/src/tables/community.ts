import type {
  Category,
  Discipline,
  Evidence,
  Game,
  PostTemplate,
  ReportReason,
} from '@steka/core';
import {sql} from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {cities} from './cities.ts';
import {instant, randomId} from './columns.ts';
import {hallId, halls} from './halls.ts';
import {playerId, players} from './players.ts';

/** One row for each way that a word of a player's name may be searched for. */
export const nameKeys = pgTable(
  'name_keys',
  {
    key: text().notNull(),
    playerId: playerId(),
    /** Every key of the name, each after a space, so that a search of several words needs no join. */
    allKeys: text().notNull(),
    /** The `nameKeysVersion` that made it. */
    version: integer().notNull().default(1),
  },
  table => [
    primaryKey({columns: [table.playerId, table.key]}),
    // In code point order, a prefix is one range of the index, whatever the database's locale.
    index('name_keys_by_prefix').on(
      sql`${table.key} collate "C"`,
      table.playerId,
    ),
    index().on(table.version),
  ],
);

export const blocks = pgTable(
  'blocks',
  {
    blockerId: playerId(),
    blockedId: playerId(),
    createdAt: instant().notNull(),
  },
  table => [
    primaryKey({columns: [table.blockerId, table.blockedId]}),
    index().on(table.blockedId, table.blockerId),
  ],
);

export const follows = pgTable(
  'follows',
  {followerId: playerId(), followedId: playerId()},
  table => [
    primaryKey({columns: [table.followerId, table.followedId]}),
    index().on(table.followedId),
  ],
);

export const playerReports = pgTable(
  'player_reports',
  {
    id: randomId(),
    reporterId: playerId(),
    targetId: playerId(),
    reason: text().$type<ReportReason>().notNull(),
    context: text().notNull(),
    text: text(),
    evidence: jsonb().$type<Evidence>(),
    appVersion: text().notNull(),
    createdAt: instant().notNull(),
    /** Set when a moderator has dealt with it. */
    closedAt: instant(),
  },
  table => [
    index('player_reports_open')
      .on(table.createdAt, table.id)
      .where(sql`closed_at is null`),
    index().on(table.targetId),
    index().on(table.reporterId),
  ],
);

export const savedSearches = pgTable(
  'saved_searches',
  {
    id: randomId(),
    playerId: playerId(),
    discipline: text().$type<Discipline>().notNull(),
    games: jsonb().$type<Game[]>().notNull(),
    cityId: text().references(() => cities.id),
    hallId: uuid().references(() => halls.id),
    catMin: text().$type<Category>(),
    catMax: text().$type<Category>(),
    createdAt: instant().notNull(),
  },
  table => [
    index().on(table.playerId),
    index().on(table.hallId, table.cityId, table.discipline),
  ],
);

export const slots = pgTable(
  'slots',
  {
    id: randomId(),
    playerId: playerId(),
    weekday: integer().notNull(),
    time: text().notNull(),
    hallId: hallId(),
    template: jsonb().$type<Omit<PostTemplate, 'hallId'>>().notNull(),
    paused: boolean().notNull(),
    /** The start of the next game to post. */
    nextStartAt: instant().notNull(),
    /** The last game that it posted, and that game's start as posted. */
    lastMatchId: uuid(),
    lastStartAt: instant(),
  },
  table => [index().on(table.playerId)],
);

export const invites = pgTable(
  'invites',
  {
    code: text().primaryKey(),
    inviterId: playerId(),
    usedBy: uuid().references(() => players.id),
  },
  table => [index().on(table.inviterId), index().on(table.usedBy)],
);
