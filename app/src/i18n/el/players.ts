import type {players as english} from '../en/players';
import type {Translation} from '../translation';

export const players: Translation<typeof english> = {};
