import {days} from '@steka/core';
import type {TestServer} from './server.ts';

/** The input of an ordinary post, three days ahead. */
export const plainPost = (server: TestServer, hallId: string) =>
  ({
    game: '9ball',
    targetKind: 'race',
    targetValue: 5,
    mode: 'open',
    hallId,
    startAt: server.in(days(3)),
  }) as const;
