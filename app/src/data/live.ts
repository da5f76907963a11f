import {connection, goLive, heard} from '@steka/client';
import {AppState as DeviceState} from 'react-native';
import {watchNetwork} from 'services/network';
import {listen} from './listeners';
import {showNotice} from './pushes';
import {localeOf} from './settings';
import type {AppThunk} from './store';

/** Joins the client's socket to the device: its network, its waking and its notifications. */
export const stayConnected: AppThunk<() => void> = (dispatch, getState) => {
  const live = dispatch(goLive);
  const waking = DeviceState.addEventListener('change', state => {
    if (state === 'active') {
      live.reconnect();
    }
  });
  const stops = [
    live.stop,
    () => waking.remove(),
    watchNetwork(deviceOnline =>
      dispatch(connection.actions.changed({deviceOnline})),
    ),
    listen({
      actionCreator: heard,
      effect({payload: {event}}) {
        if (event.type === 'notice') {
          showNotice(event.notice, localeOf(getState()));
        }
      },
    }),
  ];
  return () => stops.forEach(stop => stop());
};
