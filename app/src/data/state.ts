import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Discipline, Locale, Me, PostTemplate, Session} from '@steka/core';
import type {PushPermission} from 'services/types';
import type {ReadName} from './endpoints';

export type ThemeChoice = 'system' | 'dark' | 'light';

/** `expired` where the server ended the session, not the player. */
export const signedOut = createAction<{expired: boolean}>('signedOut');
export const signedIn = createAction<Session>('signedIn');

interface Settings {
  /** Null until the player picks one. */
  locale: Locale | null;
  theme: ThemeChoice;
  /** Which feed Discover shows. */
  discipline: Discipline;
}

export const settings = createSlice({
  name: 'settings',
  initialState: (): Settings => ({
    locale: null,
    theme: 'system',
    discipline: 'pool',
  }),
  reducers: {
    changed: (state, {payload}: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: builder =>
    builder.addCase(signedIn, (state, {payload}) => {
      state.locale ??= payload.player.locale;
    }),
});

/** The keychain keeps it between runs; it is never persisted with the rest. */
export const token = createSlice({
  name: 'token',
  initialState: null as string | null,
  reducers: {restored: (_, {payload}: PayloadAction<string>) => payload},
  extraReducers: builder =>
    builder
      .addCase(signedIn, (_, {payload}) => payload.token)
      .addCase(signedOut, () => null),
});

export interface LastPost {
  template: PostTemplate;
  /** HH:mm in hall time; null for Play Now. */
  time: string | null;
}

interface Account {
  me: Me | null;
  lastPost: LastPost | null;
  recentHallIds: string[];
}

const guest: Account = {me: null, lastPost: null, recentHallIds: []};
const recentHalls = 5;

export const account = createSlice({
  name: 'account',
  initialState: guest,
  reducers: {
    loaded(state, {payload}: PayloadAction<Me>) {
      state.me = payload;
    },
    posted(state, {payload}: PayloadAction<LastPost>) {
      state.lastPost = payload;
      state.recentHallIds = [
        ...new Set([payload.template.hallId, ...state.recentHallIds]),
      ].slice(0, recentHalls);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedIn, (_, {payload}) => ({...guest, me: payload.player}))
      .addCase(signedOut, () => guest),
});

interface Connection {
  deviceOnline: boolean;
  serverReachable: boolean;
  /** The city whose feed the socket reports on; null for all. */
  watchedCityId: string | null;
  /** Null until the device has said. */
  pushPermission: PushPermission | null;
  /** The device shows a scheduled prompt on time. */
  punctual: boolean;
}

export const connection = createSlice({
  name: 'connection',
  initialState: (): Connection => ({
    deviceOnline: true,
    serverReachable: true,
    watchedCityId: null,
    pushPermission: null,
    punctual: true,
  }),
  reducers: {
    changed(state, {payload}: PayloadAction<Partial<Connection>>) {
      Object.assign(state, payload);
    },
  },
  selectors: {
    offline: state => !state.deviceOnline || !state.serverReachable,
  },
});

/** True just after a write was sent, while the second half of a double tap may still land. */
export const justTapped = createSlice({
  name: 'justTapped',
  initialState: false,
  reducers: {changed: (_, {payload}: PayloadAction<boolean>) => payload},
});

/** The reads that are kept for use offline, and how many answers of each. */
const savedLimits: Partial<Record<ReadName, number>> = {
  cities: 1,
  halls: 3,
  hall: 10,
  feed: 6,
  myMatches: 1,
};

export function isSaved(
  name: ReadName,
  input: Record<string, unknown>,
): boolean {
  if (name === 'feed') {
    // A narrowed feed would crowd out the one that the app opens on.
    return !input.game && !input.hallId && !input.category;
  }
  return name === 'myMatches'
    ? input.section === 'upcoming'
    : name in savedLimits;
}

interface SavedAnswer {
  name: ReadName;
  key: string;
  answer: unknown;
}

function withoutGames(answers: SavedAnswer[]): SavedAnswer[] {
  return answers.filter(({name}) => name !== 'feed' && name !== 'myMatches');
}

export const saved = createSlice({
  name: 'saved',
  initialState: [] as SavedAnswer[],
  reducers: {
    /** After a block, a saved list may hold games that must no longer be seen. */
    gamesDropped: withoutGames,
    kept(state, {payload}: PayloadAction<SavedAnswer>) {
      const sameRead = state.filter(
        ({name, key}) => name === payload.name && key !== payload.key,
      );
      return [
        ...[payload, ...sameRead].slice(0, savedLimits[payload.name]),
        ...state.filter(({name}) => name !== payload.name),
      ];
    },
  },
  extraReducers: builder =>
    builder.addCase(signedIn, withoutGames).addCase(signedOut, () => []),
});

export function savedKey(name: ReadName, input: object): string {
  return name + JSON.stringify(input, Object.keys(input).sort());
}
