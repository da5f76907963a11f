import {usePages, useRead} from '@steka/client';
import {useEffect} from 'react';
import {AppState as DeviceState} from 'react-native';
import {useMe} from './account';
import {useAppDispatch, useAppSelector} from './hooks';
import {startLookout} from './lookout';
import {scheduleReminders} from './pushes';
import {useSettings} from './settings';
import {pushes} from './state';

/** Keeps ready what the device does by itself once the app is closed. */
export function useClosedAppSync(): void {
  const dispatch = useAppDispatch();
  const {locale} = useSettings();
  const playerId = useMe()?.id;
  const {permission, punctual} = useAppSelector(state => state.pushes);
  // Reminders and clash warnings need every match, not the first page.
  const upcoming = usePages('myMatches', {section: 'upcoming'}, {all: true});
  const asked = useRead('myRequests', {}).data?.outgoing;
  const ready =
    permission === 'granted' && upcoming.complete && !upcoming.error;

  // A reminder keeps the kind of alarm that it was set with, so a change of `punctual` sets it again.
  useEffect(() => {
    if (playerId && ready && asked) {
      scheduleReminders([...asked, ...upcoming.items], {playerId, locale});
    }
  }, [playerId, ready, punctual, asked, upcoming.items, locale]);

  useEffect(() => {
    if (!playerId) {
      return;
    }
    const start = async (): Promise<void> => {
      const looksWhenClosed =
        (await startLookout({playerId, locale})) === 'done';
      dispatch(pushes.actions.changed({looksWhenClosed}));
    };
    start();
    // The player may be back from the phone's settings.
    const waking = DeviceState.addEventListener(
      'change',
      state => state === 'active' && start(),
    );
    return () => waking.remove();
  }, [dispatch, playerId, locale]);
}
