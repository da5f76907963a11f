import type {Endpoint} from './endpoint.ts';

export const staffApi = {} as const satisfies Record<string, Endpoint>;
