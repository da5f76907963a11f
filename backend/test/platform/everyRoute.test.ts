import {api, days, type Endpoint} from '@steka/core';
import * as fc from 'fast-check';
import {beforeAll, expect, test, vi} from 'vitest';
import {encodeCursor, log} from '../../src/platform/index.ts';
import {Player, type Client} from '../support/index.ts';
import {useServer} from '../support/useServer.ts';
import {routeCases, type RouteCase} from './everyRoute.ts';
import {fieldsFor} from './generated.ts';
import {setScene, undoEveryWrite} from './scene.ts';

const server = useServer({frozen: true});
const names = Object.keys(api);
const faults = vi.spyOn(log, 'error');
let callers: Client[];
let cases: RouteCase[];
let keepWrites: () => void;

beforeAll(async () => {
  const scene = await setScene(server);
  callers = Object.values(scene.callers);
  cases = routeCases(scene);
  keepWrites = undoEveryWrite(server);
});

function casesOf(name: string) {
  const found = cases.filter(([caseName]) => caseName === name);
  expect(found, `${name} needs a line in everyRoute.ts`).not.toEqual([]);
  return found;
}

test.each(names)(
  '%s lets in whom it should, and shows nobody else’s email',
  async route => {
    for (const [name, statuses, input] of casesOf(route)) {
      const answers = await Promise.all(
        callers.map(caller => caller.attempt(name, input)),
      );
      expect(
        answers.map(({status}) => status).join(' '),
        answers.map(({body}) => body.code).join(),
      ).toBe(statuses);
      if (api[name].access !== 'staff' && name !== 'signIn') {
        answers.forEach(({body}, at) => {
          const shown = callers.filter(
            other =>
              other !== callers[at] &&
              other instanceof Player &&
              JSON.stringify(body).includes(other.email),
          );
          expect(shown).toEqual([]);
        });
      }
    }
  },
);

const lastAllowed = (statuses: string) =>
  callers[statuses.split(' ').lastIndexOf('200')];

const unknownId = '00000000-0000-4000-8000-000000000000';
const badValues = {
  string: [
    '',
    '\u0000',
    '\ud800',
    '\'%_\\"{',
    'x'.repeat(2000),
    '__proto__',
    'atlantis',
    unknownId,
    7,
  ],
  number: [-1, 0, 1.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, '7'],
  date: [
    '2027-02-30T10:00:00Z',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
  ],
  other: ['true', [null], {length: 1}],
};
const forgedCursors = [
  [],
  [1e308],
  [2 ** 53 - 1],
  [-(2 ** 53) + 1, unknownId],
  [2 ** 53 - 1, unknownId],
  ['\u0000', unknownId],
  [0, '\u0000', unknownId],
  [2 ** 40, 'x', unknownId],
  [2 ** 40, unknownId, 'x'],
].map(encodeCursor);

/** The value with one part of it, at any depth, made bad. */
function* spoiled(value: unknown): Generator<unknown> {
  yield* [undefined, null];
  yield* badValues[typeof value as 'string' | 'number'] ?? badValues.other;
  if (typeof value === 'string' && /^\d{4}-\d\d-\d\dT/.test(value)) {
    yield* badValues.date;
  } else if (typeof value === 'object') {
    yield* withOneSpoiled(value!);
  }
}

function* withOneSpoiled(input: object): Generator<object> {
  for (const [key, value] of Object.entries(input)) {
    for (const bad of spoiled(value)) {
      yield Object.assign(structuredClone(input), {[key]: bad});
    }
  }
}

test.each(names)(
  '%s takes or refuses bad input, and never fails on it',
  async route => {
    const [name, statuses, input = {}] = casesOf(route)[0];
    const endpoint: Endpoint = api[name];
    const caller = lastAllowed(statuses);
    const inputs = [
      input,
      // No address can hold a lone surrogate, or an empty part of a path.
      ...[...withOneSpoiled(input)].filter(
        ({id, code}: {id?: unknown; code?: unknown}) =>
          ![id, code].some(part => part === '' || part === '\ud800'),
      ),
      ...(endpoint.query?.shape.cursor
        ? forgedCursors.map(cursor => ({...input, cursor}))
        : []),
    ];
    faults.mockClear();
    for (const bad of inputs) {
      const {status, body} = await caller.attempt(name, bad);
      expect(status, JSON.stringify(bad)).toBeLessThan(500);
      expect(faults.mock.calls, JSON.stringify(bad)).toEqual([]);
      if (
        [
          'required',
          'invalid',
          'tooLong',
          'tooLarge',
          'tooSmall',
          'badCharacter',
        ].includes(body.code)
      ) {
        expect(body.message, JSON.stringify(bad)).toMatch(/^[\w.]+: /);
      }
    }
  },
);

test('whatever the contract allows can be stored, read back and left to the timers', async () => {
  keepWrites();
  faults.mockClear();
  const ids = JSON.stringify(cases).match(/[\da-f-]{36}(?=")/g)!;
  const callsOf = ([name, statuses, input]: RouteCase) =>
    fieldsFor(api[name], ids, server.now()).map(fields => ({
      name,
      caller: lastAllowed(statuses),
      input: {...input, ...fields},
    }));
  const endSessions = [
    'signOut',
    'deleteAccount',
    'changePassword',
    'resetPassword',
  ];
  const calls = await fc.sample(
    fc.oneof(
      ...cases.filter(([name]) => !endSessions.includes(name)).map(callsOf),
    ),
    {seed: 1, numRuns: 900},
  );
  let accepted = 0;
  for (const [at, {name, caller, input}] of calls.entries()) {
    const {status} = await caller.attempt(name, input);
    expect(status, `${name} ${JSON.stringify(input)}`).toBeLessThan(500);
    accepted += Number(status === 200);
    if (at % 300 === 299) {
      await server.advance(days(4));
    }
  }
  expect(faults.mock.calls).toEqual([]);
  expect(accepted).toBeGreaterThan(calls.length / 3);
});
