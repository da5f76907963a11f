import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {signedOut, writeAnswered} from '@steka/client';
import {
  otherSide,
  type HouseRules,
  type Instant,
  type Side,
  type Tap,
} from '@steka/core';
import {
  isHandedIn,
  isUnsent,
  type Delivery,
  type KeptGame,
  type Pairing,
} from './game';

interface KeptGames {
  /** Each stays with its player through a sign-out or an expired session, and is shown to nobody else. */
  games: KeptGame[];
  /** The last hall and terms for each rival, latest first. */
  pairings: Pairing[];
}

type About<Payload = object> = PayloadAction<{id: string} & Payload>;

const pairingsKept = 30;

const samePlayers = (one: Pairing, other: Pairing): boolean =>
  one.ownerId === other.ownerId && one.rival.id === other.rival.id;

const nextOpener = ({taps, house}: KeptGame): Side =>
  taps.length > 0 ? otherSide(house.opener) : house.opener;

function remember(state: KeptGames, pairing: Pairing): void {
  const {ownerId, rival, hallId, terms} = pairing;
  const others = state.pairings.filter(known => !samePlayers(known, pairing));
  state.pairings = [{ownerId, rival, hallId, terms}, ...others].slice(
    0,
    pairingsKept,
  );
}

export const gameIn = ({games}: KeptGames, id: string): KeptGame | undefined =>
  games.find(game => game.id === id);

/** A game that may be on its way must not change, or a second try would not be the same write. */
function openGameIn(state: KeptGames, id: string): KeptGame | undefined {
  const game = gameIn(state, id);
  return game && !isHandedIn(game) ? game : undefined;
}

export const keptGames = createSlice({
  name: 'keptGames',
  initialState: (): KeptGames => ({games: [], pairings: []}),
  reducers: {
    opened(state, {payload}: PayloadAction<KeptGame>) {
      const last = state.games.findLast(game => samePlayers(game, payload));
      // The next game of an evening is played by the same rules, and the other player opens it.
      const house =
        payload.another && last
          ? {...last.house, opener: nextOpener(last)}
          : payload.house;
      state.games = [...state.games.filter(isUnsent), {...payload, house}];
      remember(state, payload);
    },
    paired(state, {payload}: PayloadAction<Pairing>) {
      remember(state, payload);
    },
    tapped(state, {payload: {id, tap, at}}: About<{tap: Tap; at: Instant}>) {
      const game = openGameIn(state, id);
      if (game) {
        game.startedAt = game.taps.length === 0 ? at : game.startedAt;
        // A copy, since a board is remembered by its tap.
        game.taps.push({...tap});
      }
    },
    undone(state, {payload: {id}}: About) {
      const game = openGameIn(state, id);
      if (game) {
        game.taps.pop();
        game.delivery = null;
      }
    },
    ruled(state, {payload: {id, house}}: About<{house: Partial<HouseRules>}>) {
      const game = openGameIn(state, id);
      if (game) {
        Object.assign(game.house, house);
      }
    },
    /** `asAnother` logs a game that its match cannot take, or insists on a log that looks like a repeat. */
    queued(
      state,
      {payload: {id, asAnother, at}}: About<{asAnother: boolean; at: Instant}>,
    ) {
      const game = openGameIn(state, id);
      if (game) {
        game.delivery = {state: 'waiting'};
        game.queuedAt = at;
        if (asAnother) {
          Object.assign(game, game.match ? {match: null} : {another: true});
        }
      }
    },
    answered(state, {payload: {id, delivery}}: About<{delivery: Delivery}>) {
      const game = gameIn(state, id);
      if (game) {
        game.delivery = delivery;
        game.refusals += Number(delivery.state === 'refused');
      }
    },
    discarded(state, {payload: {id}}: About) {
      state.games = state.games.filter(game => game.id !== id);
    },
    ownerDeleted: ({games, pairings}, {payload: {id}}: About) => ({
      games: games.filter(({ownerId}) => ownerId !== id),
      pairings: pairings.filter(({ownerId}) => ownerId !== id),
    }),
  },
  extraReducers: builder =>
    builder
      .addCase(writeAnswered, (state, {payload: {call}}) => {
        if (call.name === 'block') {
          state.pairings = state.pairings.filter(
            ({rival}) => rival.id !== call.input.id,
          );
        }
      })
      .addCase(signedOut, (state, {payload}) =>
        payload.expired
          ? state
          : {games: state.games.filter(isUnsent), pairings: []},
      ),
});
