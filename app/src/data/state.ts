import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {readAnswered, signedIn, signedOut} from '@steka/client';
import {
  windows,
  type Discipline,
  type Instant,
  type Locale,
  type Me,
  type PostTemplate,
} from '@steka/core';
import type {PushPermission} from 'services/types';

export type ThemeChoice = 'system' | 'dark' | 'light';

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

export interface LastPost {
  template: PostTemplate;
  /** HH:mm in hall time; null for Play Now. */
  time: string | null;
}

interface Account {
  me: Me | null;
  lastPost: LastPost | null;
  recentHallIds: string[];
  /** For Discover and Venues. Null until one is chosen; a null id is all cities. */
  chosenCity: {id: string | null} | null;
  /** The start with which each match was last put in the calendar. */
  calendarStarts: Record<string, string>;
}

const guest: Account = {
  me: null,
  lastPost: null,
  recentHallIds: [],
  chosenCity: null,
  calendarStarts: {},
};
const recentHalls = 5;

export const account = createSlice({
  name: 'account',
  initialState: guest,
  reducers: {
    cityChosen(state, {payload}: PayloadAction<string | null>) {
      state.chosenCity = {id: payload};
    },
    posted(state, {payload}: PayloadAction<LastPost>) {
      state.lastPost = payload;
      state.recentHallIds = [
        ...new Set([payload.template.hallId, ...state.recentHallIds]),
      ].slice(0, recentHalls);
    },
    putInCalendar(
      state,
      {payload}: PayloadAction<{id: string; startAt: string; now: Instant}>,
    ) {
      // A start that has long passed can no longer belong to a match that was moved.
      const kept = Object.entries(state.calendarStarts).filter(
        ([, startAt]) =>
          Date.parse(startAt) > payload.now - windows.latestStart,
      );
      state.calendarStarts = {
        ...Object.fromEntries(kept),
        [payload.id]: payload.startAt,
      };
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedIn, ({chosenCity}, {payload}) => ({
        ...guest,
        chosenCity,
        me: payload.player,
      }))
      .addCase(signedOut, () => guest)
      .addCase(readAnswered, (state, {payload}) => {
        if (payload.call.name === 'me') {
          const me = payload.answer as Me;
          // A player who moves house expects to see the new city.
          if (state.me && state.me.cityId !== me.cityId) {
            state.chosenCity = null;
          }
          state.me = me;
        }
      }),
});

export const cityOnShow = ({chosenCity, me}: Account): string | null =>
  chosenCity ? chosenCity.id : (me?.cityId ?? null);

interface Pushes {
  /** Null until the device has said. */
  permission: PushPermission | null;
  /** The device shows a scheduled prompt on time. */
  punctual: boolean;
  /** The device lets the closed app look for news. */
  looksWhenClosed: boolean;
}

export const pushes = createSlice({
  name: 'pushes',
  initialState: (): Pushes => ({
    permission: null,
    punctual: true,
    looksWhenClosed: false,
  }),
  reducers: {
    changed(state, {payload}: PayloadAction<Partial<Pushes>>) {
      Object.assign(state, payload);
    },
  },
});
