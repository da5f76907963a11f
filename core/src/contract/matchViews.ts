import * as z from 'zod';
import {disciplines, games, targetKinds} from '../terms/games.ts';
import {
  decisionOutcomes,
  endings,
  matchActions,
  matchSources,
  matchStates,
  messageCodes,
  modes,
  requestEndings,
  requestStates,
  storyKinds,
  tablePayers,
} from '../terms/matches.ts';
import {tags} from '../terms/players.ts';
import {category, count, id, instant} from './fields.ts';
import {hallSummary} from './halls.ts';
import {headToHead, playerSummary, tagCounts} from './players.ts';
import {noShow, result} from './scores.ts';

/** A match as the feed shows it. */
export const match = z
  .object({
    id,
    /** Of two copies of a match, the one with the higher revision is the newer. */
    revision: count,
    hostId: id,
    /** Like `opponent`, null for an onlooker until the result counts. */
    opponentId: id.nullable(),
    discipline: z.enum(disciplines),
    game: z.enum(games),
    targetKind: z.enum(targetKinds),
    targetValue: z.int().nullable(),
    targetText: z.string().nullable(),
    distanceHost: count.nullable(),
    distanceOpp: count.nullable(),
    inningsLimit: count.nullable(),
    hallId: id,
    startAt: instant,
    note: z.string().nullable(),
    mode: z.enum(modes),
    catMin: category,
    catMax: category,
    tablePayer: z.enum(tablePayers).nullable(),
    beginnersWelcome: z.boolean(),
    live: z.boolean(),
    liveUntil: instant.nullable(),
    state: z.enum(matchStates),
    /** Its host has another match within 2 hours, so it is out of the feed and can be taken only for another time. */
    hostBooked: z.boolean(),
    source: z.enum(matchSources),
    createdAt: instant,
    hall: hallSummary,
    host: playerSummary,
    opponent: playerSummary.nullable(),
    result: result.nullable(),
    /** The caller has a request waiting here. */
    asked: z.boolean(),
  })
  .meta({id: 'Match'});
export type Match = z.output<typeof match>;

export const joinRequest = z
  .object({
    id,
    matchId: id,
    playerId: id,
    state: z.enum(requestStates),
    ending: z.enum(requestEndings).nullable(),
    /** The start that was asked for, where it is not the post's. */
    startAt: instant.nullable(),
    createdAt: instant,
    remindedCount: count,
  })
  .meta({id: 'JoinRequest'});
export type JoinRequest = z.output<typeof joinRequest>;

/** A request with what the host needs to choose between the askers. */
export const requestCard = joinRequest
  .extend({
    player: playerSummary,
    tags: tagCounts,
    headToHead,
    /** The asker's general average at this carom game. */
    average: z.string().nullable(),
  })
  .meta({id: 'RequestCard'});
export type RequestCard = z.output<typeof requestCard>;

/** A match with the caller's part in it. What only its two players may know is empty for everyone else. */
export const matchDetail = match
  .extend({
    /** Which of the caller's lists holds it. */
    section: z.enum(['upcoming', 'history']).nullable(),
    challenged: playerSummary.nullable(),
    ending: z.enum(endings).nullable(),
    actions: z.array(z.enum(matchActions)),
    /** What waits for the caller's answer, and until when. */
    awaiting: z
      .object({
        kind: z.enum([
          'stillOn',
          'proposal',
          'result',
          'counterScore',
          'noShow',
          'report',
        ]),
        until: instant.nullable(),
      })
      .nullable(),
    myRequest: joinRequest.nullable(),
    /** For the host: how many requests wait. */
    pendingRequests: count,
    /** A cancel from this moment on goes on the record as late. Null where none can. */
    lateCancelFrom: instant.nullable(),
    /** When the joiner will be asked if it is still on, or after an early Yes reminded. Null once sent, or where the check is skipped. */
    stillOnAt: instant.nullable(),
    stillOn: z
      .object({
        kind: z.enum(['check', 'stillComing']),
        /** Who is asked: the joiner, or for "Still coming?" either player. */
        playerId: id.nullable(),
        askedAt: instant,
        releaseAt: instant.nullable(),
        confirmedAt: instant.nullable(),
      })
      .nullable(),
    /** A new start that waits for the other player's consent. */
    proposal: z.object({byId: id, startAt: instant}).nullable(),
    hallRetired: z.boolean(),
    messages: z.array(
      z.object({senderId: id, code: z.enum(messageCodes), sentAt: instant}),
    ),
    story: z.array(
      z.object({kind: z.enum(storyKinds), at: instant, actorId: id.nullable()}),
    ),
    noShows: z.array(noShow),
    /** Set while the result stands by `playerId`'s silence. They can appeal `until` then; it is null once they have. */
    resultAppeal: z
      .object({
        playerId: id,
        until: instant.nullable(),
        /** For its author and the moderators only. */
        reason: z.string().nullable(),
      })
      .nullable(),
    withModerators: z.boolean(),
    decision: z
      .object({
        outcome: z.enum(decisionOutcomes),
        reason: z.string(),
        at: instant,
      })
      .nullable(),
    myRating: z
      .object({
        stars: z.int(),
        tags: z.array(z.enum(tags)),
        comment: z.string().nullable(),
      })
      .nullable(),
  })
  .meta({id: 'MatchDetail'});
export type MatchDetail = z.output<typeof matchDetail>;

/** A write on a part of a match answers with the match too. */
export const withMatch = {match: matchDetail};
