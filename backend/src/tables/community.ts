import {index, pgTable, primaryKey} from 'drizzle-orm/pg-core';
import {instant} from './columns.ts';
import {playerId} from './players.ts';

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
