import {writeAnswered, type EndpointName} from '@steka/client';
import {AppState as DeviceState} from 'react-native';
import {pushGateway} from 'services/pushGateway';
import {listen} from './listeners';
import {pushes} from './state';
import type {AppThunk} from './store';

/** After these a player expects news, so the question makes sense to them. */
const awaitingNews: EndpointName[] = [
  'postMatch',
  'askToJoin',
  'claimMatch',
  'saveSearch',
  'starHall',
  'createSlot',
];

export const askForPushes: AppThunk<Promise<void>> = async dispatch => {
  const permission = await pushGateway.requestPermission();
  dispatch(pushes.actions.changed({permission}));
};

/** Keeps the permission current, also after a visit to the phone's settings, and asks for it when it first matters. */
export const followPushPermission: AppThunk<() => void> = (
  dispatch,
  getState,
) => {
  async function read(): Promise<void> {
    const permission = await pushGateway.permission();
    const punctual = await pushGateway.isPunctual();
    dispatch(pushes.actions.changed({permission, punctual}));
  }

  read();
  const waking = DeviceState.addEventListener('change', read);
  const stop = listen({
    actionCreator: writeAnswered,
    effect({payload}) {
      if (
        getState().pushes.permission === 'undecided' &&
        awaitingNews.includes(payload.call.name)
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
