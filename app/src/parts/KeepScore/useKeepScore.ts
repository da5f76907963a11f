import {StackActions} from '@react-navigation/native';
import {windows, type MatchDetail} from '@steka/core';
import type {IconName} from 'components/Icon';
import {useMe} from 'data/account';
import {useNow} from 'data/clock';
import {useAppDispatch} from 'data/hooks';
import {pairingOf, type KeptGame} from 'data/keptGames/game';
import {useGameIdFor} from 'data/keptGames/hooks';
import {newGame} from 'data/keptGames/opening';
import {keptGames} from 'data/keptGames/slice';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';

export interface KeepScore {
  /** Its own game, or the next one once its score is in. */
  game: 'this' | 'another';
  /** The game is being played, or is about to be. */
  atHand: boolean;
  button: {label: string; icon: IconName; onPress: () => void};
}

/** Too soon to ask how it went. */
export function useJustStarted(match: MatchDetail): boolean {
  const now = useNow();
  return (
    match.awaiting?.kind === 'report' &&
    match.story.at(-1)?.kind !== 'withdrawn' &&
    now < Date.parse(match.startAt) + windows.justStarted
  );
}

export function useOpenScoreboard(
  how: 'push' | 'replace',
): (game: KeptGame) => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return game => {
    dispatch(keptGames.actions.opened(game));
    navigation.dispatch(StackActions[how]('Scoreboard', {id: game.id}));
  };
}

/** The way from a match to the scoreboard, where there is one. */
export function useKeepScore(match: MatchDetail): KeepScore | undefined {
  const t = useT();
  const navigation = useAppNavigation();
  const open = useOpenScoreboard('push');
  const now = useNow();
  const justStarted = useJustStarted(match);
  const me = useMe();
  const pairing = pairingOf(match, me?.id ?? '');
  const keptId = useGameIdFor(match.id, pairing?.rival.id);
  const {id, state, result, startAt} = match;
  const sinceStart = now - Date.parse(startAt);
  if (!pairing || match.ending || me?.suspended) {
    return undefined;
  }
  if (result) {
    return result.played && sinceStart < windows.evening
      ? {
          game: 'another',
          atHand: !match.withModerators,
          button: {
            label: t('scoreboard.another'),
            icon: 'repeat',
            onPress: () => open(newGame(pairing, {another: true})),
          },
        }
      : undefined;
  }
  const hosting = pairing.ownerId === match.hostId ? 'host' : 'opp';
  return {
    game: 'this',
    atHand:
      keptId !== undefined ||
      (state === 'confirmed' ? sinceStart > -windows.clash : justStarted),
    button: {
      label: t(keptId ? 'scoreboard.resume' : 'scoreboard.open'),
      icon: 'play',
      onPress: () =>
        keptId
          ? navigation.navigate('Scoreboard', {id: keptId})
          : open(newGame(pairing, {match: {id, hosting, startAt}})),
    },
  };
}
