import {useFocusEffect} from '@react-navigation/native';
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
import {boardOfGame, rulesOf, type KeptGame} from 'data/keptGames/game';
import {keptGames} from 'data/keptGames/slice';
import {useT} from 'i18n';
import {useParams} from 'navigation/hooks';
import {AccessibilityInfo, useWindowDimensions} from 'react-native';
import {haptic} from 'services/haptics';
import {keepAwake} from 'services/keepAwake';
import type {Feedback} from 'services/types';

export interface Table {
  game: KeptGame;
  rules: BoardRules;
  board: Board;
  names: Record<Side, string>;
  /** Nothing has been tapped yet. */
  fresh: boolean;
  /** The target is in words, so the players say when it is over. */
  openEnded: boolean;
  sideways: boolean;
  /** The window is short for its way up, so the small print gives way to the numerals. */
  small: boolean;
  allows: (tap: Tap) => boolean;
  tap: (tap: Tap) => void;
  undo: () => void;
  setHouse: (house: Partial<HouseRules>) => void;
  swapOpener: () => void;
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

export function useTable(game: KeptGame): Table {
  const t = useT();
  const dispatch = useAppDispatch();
  const myName = useMe()?.displayName ?? t('common.you');
  const {width, height} = useWindowDimensions();
  useFocusEffect(keepAwake);

  const {id} = game;
  const rules = rulesOf(game);
  const board = boardOfGame(game);
  const names = namesAtTable(myName, game.rival.name, t('common.you'));
  const setHouse = (house: Partial<HouseRules>): void => {
    dispatch(keptGames.actions.ruled({id, house}));
  };
  return {
    game,
    rules,
    board,
    names,
    fresh: game.taps.length === 0,
    openEnded: !distancesOf(rules),
    sideways: width > height,
    small: Math.max(width, height) < roomyLength,
    allows: tap => afterTap(rules, board, tap) !== null,
    tap(tap) {
      const after = afterTap(rules, board, tap);
      haptic(feelOf(board, after));
      if (after) {
        dispatch(keptGames.actions.tapped({id, tap, at: Date.now()}));
        AccessibilityInfo.announceForAccessibility(
          `${names.host} ${after.score.host}, ${names.opp} ${after.score.opp}`,
        );
      }
    },
    undo() {
      haptic('thud');
      dispatch(keptGames.actions.undone({id}));
    },
    setHouse,
    swapOpener: () => setHouse({opener: otherSide(rules.opener)}),
  };
}
