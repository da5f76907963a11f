import type {Endpoint} from './endpoint.ts';

export const staffHallApi = {} as const satisfies Record<string, Endpoint>;
