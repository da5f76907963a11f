import type {halls as english} from '../en/halls.ts';

export const halls: typeof english = {};
