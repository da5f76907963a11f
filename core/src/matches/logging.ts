import type {LoggedGame} from '../contract/results.ts';
import {enforce} from '../refusals/index.ts';
import {loggedStartRefusal} from '../rules/post.ts';
import type {Category} from '../terms/categories.ts';
import type {Instant} from '../time/durations.ts';
import type {MatchFile} from './file.ts';
import {blankFile} from './posting.ts';
import {enterScore} from './results.ts';
import {checkedScore} from './scores.ts';
import {end, tellBoth, tellOther, type Turn} from './turn.ts';

export interface LogOrigin {
  id: string;
  hostId: string;
  cityId: string;
  hostCategory: Category;
  opponentCategory: Category;
}

/** A logged game is completed from the first, but counts for nothing until its result is confirmed. */
export function draftLog(
  origin: LogOrigin,
  game: LoggedGame,
  now: Instant,
): MatchFile {
  const {id, hostId, cityId, hostCategory, opponentCategory} = origin;
  const startAt = Date.parse(game.startAt);
  enforce(
    game.opponentId === hostId
      ? {code: 'chooseOpponent', field: 'opponentId'}
      : loggedStartRefusal(startAt, now),
  );
  const file = blankFile(
    {id, hostId, source: 'logged'},
    {...game, cityId, mode: 'direct'},
    Math.min(startAt, now),
    now,
  );
  return {
    ...file,
    match: {
      ...file.match,
      state: 'completed',
      opponentId: game.opponentId,
      hostCategory,
      opponentCategory,
    },
  };
}

export function publishLog(turn: Turn, game: LoggedGame): void {
  const {match} = turn;
  enterScore(turn, match.hostId, checkedScore(match, game));
  tellOther(turn, match.hostId, 'gameLogged');
}

export function lapseLog(turn: Turn): void {
  turn.result = null;
  end(turn, 'lapsed');
  tellBoth(turn, 'logLapsed');
}
