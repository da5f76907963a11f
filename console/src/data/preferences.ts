import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {locales} from '@steka/core';
import * as z from 'zod';

export const themes = ['dark', 'light'] as const;

const browserLocale = navigator.language.startsWith('el') ? 'el' : 'en';
const browserTheme = matchMedia('(prefers-color-scheme: light)').matches
  ? 'light'
  : 'dark';

const stored = z.object({
  token: z.string().nullable(),
  locale: z.enum(locales).catch(browserLocale),
  theme: z.enum(themes).catch(browserTheme),
});
export type Preferences = z.output<typeof stored>;

const storageKey = (name: string): string => `steka.staff.${name}`;

export function remember(choices: Partial<Preferences>): void {
  for (const [name, value] of Object.entries(choices)) {
    if (value) {
      localStorage.setItem(storageKey(name), value);
    } else {
      localStorage.removeItem(storageKey(name));
    }
  }
}

/** What this browser keeps between visits: the session, the language and the theme. */
export const preferences = createSlice({
  name: 'preferences',
  initialState: stored.parse(
    Object.fromEntries(
      Object.keys(stored.shape).map(name => [
        name,
        localStorage.getItem(storageKey(name)),
      ]),
    ),
  ),
  reducers: {
    chosen: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});
