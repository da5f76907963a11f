import type {community as english} from '../en/community';
import type {Translation} from '../translation';

export const community: Translation<typeof english> = {};
