import type {play as english} from '../en/play';
import type {Translation} from '../translation';

export const play: Translation<typeof english> = {};
