// What has to be fetched again. Matches never do: they arrive in answers and events.
import type {Middleware} from '@reduxjs/toolkit';
import type {Match, MatchDetail, ServerEvent} from '@steka/core';
import {heard, inbox, summary} from './cache.ts';
import type {ReadName, WriteName} from './calls.ts';
import type {Cache, ClientState, Dispatch, Thunk} from './state.ts';
import {reads, refetch, refetchEverything} from './reads.ts';
import {writeAnswered, type Answered} from './request.ts';
import {signedIn, signedOut} from './session.ts';

/** What the server works out from a player's matches. */
const ownGames: ReadName[] = [
  'myRequests',
  'mySummary',
  'matchRequests',
  'player',
  'myRecord',
  'myRecordEntry',
  'myRivals',
  'rankings',
  'mySlots',
];
const follows: ReadName[] = ['player', 'searchPlayers'];

/** A write on a match, which answers with it, makes `ownGames` stale, and any other write everything, unless it is named here. */
const staleAfter: Partial<Record<WriteName, ReadName[]>> = {
  signUp: [],
  signIn: [],
  signOut: [],
  deleteAccount: [],
  registerPushToken: [],
  readNotices: [],
  sendMessage: [],
  createInvite: [],
  previewHallImport: [],
  starHall: ['hall', 'halls'],
  unstarHall: ['hall', 'halls'],
  checkIn: ['hall'],
  undoCheckIn: ['hall'],
  suggestHall: [],
  follow: follows,
  unfollow: follows,
  saveSearch: ['mySearches'],
  deleteSearch: ['mySearches'],
};

/** Notices go straight into the cache, but an answer that is on its way would take them out again. */
const refetchNoticesInFlight: Thunk<void> = (dispatch, getState) => {
  const names = [inbox, summary]
    .filter(
      call => reads.endpoints.read.select(call)(getState() as never).isLoading,
    )
    .map(({name}) => name);
  dispatch(refetch(names));
};

/** A player's own write is told twice, by its answer and by an event. Only the first to come fetches. */
let lastTold = '';
const refetchOwnGames =
  (matchId: string, revision: number): Thunk<void> =>
  dispatch => {
    const change = `${matchId} ${revision}`;
    dispatch(refetch(change === lastTold ? [] : ownGames));
    lastTold = change === lastTold ? '' : change;
  };

const afterWrite =
  ({call, answer}: Answered): Thunk<void> =>
  (dispatch, getState) => {
    const {match = answer} = answer as {match?: unknown};
    const {id, revision} = (match ?? {}) as Partial<Match>;
    // Only the socket tells of the other matches that a write has changed.
    const hearing = getState().connection.hearingSince !== null;
    const named = staleAfter[call.name as WriteName];
    if (!named && id && revision !== undefined && hearing) {
      dispatch(refetchOwnGames(id, revision));
    } else {
      dispatch(refetch(named ?? 'all'));
    }
    if (call.name === 'readNotices') {
      dispatch(refetchNoticesInFlight);
    }
  };

/** A quick message may also answer "Still on?", but changes nothing outside its match. */
const addsOnlyMessage = (
  before?: MatchDetail | null,
  after?: MatchDetail | null,
): boolean =>
  !!before &&
  after?.revision === before.revision + 1 &&
  after.awaiting?.kind === before.awaiting?.kind &&
  after.messages.length > before.messages.length;

const afterEvent =
  (event: ServerEvent, before: Cache): Thunk<void> =>
  dispatch => {
    if (event.type === 'match' && event.concernsReader) {
      const {matchId, revision, match} = event;
      if (!addsOnlyMessage(before.matches[matchId]?.match, match)) {
        dispatch(refetchOwnGames(matchId, revision));
      }
    } else if (event.type === 'notice') {
      dispatch(refetchNoticesInFlight);
    } else if (event.type === 'written') {
      dispatch(refetch(staleAfter[event.name as WriteName] ?? 'all'));
    } else if (event.type === 'refresh') {
      dispatch(refetchEverything);
    }
  };

export const refetchWhatIsStale: Middleware<object, ClientState, Dispatch> =
  ({dispatch, getState}) =>
  next =>
  action => {
    const before = getState().cache;
    const result = next(action);
    if (writeAnswered.match(action)) {
      dispatch(afterWrite(action.payload));
    } else if (heard.match(action)) {
      dispatch(afterEvent(action.payload.event, before));
    } else if (signedIn.match(action)) {
      dispatch(refetchEverything);
    } else if (signedOut.match(action)) {
      dispatch(reads.util.resetApiState());
    }
    return result;
  };
