import {useIsFocused} from '@react-navigation/native';
import {sendWrite, usePages} from '@steka/client';
import {noticeText, type MatchDetail, type Notice} from '@steka/core';
import {useAppDispatch} from 'data/hooks';
import {useLocale} from 'i18n';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

/** After these the game looks freshly posted, and only the notice says what happened. */
const reopenings: Notice['kind'][] = [
  'seatLost',
  'seatReleased',
  'seatGivenBack',
];

function useInSight(): boolean {
  const [awake, setAwake] = useState(AppState.currentState === 'active');
  useEffect(() => {
    const waking = AppState.addEventListener('change', state =>
      setAwake(state === 'active'),
    );
    return () => waking.remove();
  }, []);
  return useIsFocused() && awake;
}

/** Looking at a match reads its notices. Gives the reason why the game is open again, if it is. */
export function useMatchNews({id, state}: MatchDetail): string | undefined {
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const inSight = useInSight();
  const latest = usePages('myNotices', {}).items.find(
    ({matchId}) => matchId === id,
  );

  const upToId = inSight && latest?.read === false ? latest.id : undefined;
  useEffect(() => {
    if (upToId) {
      dispatch(sendWrite({name: 'readNotices', input: {upToId, matchId: id}}));
    }
  }, [dispatch, id, upToId]);

  return latest && state === 'open' && reopenings.includes(latest.kind)
    ? noticeText(latest, Date.now(), locale).title
    : undefined;
}
