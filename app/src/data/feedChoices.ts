import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {signedOut} from '@steka/client';
import type {Discipline, FeedFilter, Game, SavedSearch} from '@steka/core';
import {account, settings} from './state';
import type {AppThunk} from './store';

/** What Discover's chips ask for, beside the city. It is not kept over a restart. */
export type FeedChoices = Pick<
  FeedFilter,
  'date' | 'hallId' | 'catMin' | 'catMax'
> & {games: Partial<Record<Discipline, Game>>};

const none: FeedChoices = {games: {}};

export const feedChoices = createSlice({
  name: 'feedChoices',
  initialState: none,
  reducers: {
    changed: (state, {payload}: PayloadAction<Partial<FeedChoices>>) => ({
      ...state,
      ...payload,
    }),
    cleared: () => none,
  },
  extraReducers: builder =>
    builder
      .addCase(account.actions.cityChosen, state => {
        state.hallId = undefined;
      })
      .addCase(signedOut, () => none),
});

/** Sets Discover to the games of a saved search. The feed takes one game or all, so several become all. */
export const showSearch =
  ({discipline, games, cityId, hall, ...range}: SavedSearch): AppThunk<void> =>
  dispatch => {
    dispatch(settings.actions.changed({discipline}));
    dispatch(account.actions.cityChosen(hall?.cityId ?? cityId ?? null));
    dispatch(
      feedChoices.actions.changed({
        games: games.length === 1 ? {[discipline]: games[0]} : {},
        date: undefined,
        hallId: hall?.id,
        catMin: range.catMin ?? undefined,
        catMax: range.catMax ?? undefined,
      }),
    );
  };
