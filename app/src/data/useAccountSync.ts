import {connection, sendWrite, usePages, useRead} from '@steka/client';
import {useEffect} from 'react';
import {pushGateway} from 'services/pushGateway';
import {useMe} from './account';
import {useAppDispatch, useAppSelector} from './hooks';
import {useSendKeptGames} from './keptGames/sending';
import {stayConnected} from './live';
import {followPushPermission} from './pushPermission';
import {scheduleStillOnPrompts} from './pushes';
import {useSettings} from './settings';

/** Keeps the device and the server in step for as long as the app is open. */
export function useAccountSync(): void {
  const dispatch = useAppDispatch();
  const {locale} = useSettings();
  const offline = useAppSelector(connection.selectors.offline);
  const me = useMe();
  const playerId = me?.id;
  const permitted = useAppSelector(
    state => state.pushes.permission === 'granted',
  );
  const punctual = useAppSelector(state => state.pushes.punctual);
  useRead('me', {});
  // Still-on prompts and clash warnings need every match, not the first page.
  const upcoming = usePages('myMatches', {section: 'upcoming'}, {all: true});
  const known = upcoming.complete && !upcoming.error;

  useSendKeptGames();
  useEffect(() => dispatch(stayConnected), [dispatch]);
  useEffect(() => dispatch(followPushPermission), [dispatch]);

  // A prompt keeps the kind of alarm that it was set with, so a change of `punctual` sets it again.
  useEffect(() => {
    if (playerId && known && permitted) {
      scheduleStillOnPrompts(upcoming.items, playerId, locale);
    }
  }, [playerId, known, permitted, punctual, upcoming.items, locale]);

  const writable = Boolean(me) && !me?.suspended && !offline;
  useEffect(() => {
    if (writable) {
      pushGateway.registerToken().then(pushToken => {
        const input = {pushToken};
        dispatch(sendWrite({name: 'registerPushToken', input}));
      });
    }
  }, [dispatch, playerId, writable]);

  // Only a change on this device is sent, so two phones in different languages do not undo each other.
  const stale = writable && me?.locale !== locale;
  useEffect(() => {
    if (stale) {
      dispatch(sendWrite({name: 'editProfile', input: {locale}}));
    }
    // eslint-disable-next-line react-hooks/exhaustive-deps
  }, [dispatch, playerId, writable, locale]);
}
