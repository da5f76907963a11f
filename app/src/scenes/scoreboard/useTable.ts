import {useFocusEffect} from '@react-navigation/native';
import {SHOULD_AUTOBATCH} from '@reduxjs/toolkit';
import {
  afterTap,
  distancesOf,
  otherSide,
  type Board,
  type BoardRules,
  type HouseRules,
  type Side,
  type Tap,
} from '@steka/core';
import {useMe} from 'data/account';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {
  boardOfGame,
  isHandedIn,
  rulesOf,
  type KeptGame,
} from 'data/keptGames/game';
import {gameIn, keptGames} from 'data/keptGames/slice';
import type {AppThunk} from 'data/store';
import {useT} from 'i18n';
import {useParams} from 'navigation/hooks';
import {useMemo} from 'react';
import {AccessibilityInfo, useWindowDimensions} from 'react-native';
import {haptic} from 'services/haptics';
import {keepAwake} from 'services/keepAwake';
import type {Feedback} from 'services/types';

/** They stay the same from tap to tap, so a tap redraws only what it changes. */
export interface TableActions {
  tap: (tap: Tap) => void;
  undo: () => void;
  setHouse: (house: Partial<HouseRules>) => void;
  swapOpener: () => void;
}

export interface Table extends TableActions {
  game: KeptGame;
  rules: BoardRules;
  board: Board;
  names: Record<Side, string>;
  /** Nothing has been tapped yet. */
  fresh: boolean;
  handedIn: boolean;
  /** The target is in words, so the players say when it is over. */
  openEnded: boolean;
  sideways: boolean;
  /** The window is short for its way up, so the small print gives way to the numerals. */
  small: boolean;
  allows: (tap: Tap) => boolean;
}

const roomyLength = 740;

const firstName = (name: string): string => name.split(' ')[0] ?? name;

/** Two people at one table know each other by first name, and that can be set large. */
function namesAtTable(
  mine: string,
  theirs: string,
  you: string,
): Record<Side, string> {
  const [host, opp] = [firstName(mine), firstName(theirs)];
  return {host: host === opp ? you : host, opp};
}

/** A point, a change of turn and the end each feel different, so nobody has to look. */
function feelOf(before: Board, after: Board | null): Feedback {
  if (!after) {
    return 'error';
  }
  if (after.phase !== before.phase) {
    return 'success';
  }
  return after.turn === before.turn ? 'tick' : 'thud';
}

/** Undefined unless this phone keeps the game for this player. One that is then dropped stays while the scene slides away. */
export function useShownGame(): KeptGame | undefined {
  const {id} = useParams('Scoreboard');
  // With nobody signed in, the scene is open only because its player's session expired in mid-game.
  const myId = useMe()?.id;
  return useAppSelector(
    state =>
      state.keptGames.games.find(
        game => game.id === id && (!myId || game.ownerId === myId),
      ),
    (shown, next) => next === shown || !next,
  );
}

/** Reads the game at the moment of the tap, so the handler need not change with it. */
const play =
  (id: string, tap: Tap): AppThunk<Board | null> =>
  (dispatch, getState) => {
    const game = gameIn(getState().keptGames, id);
    if (!game) {
      return null;
    }
    const before = boardOfGame(game);
    const after = afterTap(rulesOf(game), before, tap);
    haptic(feelOf(before, after));
    if (after) {
      const scores = tap.kind === 'point' || tap.kind === 'frame';
      dispatch({
        ...keptGames.actions.tapped({id, tap, at: Date.now()}),
        // The numerals listen for themselves, so the rest can wait until they are painted.
        // A new phase cannot: its guard must be up before the next tap.
        meta: {[SHOULD_AUTOBATCH]: scores && after.phase === before.phase},
      });
    }
    return after;
  };

export function useTable(game: KeptGame): Table {
  const t = useT();
  const dispatch = useAppDispatch();
  const myName = useMe()?.displayName ?? t('common.you');
  const {width, height} = useWindowDimensions();
  useFocusEffect(keepAwake);

  const {id} = game;
  const rules = rulesOf(game);
  const board = boardOfGame(game);
  const {host, opp} = namesAtTable(myName, game.rival.name, t('common.you'));
  const {opener} = rules;
  const actions = useMemo<TableActions>(() => {
    const setHouse = (house: Partial<HouseRules>): void => {
      dispatch(keptGames.actions.ruled({id, house}));
    };
    return {
      tap(tap) {
        const score = dispatch(play(id, tap))?.score;
        if (score) {
          AccessibilityInfo.announceForAccessibility(
            `${host} ${score.host}, ${opp} ${score.opp}`,
          );
        }
      },
      undo() {
        haptic('thud');
        dispatch(keptGames.actions.undone({id}));
      },
      setHouse,
      swapOpener: () => setHouse({opener: otherSide(opener)}),
    };
  }, [dispatch, id, host, opp, opener]);
  return {
    ...actions,
    game,
    rules,
    board,
    names: {host, opp},
    fresh: game.taps.length === 0,
    handedIn: isHandedIn(game),
    openEnded: !distancesOf(rules),
    sideways: width > height,
    small: Math.max(width, height) < roomyLength,
    allows: tap => afterTap(rules, board, tap) !== null,
  };
}
