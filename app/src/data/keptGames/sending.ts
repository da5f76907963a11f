import {
  connection,
  request,
  sendWrite,
  willPass,
  type Call,
  type Outcome,
} from '@steka/client';
import {
  scoreOfBoard,
  toIso,
  windows,
  type Instant,
  type MatchDetail,
  type Refusal,
  type Result,
} from '@steka/core';
import {useEffect} from 'react';
import {shallowEqual} from 'react-redux';
import {useAppDispatch, useAppSelector} from '../hooks';
import type {AppState, AppThunk} from '../store';
import {
  boardOfGame,
  isEarly,
  pairingOf,
  rulesOf,
  type Delivery,
  type KeptGame,
} from './game';
import {unsentGames} from './hooks';
import {keptGames} from './slice';

const retryPause = 10_000;

const waitingGames = (state: AppState): KeptGame[] =>
  unsentGames(state).filter(({delivery}) => delivery?.state === 'waiting');

/** The same game always makes the same write under the same key, so no crash or lost answer can send it twice. */
function writeOf(
  game: KeptGame,
  now: Instant,
): Call<'reportResult' | 'logGame'> | null {
  const {match, rival, ownerId} = game;
  const idempotencyKey = `${game.id}-${game.refusals}`;
  const score = scoreOfBoard(
    rulesOf(game),
    boardOfGame(game),
    {host: ownerId, opp: rival.id},
    match?.hosting ?? 'host',
  );
  if (!score) {
    return null;
  }
  return match
    ? {name: 'reportResult', input: {id: match.id, ...score}, idempotencyKey}
    : {
        name: 'logGame',
        input: {
          ...game.terms,
          ...score,
          opponentId: rival.id,
          hallId: game.hallId,
          startAt: toIso(game.startedAt),
          // Once the server has forgotten the key, only its check for an equal game can stop a second copy.
          another: game.another && now < game.queuedAt + windows.idempotency,
        },
        idempotencyKey,
      };
}

function sentAs(answer: Result | MatchDetail): Delivery {
  const result = 'matchId' in answer ? answer : answer.result;
  return {state: 'sent', result: result?.state ?? 'pending'};
}

/** While a game waits for its start, the seat may go to someone else, who must not get its score. */
const rivalRefusal =
  ({match, ownerId, rival}: KeptGame): AppThunk<Promise<Refusal | undefined>> =>
  async dispatch => {
    if (!match) {
      return undefined;
    }
    const {data, error} = await dispatch(
      request({name: 'match', input: {id: match.id}}),
    );
    const seated = data && pairingOf(data as MatchDetail, ownerId)?.rival.id;
    return error ?? (seated === rival.id ? undefined : {code: 'matchOver'});
  };

const onTheirWay = new Set<string>();

const send =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    // It may have been discarded, or its player signed out, while the game before it was on its way.
    const game = waitingGames(getState()).find(waiting => waiting.id === id);
    const write =
      game && !isEarly(game, Date.now()) && writeOf(game, Date.now());
    if (!game || !write || onTheirWay.has(id)) {
      return;
    }
    onTheirWay.add(id);
    const refusal = await dispatch(rivalRefusal(game));
    const {data, error}: Outcome = refusal
      ? {error: refusal}
      : await dispatch(sendWrite(write));
    onTheirWay.delete(id);
    if (!willPass(error) && error?.code !== 'notStarted') {
      const delivery: Delivery = error
        ? {state: 'refused', refusal: error}
        : sentAs(data as Result | MatchDetail);
      dispatch(keptGames.actions.answered({id, delivery}));
    }
  };

/** Sends the finished games, whichever scene is open. */
export function useSendKeptGames(): void {
  const dispatch = useAppDispatch();
  const offline = useAppSelector(connection.selectors.offline);
  const waitingIds = useAppSelector(
    state => waitingGames(state).map(({id}) => id),
    shallowEqual,
  );
  useEffect(() => {
    if (offline || waitingIds.length === 0) {
      return;
    }
    async function sendAll(): Promise<void> {
      for (const id of waitingIds) {
        await dispatch(send(id));
      }
    }
    sendAll();
    const timer = setInterval(sendAll, retryPause);
    return () => clearInterval(timer);
  }, [dispatch, offline, waitingIds]);
}
