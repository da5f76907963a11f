import type {
  HeadToHead,
  Honour,
  PlayerCounts,
  PlayerRecord,
  RivalCounts,
} from '@steka/core';
import {index, integer, jsonb, pgTable, primaryKey} from 'drizzle-orm/pg-core';
import {instant} from './columns.ts';
import {playerId} from './players.ts';

/** The latest recount of a player's matches, so that a card is one row to read. None until the first. */
export const records = pgTable(
  'records',
  {
    playerId: playerId().primaryKey(),
    record: jsonb().$type<PlayerRecord>().notNull(),
    /** Every badge, title and mark that the player has been told of. */
    announced: jsonb().$type<Honour[]>().notNull(),
    /** The `recordRulesVersion` that counted it. */
    rulesVersion: integer().notNull().default(1),
    /** The count of the matches that start before `earlierUntil`, from which the next recount goes on. */
    earlier: jsonb().$type<PlayerCounts>(),
    earlierUntil: instant(),
  },
  table => [index().on(table.rulesVersion)],
);

/** Head-to-head from `playerId`'s side, written by the same recount. */
export const rivalries = pgTable(
  'rivalries',
  {
    playerId: playerId(),
    opponentId: playerId(),
    played: integer().notNull(),
    wins: integer().notNull(),
    draws: integer().notNull(),
    losses: integer().notNull(),
    averages: jsonb().$type<HeadToHead['averages']>().notNull().default([]),
    /** This opponent's part of `records.earlier`. */
    earlier: jsonb().$type<RivalCounts>(),
  },
  table => [
    primaryKey({columns: [table.playerId, table.opponentId]}),
    index().on(table.playerId, table.played, table.opponentId),
  ],
);
