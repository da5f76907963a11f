import {useRead, type Loading} from '@steka/client';
import type {Rankings} from '@steka/core';
import {useCities} from 'data/cities';
import {useState} from 'react';

export type Board = keyof Rankings;
type Entry = Rankings[Board][number];

interface RankingsState {
  cityName: (id: string) => string;
  board: Board;
  setBoard: (board: Board) => void;
  list: Loading & {items: Entry[]};
  /** Equal counts share a place. */
  placeOf: (entry: Entry) => number;
}

export function useRankings(): RankingsState {
  const [board, setBoard] = useState<Board>('players');
  const {data, ...loading} = useRead('rankings', {});
  const items: Entry[] = data?.[board] ?? [];
  return {
    cityName: useCities().cityName,
    board,
    setBoard,
    list: {...loading, items},
    placeOf: ({matches}) =>
      items.findIndex(entry => entry.matches === matches) + 1,
  };
}
