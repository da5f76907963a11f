import type {Subject} from '../platform/index.ts';

export const staffSubject: Subject = {routes: []};
