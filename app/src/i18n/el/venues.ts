import type {venues as english} from '../en/venues';
import type {Translation} from '../translation';

export const venues: Translation<typeof english> = {};
