import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Instant, Session as NewSession} from '@steka/core';
import type {Moment} from './moments.ts';

export const signedIn = createAction<NewSession>('signedIn');
/** `expired` where the server ended the session, not the player. */
export const signedOut = createAction<{expired: boolean}>('signedOut');
/** A guest tried what only a player can do. */
export const signInWanted = createAction('signInWanted');

export interface Session {
  token: string | null;
}

export const session = createSlice({
  name: 'session',
  initialState: (): Session => ({token: null}),
  reducers: {
    restored: (_, {payload}: PayloadAction<string>) => ({token: payload}),
  },
  extraReducers: builder =>
    builder
      .addCase(signedIn, (_, {payload}) => ({token: payload.token}))
      .addCase(signedOut, () => ({token: null})),
});

export interface Connection {
  deviceOnline: boolean;
  serverReachable: boolean;
  /** Since when the socket has told of every change. Null while it does not. */
  hearingSince: Moment | null;
  /** The device's time, renewed now and then. */
  now: Instant;
}

export const connection = createSlice({
  name: 'connection',
  initialState: (): Connection => ({
    deviceOnline: true,
    serverReachable: true,
    hearingSince: null,
    now: Date.now(),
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
