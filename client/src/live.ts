import {
  addListener,
  createSelector,
  type TypedAddListener,
} from '@reduxjs/toolkit';
import {maxTopics, minutes, topics, type ServerEvent} from '@steka/core';
import {waitAfter} from './backoff.ts';
import {heard} from './cache.ts';
import type {Call, Input} from './calls.ts';
import type {ClientState, Thunk} from './state.ts';
import {earlierRun, thisMoment} from './moments.ts';
import {
  askedWithin,
  reads,
  refetch,
  refetchEverything,
  timedOutReads,
} from './reads.ts';
import {request} from './request.ts';
import {connection} from './session.ts';
import {openSocket, type LiveSocket} from './socket.ts';
import {findOut} from './writes.ts';

const {offline} = connection.selectors;
const socketOpensWithin = 2000;

function topicOf({name, input}: Call): string | [] {
  if (name === 'feed') {
    const {hallId, cityId} = input as Input<'feed'>;
    const wider = cityId ? topics.city(cityId) : topics.everyPost;
    return hallId ? topics.hall(hallId) : wider;
  }
  return name === 'match' ? topics.match(String(input.id)) : [];
}

/** A client hears of whatever it shows. The text of a mistyped link must not close the socket. */
function topicsShown(state: ClientState): string[] {
  const calls = reads.util.selectCachedArgsForQuery(state as never, 'read');
  const all = [...new Set(calls.flatMap(topicOf))].filter(
    topic => topic.length <= 50,
  );
  const isPage = (topic: string): boolean => topic.startsWith(topics.match(''));
  return [...all.filter(isPage), ...all.filter(topic => !isPage(topic))].slice(
    -maxTopics,
  );
}

/** It is asked after every action, and most leave the reads alone. */
const topicsKey = createSelector(
  (state: ClientState) => state.reads,
  readsState => topicsShown({reads: readsState} as never).join(),
);

/** Any answer shows whether the server is there; a player's own account also shows whether the session is. */
const probe: Thunk<Promise<unknown>> = (dispatch, getState) =>
  dispatch(
    request({name: getState().session.token ? 'me' : 'health', input: {}}),
  );

export interface Live {
  /** For a phone that slept, which may hold a socket that is dead without having closed. */
  reconnect: () => void;
  stop: () => void;
}

/** Keeps the socket open for whoever is signed in, and comes back from offline by itself. */
export const goLive: Thunk<Live> = (dispatch, getState, {serverUrl}) => {
  let socket: LiveSocket | undefined;
  let starting = true;

  const set = (change: Partial<ClientState['connection']>): unknown =>
    dispatch(connection.actions.changed({...change, now: Date.now()}));

  function onReady(quietFor: number): void {
    if (starting && askedWithin(quietFor, getState())) {
      // Nothing has been missed, so all that this run has fetched is true.
      set({hearingSince: earlierRun});
    } else {
      set({hearingSince: thisMoment()});
      // At the start, the directory has only just been asked for.
      dispatch(starting ? refetch('all') : refetchEverything);
    }
    starting = false;
  }

  function onEvent(event: ServerEvent): void {
    if (event.type === 'ready') {
      onReady(event.quietFor);
    }
    dispatch(heard({event, at: thisMoment()}));
  }

  function reconnect(): void {
    socket?.close();
    set({hearingSince: null});
    socket = offline(getState())
      ? undefined
      : openSocket({
          serverUrl,
          token: getState().session.token,
          topics: () => topicsShown(getState()),
          onEvent,
          onBreak() {
            set({hearingSince: null});
            dispatch(probe);
          },
        });
  }

  const onChange = (
    valueOf: (state: ClientState) => unknown,
    effect: (pause: (ms: number) => Promise<void>) => unknown,
  ): ((options: {cancelActive: boolean}) => void) =>
    dispatch(
      (addListener as TypedAddListener<ClientState>)({
        predicate: (_, now, before) => valueOf(now) !== valueOf(before),
        async effect(_, {cancelActiveListeners, delay}) {
          cancelActiveListeners();
          await effect(delay);
        },
      }),
    ) as never;

  const unsettled = (state: ClientState): boolean =>
    !offline(state) && Object.values(state.writes.lost).includes(null);
  const seeking = (state: ClientState): boolean =>
    state.connection.deviceOnline && offline(state);
  const until = (needed: typeof seeking, step: Thunk<unknown>) =>
    onChange(needed, async pause => {
      for (let failures = 0; needed(getState()); failures++) {
        await pause(waitAfter(failures));
        await dispatch(step);
      }
    });

  const stops = [
    onChange(state => state.session.token, reconnect),
    onChange(offline, async pause => {
      starting = false;
      reconnect();
      // The socket fetches everything as it opens, but some networks let no socket through.
      await pause(socketOpensWithin);
      if (!offline(getState()) && getState().connection.hearingSince === null) {
        dispatch(refetchEverything);
      }
    }),
    onChange(topicsKey, () => socket?.watch()),
    until(seeking, probe),
    until(unsettled, findOut()),
    // A timeout does not count as being offline, so no return of the signal would fetch these again.
    until(
      state => timedOutReads(state).length > 0,
      () => dispatch(refetch(timedOutReads(getState()))),
    ),
  ];
  const ticking = setInterval(() => set({}), minutes(0.25));
  reconnect();
  // Of the writes that an earlier run left unsettled.
  dispatch(findOut());

  return {
    reconnect,
    stop() {
      clearInterval(ticking);
      stops.forEach(stop => stop({cancelActive: true}));
      socket?.close();
    },
  };
};
