import {useRead, type Loading} from '@steka/client';
import type {Rankings} from '@steka/core';
import {useMe} from 'data/account';
import {useCities} from 'data/cities';
import {useState} from 'react';

export const boards = ['players', 'halls'] as const;
type Board = (typeof boards)[number];
export type Entry = Rankings[Board][number] & {place: number};

interface RankingsState {
  myId: string | undefined;
  cityName: (id: string) => string;
  board: Board;
  setBoard: (board: Board) => void;
  list: Loading & {items: Entry[]};
  /** Undefined until it is known. */
  mine: Rankings['mine'] | undefined;
}

export function useRankings(): RankingsState {
  const [board, setBoard] = useState<Board>('players');
  const {data, ...loading} = useRead('rankings', {});
  const entries: Rankings[Board][number][] = data?.[board] ?? [];
  const items = entries.map(entry => ({
    ...entry,
    // Equal counts share a place.
    place: entries.findIndex(({matches}) => matches === entry.matches) + 1,
  }));
  return {
    myId: useMe()?.id,
    cityName: useCities().cityName,
    board,
    setBoard,
    list: {...loading, items},
    mine: data?.mine,
  };
}
