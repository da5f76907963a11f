import type {
  MatchEntry,
  NoShowEntry,
  RequestEntry,
  ResultEntry,
  Score,
  Tag,
} from '@steka/core';
import {liveHeadStart} from '@steka/core';
import {sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {instant, randomId} from './columns.ts';
import {hallId} from './halls.ts';
import {playerId, players} from './players.ts';

const inFeed = sql`state = 'open' and mode <> 'direct'`;

/** Whatever has become of it since. */
export const isPublicPost = sql`mode <> 'direct' and source <> 'logged'`;

export const matches = pgTable(
  'matches',
  {
    id: uuid().primaryKey(),
    revision: integer().notNull().default(0),
    hostId: playerId(),
    opponentId: uuid().references(() => players.id),
    challengedId: uuid().references(() => players.id),
    discipline: text().$type<MatchEntry['discipline']>().notNull(),
    game: text().$type<MatchEntry['game']>().notNull(),
    targetKind: text().$type<MatchEntry['targetKind']>().notNull(),
    targetValue: integer(),
    targetText: text(),
    distanceHost: integer(),
    distanceOpp: integer(),
    inningsLimit: integer(),
    hallId: hallId(),
    /** The hall's city, copied so that one index serves the feed. */
    cityId: text().notNull(),
    startAt: instant().notNull(),
    note: text(),
    mode: text().$type<MatchEntry['mode']>().notNull(),
    catMin: text().$type<MatchEntry['catMin']>().notNull(),
    catMax: text().$type<MatchEntry['catMax']>().notNull(),
    tablePayer: text().$type<MatchEntry['tablePayer']>(),
    beginnersWelcome: boolean().notNull().default(false),
    liveUntil: instant(),
    state: text().$type<MatchEntry['state']>().notNull(),
    ending: text().$type<MatchEntry['ending']>(),
    source: text().$type<MatchEntry['source']>().notNull(),
    createdAt: instant().notNull(),
    editedAt: instant(),
    seatedAt: instant(),
    hostCategory: text().$type<MatchEntry['hostCategory']>(),
    opponentCategory: text().$type<MatchEntry['opponentCategory']>(),
    stillOn: jsonb().$type<MatchEntry['stillOn']>(),
    proposal: jsonb().$type<MatchEntry['proposal']>(),
    hostBooked: boolean().notNull().default(false),
    hallRetired: boolean().notNull().default(false),
    reportBy: instant(),
    resultVersion: integer().notNull().default(0),
    caseOpenedAt: instant(),
    decision: jsonb().$type<MatchEntry['decision']>(),
    story: jsonb().$type<MatchEntry['story']>().notNull().default([]),
    messages: jsonb().$type<MatchEntry['messages']>().notNull().default([]),
    /** The feed's one sort column: the start, moved below zero for a live table. */
    feedRank: instant()
      .notNull()
      .generatedAlwaysAs(
        sql`case when live_until is null then start_at else start_at - ${sql.raw(String(liveHeadStart))} end`,
      ),
  },
  table => [
    index('matches_feed').on(table.feedRank, table.id).where(inFeed),
    index('matches_feed_by_city')
      .on(table.cityId, table.discipline, table.feedRank, table.id)
      .where(inFeed),
    index('matches_feed_by_city_alone')
      .on(table.cityId, table.feedRank, table.id)
      .where(inFeed),
    index('matches_feed_by_game')
      .on(table.cityId, table.game, table.feedRank, table.id)
      .where(inFeed),
    index('matches_feed_by_hall')
      .on(table.hallId, table.feedRank, table.id)
      .where(inFeed),
    index('matches_posted_by_city')
      .on(table.cityId, table.discipline, table.createdAt)
      .where(isPublicPost),
    index('matches_upcoming_by_hall')
      .on(table.hallId)
      .where(sql`state in ('open', 'confirmed')`),
    index('matches_open_challenges')
      .on(table.challengedId)
      .where(sql`state = 'open' and challenged_id is not null`),
    index('matches_challenges')
      .on(table.challengedId)
      .where(sql`challenged_id is not null`),
    index('matches_cases')
      .on(table.caseOpenedAt, table.id)
      .where(sql`case_opened_at is not null`),
  ],
);

const matchId = () =>
  uuid()
    .notNull()
    .references(() => matches.id);

/**
 * Each match once from each of its players' sides, rewritten whenever the match is stored.
 * One index then answers "my matches", whether the player hosted or joined.
 */
export const matchSides = pgTable(
  'match_sides',
  {
    matchId: matchId(),
    playerId: playerId(),
    opponentId: uuid(),
    discipline: text().$type<MatchEntry['discipline']>().notNull(),
    hallId: uuid().notNull(),
    startAt: instant().notNull(),
    /** Null where the player's lists leave it out. */
    section: text().$type<'upcoming' | 'history'>(),
    /** The player's time is taken: no other seat within two hours. */
    booked: boolean().notNull(),
    /** Something here waits for this player's answer. */
    awaiting: boolean().notNull(),
    /** Set once the match counts: it is completed and its result is confirmed. */
    outcome: text().$type<'win' | 'draw' | 'loss'>(),
  },
  table => [
    primaryKey({columns: [table.matchId, table.playerId]}),
    index('match_sides_lists').on(
      table.playerId,
      table.section,
      table.startAt,
      table.matchId,
    ),
    index('match_sides_pairs').on(
      table.playerId,
      table.opponentId,
      table.startAt,
    ),
    index('match_sides_awaiting')
      .on(table.playerId)
      .where(sql`awaiting`),
    index('match_sides_counted')
      .on(table.startAt)
      .where(sql`outcome is not null`),
  ],
);

export const joinRequests = pgTable(
  'join_requests',
  {
    id: randomId(),
    matchId: matchId(),
    playerId: playerId(),
    state: text().$type<RequestEntry['state']>().notNull(),
    ending: text().$type<RequestEntry['ending']>(),
    startAt: instant(),
    createdAt: instant().notNull(),
    remindedCount: integer().notNull().default(0),
  },
  table => [
    unique().on(table.matchId, table.playerId),
    index().on(table.playerId, table.createdAt),
    index('join_requests_pending')
      .on(table.playerId, table.matchId)
      .where(sql`state = 'pending'`),
  ],
);

const answerClock = () => ({
  dueAt: instant(),
  reminded: boolean().notNull().default(false),
});

export const results = pgTable('results', {
  matchId: matchId().primaryKey(),
  reporterId: playerId(),
  played: boolean().notNull(),
  winnerId: uuid(),
  scoreHost: integer().notNull(),
  scoreOpp: integer().notNull(),
  innings: integer(),
  highRunHost: integer(),
  highRunOpp: integer(),
  sheet: jsonb().$type<Score['sheet']>(),
  state: text().$type<ResultEntry['state']>().notNull(),
  reportedAt: instant().notNull(),
  confirmedAt: instant(),
  disputeReason: text(),
  counter: jsonb().$type<Score>(),
  ...answerClock(),
});

export const noShowReports = pgTable(
  'no_show_reports',
  {
    matchId: matchId(),
    reporterId: playerId(),
    accusedId: playerId(),
    state: text().$type<NoShowEntry['state']>().notNull(),
    reportedAt: instant().notNull(),
    contestText: text(),
    appealUntil: instant(),
    appealed: boolean().notNull().default(false),
    reporterGone: boolean().notNull().default(false),
    ...answerClock(),
  },
  table => [
    primaryKey({columns: [table.matchId, table.reporterId]}),
    index().on(table.accusedId),
    index().on(table.reporterId),
  ],
);

export const ratings = pgTable(
  'ratings',
  {
    matchId: matchId(),
    raterId: playerId(),
    rateeId: playerId(),
    stars: integer().notNull(),
    tags: jsonb().$type<Tag[]>().notNull(),
    comment: text(),
    ratedAt: instant().notNull(),
    revealed: boolean().notNull(),
    commentWithheld: boolean().notNull().default(false),
  },
  table => [
    primaryKey({columns: [table.matchId, table.raterId]}),
    index().on(table.rateeId, table.ratedAt),
    index().on(table.raterId),
  ],
);

/** Apart from the match, which may go on with another player and at another time. */
export const lateCancels = pgTable(
  'late_cancels',
  {
    id: randomId(),
    playerId: playerId(),
    matchId: matchId(),
    hallId: hallId(),
    startAt: instant().notNull(),
    /** Neither was kept by the first release. */
    opponentId: uuid().references(() => players.id),
    cancelledAt: instant(),
  },
  table => [index().on(table.playerId, table.startAt)],
);

/** Orders matches that have one start. What is no match comes first. */
export const orderOfEntry = (id: SQLWrapper | string): SQL =>
  sql`coalesce((select entered.created_at from ${matches} entered where entered.id = ${id}), 0)`;
