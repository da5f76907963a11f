import type {Subject} from '../platform/index.ts';

export const communitySubject: Subject = {routes: []};
