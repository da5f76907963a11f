import type {StaffAction} from '@steka/core';
import {sql} from 'drizzle-orm';
import {index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {instant, randomId} from './columns.ts';
import {halls} from './halls.ts';
import {matches} from './matches.ts';
import {players} from './players.ts';

/** The audit log. It holds people by id alone, so a deleted account leaves no name here. */
export const staffActions = pgTable(
  'staff_actions',
  {
    id: randomId(),
    at: instant().notNull(),
    /** Null for the operator's command, which has no account. */
    moderatorId: uuid().references(() => players.id),
    action: text().$type<StaffAction>().notNull(),
    playerId: uuid().references(() => players.id),
    matchId: uuid().references(() => matches.id),
    hallId: uuid().references(() => halls.id),
    reason: text().notNull(),
  },
  table => [
    index().on(table.at, table.id),
    index()
      .on(table.playerId, table.at)
      .where(sql`player_id is not null`),
    index()
      .on(table.matchId, table.at)
      .where(sql`match_id is not null`),
  ],
);
