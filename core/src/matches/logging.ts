import type {LoggedGame} from '../contract/results.ts';
import {enforce} from '../refusals/index.ts';
import {loggedStartRefusal} from '../rules/post.ts';
import type {Category} from '../terms/categories.ts';
import type {Instant} from '../time/durations.ts';
import type {WholeMatch} from './wholeMatch.ts';
import {isWaitingLog} from './cancelling.ts';
import {blankMatch} from './posting.ts';
import {enterScore} from './results.ts';
import {checkedScore} from './scores.ts';
import {end, tellBoth, tellOther, type MatchUpdate} from './update.ts';

export interface LogOrigin {
  id: string;
  hostId: string;
  cityId: string;
  hostCategory: Category;
  opponentCategory: Category;
  /** Of games with one start, the one entered later comes later. */
  createdAt: Instant;
}

/** A logged game is completed from the first, but counts for nothing until its result is confirmed. */
export function draftLog(
  origin: LogOrigin,
  game: LoggedGame,
  now: Instant,
): WholeMatch {
  const {id, hostId, cityId, hostCategory, opponentCategory, createdAt} =
    origin;
  const startAt = Date.parse(game.startAt);
  enforce(
    game.opponentId === hostId
      ? {code: 'chooseOpponent', field: 'opponentId'}
      : loggedStartRefusal(startAt, now),
  );
  const whole = blankMatch(
    {id, hostId, source: 'logged'},
    {...game, cityId, mode: 'direct'},
    Math.min(startAt, now),
    now,
  );
  return {
    ...whole,
    match: {
      ...whole.match,
      createdAt,
      state: 'completed',
      opponentId: game.opponentId,
      hostCategory,
      opponentCategory,
    },
  };
}

export function publishLog(update: MatchUpdate, game: LoggedGame): void {
  const {match} = update;
  enterScore(update, match.hostId, checkedScore(match, game));
  tellOther(update, match.hostId, 'gameLogged');
}

export function lapseLog(update: MatchUpdate): void {
  update.result = null;
  end(update, 'lapsed');
  tellBoth(update, 'logLapsed');
}

/** For a player who has left, and so will never confirm it. */
export function lapseLogAwaiting(update: MatchUpdate, playerId: string): void {
  if (isWaitingLog(update) && update.result?.reporterId !== playerId) {
    lapseLog(update);
  }
}
