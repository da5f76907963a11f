import {connection, sendWrite, useRead, willPass} from '@steka/client';
import {useEffect} from 'react';
import {useMe} from './account';
import {useAppDispatch, useAppSelector} from './hooks';
import {useSendKeptGames} from './keptGames/sending';
import {stayConnected} from './live';
import {followPushPermission} from './pushPermission';
import {useSettings} from './settings';
import {useClosedAppSync} from './useClosedAppSync';

const retryPause = 30_000;

/** Keeps the device and the server in step for as long as the app is open. */
export function useAccountSync(): void {
  const dispatch = useAppDispatch();
  const {locale} = useSettings();
  const offline = useAppSelector(connection.selectors.offline);
  const me = useMe();
  const playerId = me?.id;
  useRead('me', {});
  useClosedAppSync();

  useSendKeptGames();
  useEffect(() => dispatch(stayConnected), [dispatch]);
  useEffect(() => dispatch(followPushPermission), [dispatch]);

  const writable = Boolean(me) && !me?.suspended && !offline;
  // Only a change on this device is sent, so two phones in different languages do not undo each other.
  const stale = writable && me?.locale !== locale;
  useEffect(() => {
    if (!stale) {
      return;
    }
    async function send(): Promise<void> {
      const {error} = await dispatch(
        sendWrite({name: 'editProfile', input: {locale}}),
      );
      if (!willPass(error)) {
        clearInterval(timer);
      }
    }
    const timer = setInterval(send, retryPause);
    send();
    return () => clearInterval(timer);
    // eslint-disable-next-line react-hooks/exhaustive-deps
  }, [dispatch, playerId, writable, locale]);
}
