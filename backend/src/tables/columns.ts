import {randomUUID} from 'node:crypto';
import {bigint, uuid} from 'drizzle-orm/pg-core';

/** Milliseconds since 1970. A plain number keeps SQL's own clock and time zones out of every query. */
export const instant = () => bigint({mode: 'number'});

export const randomId = () => uuid().primaryKey().$defaultFn(randomUUID);
