import {shallowEqual} from 'react-redux';
import {useAppSelector} from '../hooks';
import type {AppState} from '../store';
import {isUnsent, type KeptGame, type Pairing} from './game';

const ownIn = <Item extends Pairing>(state: AppState, items: Item[]): Item[] =>
  items.filter(({ownerId}) => ownerId === state.account.me?.id);

export const unsentGames = (state: AppState): KeptGame[] =>
  ownIn(state, state.keptGames.games).filter(isUnsent);

/** Only the id, so that a tap on the scoreboard does not redraw the match beneath it. */
export function useGameIdFor(
  matchId: string,
  rivalId: string | undefined,
): string | undefined {
  return useAppSelector(
    state =>
      unsentGames(state).find(
        ({match, rival}) => match?.id === matchId && rival.id === rivalId,
      )?.id,
  );
}

/** The player's recent rivals, latest first, each with the last hall and terms. */
export function usePairings(): Pairing[] {
  return useAppSelector(
    state => ownIn(state, state.keptGames.pairings),
    shallowEqual,
  );
}
