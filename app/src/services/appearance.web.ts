import type {FollowTheme} from './types';

/** A browser's own parts follow the page: see pageLook. */
export const followTheme: FollowTheme = () => {};
