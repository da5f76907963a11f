import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {locales} from '@steka/core';
import * as z from 'zod';

export const themes = ['dark', 'light'] as const;

const browserLocale = navigator.language.startsWith('el') ? 'el' : 'en';
const browserTheme = matchMedia('(prefers-color-scheme: light)').matches
  ? 'light'
  : 'dark';

const stored = z.object({
  locale: z.enum(locales).catch(browserLocale),
  theme: z.enum(themes).catch(browserTheme),
});
export type Preferences = z.output<typeof stored>;

const storageKey = (name: string): string => `steka.staff.${name}`;

export const recall = (name: string): string | null =>
  localStorage.getItem(storageKey(name));

/** What this browser keeps between visits: the session, the language and the theme. */
export function remember(choices: object): void {
  for (const [name, value] of Object.entries(choices)) {
    if (value) {
      localStorage.setItem(storageKey(name), value);
    } else {
      localStorage.removeItem(storageKey(name));
    }
  }
}

export const preferences = createSlice({
  name: 'preferences',
  initialState: stored.parse(
    Object.fromEntries(
      Object.keys(stored.shape).map(name => [name, recall(name)]),
    ),
  ),
  reducers: {
    chosen: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});
