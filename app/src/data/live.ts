import type {FeedFilter, Match, Page, ServerEvent} from '@steka/core';
import {AppState as DeviceState} from 'react-native';
import {watchNetwork} from 'services/network';
import {api} from './api';
import {waitAfter} from './backoff';
import {placeInFeed} from './feedCache';
import {listen} from './listeners';
import {showNotice} from './pushes';
import {allReads, staleAfter} from './refreshes';
import {localeOf} from './settings';
import {openSocket, type LiveSocket} from './socket';
import {connection, saved} from './state';
import type {AppThunk} from './store';

const redrawCard =
  (matchId: string, match: Match | null): AppThunk<void> =>
  (dispatch, getState) => {
    for (const call of api.util.selectCachedArgsForQuery(getState(), 'pages')) {
      if (call.name === 'feed') {
        dispatch(
          api.util.updateQueryData('pages', call, ({pages}) => {
            const filter = call.input as FeedFilter;
            placeInFeed(pages as Page<Match>[], filter, matchId, match);
          }),
        );
      }
    }
  };

const hear =
  (event: ServerEvent): AppThunk<void> =>
  (dispatch, getState) => {
    if (event.type === 'feed') {
      dispatch(redrawCard(event.matchId, event.match));
    } else if (event.type === 'notice') {
      showNotice(event.notice, localeOf(getState()));
    } else if (event.type === 'refresh') {
      dispatch(saved.actions.gamesDropped());
    }
    const itsMatch =
      'matchId' in event ? [{type: 'match', id: event.matchId} as const] : [];
    dispatch(
      api.util.invalidateTags([
        ...staleAfter[`${event.type}Event`],
        ...itsMatch,
      ]),
    );
  };

/** Any answer shows whether the server is there; a player's own account also shows whether the session is. */
const probe: AppThunk<Promise<unknown>> = (dispatch, getState) =>
  dispatch(
    api.endpoints.read.initiate(
      {name: getState().token ? 'me' : 'health', input: {}},
      {subscribe: false, forceRefetch: true},
    ),
  );

/** Keeps the socket open for whoever is signed in, and brings the app back from offline by itself. */
export const goLive: AppThunk<() => void> = (dispatch, getState) => {
  let socket: LiveSocket | undefined;

  function reconnect(): void {
    socket?.close();
    const state = getState();
    socket = connection.selectors.offline(state)
      ? undefined
      : openSocket({
          token: state.token,
          watchedCityId: () => getState().connection.watchedCityId,
          onEvent: event => dispatch(hear(event)),
          onBreak: () => dispatch(probe),
        });
  }

  const {offline} = connection.selectors;
  const stops = [
    watchNetwork(deviceOnline =>
      dispatch(connection.actions.changed({deviceOnline})),
    ),
    listen({
      predicate: (_, now, before) =>
        now.token !== before.token || offline(now) !== offline(before),
      effect(_, {getOriginalState}) {
        if (offline(getOriginalState()) && !offline(getState())) {
          dispatch(api.util.invalidateTags(allReads));
        }
        reconnect();
      },
    }),
    listen({
      predicate: (_, now, before) =>
        now.connection.watchedCityId !== before.connection.watchedCityId,
      effect: () => socket?.watch(),
    }),
    listen({
      predicate: (_, {connection: now}, {connection: before}) =>
        now.serverReachable !== before.serverReachable ||
        now.deviceOnline !== before.deviceOnline,
      async effect(_, {cancelActiveListeners, delay}) {
        cancelActiveListeners();
        const seeking = (): boolean =>
          getState().connection.deviceOnline && offline(getState());
        for (let failures = 0; seeking(); failures++) {
          await delay(waitAfter(failures));
          await dispatch(probe);
        }
      },
    }),
  ];
  // A phone that slept may hold a socket that is dead without having closed.
  const waking = DeviceState.addEventListener('change', state => {
    if (state === 'active') {
      reconnect();
    }
  });
  reconnect();

  return () => {
    waking.remove();
    for (const stop of stops) {
      stop({cancelActive: true});
    }
    socket?.close();
  };
};
