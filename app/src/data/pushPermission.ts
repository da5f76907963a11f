import {AppState as DeviceState} from 'react-native';
import {pushGateway} from 'services/pushGateway';
import {api} from './api';
import type {WriteName} from './endpoints';
import {listen} from './listeners';
import {connection} from './state';
import type {AppThunk} from './store';

/** After these a player expects news, so the question makes sense to them. */
const awaitingNews: WriteName[] = [
  'postMatch',
  'askToJoin',
  'claimMatch',
  'saveSearch',
  'starHall',
  'createSlot',
];

export const askForPushes: AppThunk<Promise<void>> = async dispatch => {
  const pushPermission = await pushGateway.requestPermission();
  dispatch(connection.actions.changed({pushPermission}));
};

/** Keeps the permission current, also after a visit to the phone's settings, and asks for it when it first matters. */
export const followPushPermission: AppThunk<() => void> = (
  dispatch,
  getState,
) => {
  async function read(): Promise<void> {
    const pushPermission = await pushGateway.permission();
    const punctual = await pushGateway.isPunctual();
    dispatch(connection.actions.changed({pushPermission, punctual}));
  }

  read();
  const waking = DeviceState.addEventListener('change', read);
  const stop = listen({
    matcher: api.endpoints.write.matchFulfilled,
    effect({meta}) {
      if (
        getState().connection.pushPermission === 'undecided' &&
        awaitingNews.includes(meta.arg.originalArgs.name)
      ) {
        dispatch(askForPushes);
      }
    },
  });
  return () => {
    waking.remove();
    stop();
  };
};
