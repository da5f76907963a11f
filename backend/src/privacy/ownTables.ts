// Every table that holds a player's id stands in one of these three lists. A test sees to that.
import type {PgColumn, PgTable} from 'drizzle-orm/pg-core';
import {commentContext} from '../community/reports.ts';
import * as tables from '../tables/index.ts';

export type Row = Record<string, unknown>;

export interface OwnRows {
  /** The rows in which this column is the player's id. */
  owner: PgColumn;
  /** Secrets, and what tells of someone else's doings, such as a block. */
  without?: PgColumn[];
  /** For what only some of the rows must not tell. */
  redact?: (row: Row) => Row;
}

const {players, sessions, mailLinks, resetLinks, deliveries} = tables;
const {lateCancels, playerReports, invites, ratings} = tables;

/** Copied as they are stored, under these names. */
export const copiedRows: Record<string, OwnRows> = {
  account: {owner: players.id, without: [players.passwordHash]},
  pastCategories: {owner: tables.pastCategories.playerId},
  devices: {
    owner: sessions.playerId,
    without: [sessions.tokenHash, sessions.pushToken],
  },
  requests: {owner: tables.joinRequests.playerId},
  ratingsGiven: {
    owner: ratings.raterId,
    without: [ratings.revealed, ratings.commentWithheld],
  },
  lateCancels: {owner: lateCancels.playerId, without: [lateCancels.opponentId]},
  hallSuggestions: {owner: tables.hallSuggestions.playerId},
  checkIns: {owner: tables.checkIns.playerId},
  starredHalls: {owner: tables.hallStars.playerId},
  hallCorrections: {owner: tables.hallCorrections.playerId},
  savedSearches: {owner: tables.savedSearches.playerId},
  weeklySlots: {owner: tables.slots.playerId},
  invites: {owner: invites.inviterId, without: [invites.usedBy]},
  following: {owner: tables.follows.followerId},
  blocked: {owner: tables.blocks.blockerId},
  reportsSent: {
    owner: playerReports.reporterId,
    // Reports on one player are closed together, so the time would link them.
    without: [playerReports.evidence, playerReports.closedAt],
    redact: report =>
      report.context === commentContext ? {...report, targetId: null} : report,
  },
  mailToSend: {owner: deliveries.playerId, without: [deliveries.claimedBy]},
  mailedLinks: {owner: mailLinks.playerId, without: [mailLinks.tokenHash]},
  resetLinks: {owner: resetLinks.playerId, without: [resetLinks.tokenHash]},
  newGameMails: {owner: tables.newGameMails.playerId},
};

/** Shared with other players, so they are given through the views that decide what this one may see. */
export const viewedTables: PgTable[] = [
  tables.matches,
  tables.matchSides,
  tables.results,
  tables.noShowReports,
  tables.records,
  tables.notices,
];

export const leftOutTables = new Map<PgTable, string>([
  [tables.nameKeys, 'Made from the name, for the search'],
  [tables.rivalries, 'Counted from the matches, and would name a blocker'],
  [tables.staffActions, 'A moderator’s reason may tell who made a report'],
]);
