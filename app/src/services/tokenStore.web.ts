import {attempt, orElse} from './attempt';
import type {TokenStore} from './types';

const key = 'steka.token';

export const tokenStore: TokenStore = {
  read: () => orElse(null, async () => localStorage.getItem(key)),
  save: token => attempt(() => localStorage.setItem(key, token)),
  clear: () => attempt(() => localStorage.removeItem(key)),
};
