import {
  afterTap,
  boardOf,
  disciplineOf,
  targetHostedBy,
  type Board,
  type BoardRules,
  type Game,
  type HouseRules,
  type Instant,
  type Match,
  type Refusal,
  type Side,
  type Tap,
  type Target,
} from '@steka/core';

/** Whom a player meets, where and on what terms. The player is the host here, whoever hosts the match. */
export interface Pairing {
  ownerId: string;
  rival: {id: string; name: string};
  hallId: string;
  terms: Target & {game: Game};
}

export type Delivery =
  | {state: 'waiting'}
  | {state: 'refused'; refusal: Refusal}
  | {
      state: 'sent';
      result: 'pending' | 'confirmed' | 'disputed';
    };

/** A game on the scoreboard, from its first tap until the server has it. */
export interface KeptGame extends Pairing {
  id: string;
  /** The match that gets the result. Without one, the game is logged. */
  match: {id: string; hosting: Side; startAt: string} | null;
  /** The player has said that it is not the game before it, even if it ends the same. */
  another: boolean;
  startedAt: Instant;
  house: HouseRules;
  taps: Tap[];
  /** Null until the player sends it. */
  delivery: Delivery | null;
  /** When the player last sent it. */
  queuedAt: Instant;
  /** How often the server has refused it. Only then may it go under a new idempotency key. */
  refusals: number;
}

export function rulesOf({terms, house}: KeptGame): BoardRules {
  return {...terms, ...house, discipline: disciplineOf(terms.game)};
}

/** By its last tap. A tap is never edited, so what came before it is the same too. */
const boards = new WeakMap<Tap, {house: HouseRules; board: Board}>();

/** Each tap is played once, so the hundredth inning answers as fast as the first. */
export function boardOfGame(game: KeptGame): Board {
  const {taps, house} = game;
  const rules = rulesOf(game);
  const played = taps.findLastIndex(tap => boards.get(tap)?.house === house);
  const last = taps[played];
  let board = (last && boards.get(last)?.board) ?? boardOf(rules, []);
  for (const tap of taps.slice(played + 1)) {
    board = afterTap(rules, board, tap) ?? board;
    boards.set(tap, {house, board});
  }
  return board;
}

/** It holds something that the server does not have. */
export const isUnsent = ({taps, delivery}: KeptGame): boolean =>
  taps.length > 0 && delivery?.state !== 'sent';

/** Sent, or waiting to be. */
export const isHandedIn = ({delivery}: KeptGame): boolean =>
  delivery !== null && delivery.state !== 'refused';

/** Null unless the player has an opponent in the match who can still be played. */
export function pairingOf(match: Match, myId: string): Pairing | null {
  const hosting = match.hostId === myId;
  const rival = hosting ? match.opponent : match.host;
  return rival && !rival.former && (hosting || match.opponentId === myId)
    ? {
        ownerId: myId,
        rival: {id: rival.id, name: rival.displayName},
        hallId: match.hallId,
        terms: {game: match.game, ...targetHostedBy(match, myId)},
      }
    : null;
}

/** The server takes no result before the start of its match. */
export const isEarly = ({match}: KeptGame, now: Instant): boolean =>
  match !== null && now < Date.parse(match.startAt);
