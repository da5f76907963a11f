import type {Category, Locale, NoticeGroup, Role} from '@steka/core';
import {
  boolean,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {cities} from './cities.ts';
import {instant, randomId} from './columns.ts';

/** A deleted player stays as a row with no personal data, so that opponents keep their matches. */
export const players = pgTable('players', {
  id: randomId(),
  email: text().unique(),
  emailVerified: boolean().notNull().default(false),
  /** Replaces `email` once it is verified. */
  pendingEmail: text(),
  mutedGroups: jsonb().$type<NoticeGroup[]>().notNull().default([]),
  passwordHash: text(),
  displayName: text().notNull(),
  cityId: text().references(() => cities.id),
  category: text().$type<Category>().notNull(),
  locale: text().$type<Locale>().notNull(),
  role: text().$type<Role>().notNull().default('player'),
  /** The reliability record's counts stand here because every feed card shows them. */
  completedCount: integer().notNull().default(0),
  noShowCount: integer().notNull().default(0),
  lateCancelCount: integer().notNull().default(0),
  suspended: boolean().notNull().default(false),
  suspensionReason: text(),
  deleted: boolean().notNull().default(false),
  createdAt: instant().notNull(),
});

export const playerId = () =>
  uuid()
    .notNull()
    .references(() => players.id);

/** The emails of accounts that were deleted while suspended, each as a keyed hash. */
export const barredEmails = pgTable('barred_emails', {
  hash: text().primaryKey(),
  until: instant().notNull(),
});

/** Random keys that this installation made for itself. */
export const serverKeys = pgTable('server_keys', {
  name: text().primaryKey(),
  value: text().notNull(),
});

/** A player's category up to the moment when they changed it. */
export const pastCategories = pgTable(
  'past_categories',
  {
    playerId: playerId(),
    until: instant().notNull(),
    category: text().$type<Category>().notNull(),
  },
  table => [primaryKey({columns: [table.playerId, table.until]})],
);
