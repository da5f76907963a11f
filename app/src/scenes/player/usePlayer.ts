import {usePages, useRead, useWrite, type Read} from '@steka/client';
import type {MatchDetail, PlayerCard} from '@steka/core';
import {useMe} from 'data/account';
import {useAppNavigation, useParams, useSignedIn} from 'navigation/hooks';

const meetingsShown = 3;

interface PlayerView {
  card: Read<PlayerCard>;
  own: boolean;
  /** The latest confirmed matches against the player who is signed in. */
  meetings: MatchDetail[];
  challenge: () => void;
  logGame: () => void;
  follow: {
    toggle: () => void;
    busy: boolean;
    disabled: boolean;
    error: string | undefined;
  };
}

export function usePlayer(): PlayerView {
  const {id} = useParams('Player');
  const navigation = useAppNavigation();
  const signedIn = useSignedIn();
  const own = useMe()?.id === id;
  const card = useRead('player', {id});
  const history = usePages(
    'myMatches',
    {section: 'history', opponentId: id},
    {skip: own},
  );
  const write = useWrite(card.data?.following ? 'unfollow' : 'follow');
  return {
    card,
    own,
    meetings: history.items
      .filter(
        ({state, result}) =>
          state === 'completed' && result?.state === 'confirmed',
      )
      .slice(0, meetingsShown),
    challenge: () =>
      signedIn(() => navigation.navigate('PostGame', {challengedId: id})),
    logGame: () =>
      signedIn(() => navigation.navigate('LogGame', {opponentId: id})),
    follow: {...write, toggle: () => signedIn(() => write.run({id}))},
  };
}
