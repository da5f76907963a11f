import type {
  Amenity,
  CorrectionField,
  CorrectionState,
  HallFacts,
  HallSource,
  Position,
} from '@steka/core';
import {
  boolean,
  doublePrecision,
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
import {playerId} from './players.ts';

export const halls = pgTable(
  'halls',
  {
    id: randomId(),
    name: text().notNull(),
    cityId: text()
      .notNull()
      .references(() => cities.id),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    address: text(),
    phone: text(),
    tablesPool: integer(),
    tablesCarom: integer(),
    priceText: text(),
    hours: jsonb().$type<HallFacts['hours']>().notNull().default([]),
    amenities: jsonb().$type<Amenity[]>().notNull().default([]),
    links: jsonb().$type<HallFacts['links']>().notNull().default([]),
    source: text().$type<HallSource>().notNull(),
    /** Kept for the matches played there, but no longer listed. */
    retired: boolean().notNull().default(false),
  },
  table => [index().on(table.cityId)],
);

export const hallId = () =>
  uuid()
    .notNull()
    .references(() => halls.id);

export const hallStars = pgTable(
  'hall_stars',
  {hallId: hallId(), playerId: playerId()},
  table => [
    primaryKey({columns: [table.hallId, table.playerId]}),
    index().on(table.playerId),
  ],
);

export const checkIns = pgTable(
  'check_ins',
  {
    id: randomId(),
    playerId: playerId(),
    hallId: hallId(),
    at: instant().notNull(),
    /** The player has since checked in at another hall. It still shows in a case that they were here. */
    ended: boolean().notNull().default(false),
  },
  table => [index().on(table.playerId, table.hallId, table.at)],
);

export const hallCorrections = pgTable(
  'hall_corrections',
  {
    id: randomId(),
    hallId: hallId(),
    playerId: playerId(),
    field: text().$type<CorrectionField>().notNull(),
    proposed: text().notNull(),
    state: text().$type<CorrectionState>().notNull().default('open'),
    createdAt: instant().notNull(),
  },
  table => [
    index().on(table.state, table.createdAt),
    index().on(table.playerId),
  ],
);

export const hallSuggestions = pgTable(
  'hall_suggestions',
  {
    id: randomId(),
    playerId: playerId(),
    name: text().notNull(),
    cityId: text()
      .notNull()
      .references(() => cities.id),
    address: text(),
    /** Where the player stood. It is erased once a moderator has answered. */
    position: jsonb().$type<Position>(),
    state: text().$type<CorrectionState>().notNull().default('open'),
    createdAt: instant().notNull(),
  },
  table => [
    index().on(table.state, table.createdAt),
    index().on(table.playerId),
  ],
);
