import type {Subject} from '../platform/index.ts';

export const recordSubject: Subject = {routes: []};
