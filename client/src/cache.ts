// All that a client knows: one copy of each match, and each answer with pointers in place of its matches.
import {createAction, type UnknownAction} from '@reduxjs/toolkit';
import type {Match, Notice, Page, ServerEvent, Summary} from '@steka/core';
import equal from 'fast-deep-equal';
import {keyOf, type Answer, type Call, type Input} from './calls.ts';
import {copyOf, newerOf, withPointers, type Copy} from './copies.ts';
import type {Cache, KeptAnswer} from './state.ts';
import {matchListOf} from './lists.ts';
import type {Moment} from './moments.ts';
import {readAnswered, writeAnswered, type Answered} from './request.ts';
import {signedOut} from './session.ts';

export const heard = createAction<{event: ServerEvent; at: Moment}>('heard');
export const moreAnswered = createAction<Answered>('moreAnswered');
export const notFound = createAction<Omit<Answered, 'answer'>>('notFound');
export const forgotten = createAction<Call>('forgotten');

export const emptyCache: Cache = {matches: {}, answers: {}};
export const inbox: Call<'myNotices'> = {name: 'myNotices', input: {}};
export const summary: Call<'mySummary'> = {name: 'mySummary', input: {}};

/** What has not changed stays the same object, so that nothing is drawn again. */
const keepSame = <Value>(before: Value | undefined, after: Value): Value =>
  equal(before, after) ? (before as Value) : after;

function withCopies(cache: Cache, copies: [id: string, Copy][]): Cache {
  if (copies.length === 0) {
    return cache;
  }
  const matches = {...cache.matches};
  for (const [id, copy] of copies) {
    const newer = newerOf(matches[id], copy);
    matches[id] = {...newer, match: keepSame(matches[id]?.match, newer.match)};
  }
  return {...cache, matches};
}

function takeMatches(
  cache: Cache,
  {answer, askedAt}: Answered,
): {cache: Cache; pointing: unknown; matches: Match[]} {
  const matches: Match[] = [];
  const pointing = withPointers(answer, matches);
  const copies = matches.map((match): [string, Copy] => [
    match.id,
    copyOf(match, askedAt),
  ]);
  return {cache: withCopies(cache, copies), pointing, matches};
}

function withAnswer(cache: Cache, call: Call, kept?: KeptAnswer): Cache {
  const {[keyOf(call)]: _before, ...answers} = cache.answers;
  return {
    ...cache,
    answers: kept ? {...answers, [keyOf(call)]: kept} : answers,
  };
}

/** With `earlier`, the answer is the next page of that list. */
export function withRead(
  before: Cache,
  answered: Answered,
  earlier?: KeptAnswer,
): Cache {
  const {call, askedAt, pages = 1} = answered;
  const {cache, pointing, matches} = takeMatches(before, answered);
  const page = pointing as Page<unknown>;
  const answer = earlier
    ? {
        ...page,
        items: [...(earlier.answer as Page<unknown>).items, ...page.items],
      }
    : pointing;
  const last = matches.at(-1);
  return withAnswer(cache, call, {
    call,
    answer: keepSame(cache.answers[keyOf(call)]?.answer, answer),
    askedAt: earlier?.askedAt ?? askedAt,
    pages: (earlier?.pages ?? 0) + pages,
    matchIds: [...(earlier?.matchIds ?? []), ...matches.map(({id}) => id)],
    end: (page.next && last && matchListOf(call)?.placeOf(last)) || null,
  });
}

function hidden(cache: Cache, ids: string[], at: Moment): Cache {
  return withCopies(
    cache,
    ids.map(id => [
      id,
      {
        revision: cache.matches[id]?.revision ?? 0,
        heardAt: at,
        match: null,
        detailed: true,
      },
    ]),
  );
}

function patched<Data>(
  cache: Cache,
  call: Call,
  change: (answer: Data) => Data,
): Cache {
  const kept = cache.answers[keyOf(call)];
  return kept
    ? withAnswer(cache, call, {...kept, answer: change(kept.answer as Data)})
    : cache;
}

function withNotices(
  cache: Cache,
  unreadNotices: number,
  change: (notices: Notice[]) => Notice[],
): Cache {
  return patched<Summary>(
    patched<Page<Notice>>(cache, inbox, page => ({
      ...page,
      items: change(page.items),
    })),
    summary,
    counted => ({...counted, unreadNotices}),
  );
}

function afterEvent(cache: Cache, event: ServerEvent, at: Moment): Cache {
  if (event.type === 'match') {
    const {matchId, revision, match} = event;
    const copy = {revision, heardAt: at, match, detailed: true};
    return withCopies(cache, [[matchId, copy]]);
  }
  if (event.type === 'notice') {
    const {notice, unreadNotices} = event;
    return withNotices(cache, unreadNotices, notices =>
      notices.some(({id}) => id === notice.id) ? notices : [notice, ...notices],
    );
  }
  return cache;
}

function afterWrite(before: Cache, answered: Answered): Cache {
  const {call, answer, askedAt} = answered;
  const {cache} = takeMatches(before, answered);
  if (call.name === 'readNotices') {
    const {upToId, matchId} = call.input as Input<'readNotices'>;
    const {unreadNotices} = answer as Answer<'readNotices'>;
    return withNotices(cache, unreadNotices, notices => {
      const from = notices.findIndex(({id}) => id === upToId);
      return notices.map((notice, index) =>
        from >= 0 && index >= from && (!matchId || notice.matchId === matchId)
          ? {...notice, read: true}
          : notice,
      );
    });
  }
  if (call.name === 'block') {
    // Also from the lists that are only kept for use offline, which nothing fetches again.
    const theirPosts = Object.values(cache.matches).flatMap(({match}) =>
      match?.state === 'open' && match.hostId === call.input.id ? match.id : [],
    );
    return hidden(cache, theirPosts, askedAt);
  }
  return cache;
}

export function cacheReducer(
  cache: Cache = emptyCache,
  action: UnknownAction,
): Cache {
  if (readAnswered.match(action)) {
    return withRead(cache, action.payload);
  }
  if (moreAnswered.match(action)) {
    const {cursor, ...input} = action.payload.call.input;
    const call = {...action.payload.call, input};
    const earlier = cache.answers[keyOf(call)];
    // The list may have been fetched afresh meanwhile, and end elsewhere.
    return (earlier?.answer as Page<unknown> | undefined)?.next === cursor
      ? withRead(cache, {...action.payload, call}, earlier)
      : cache;
  }
  if (writeAnswered.match(action)) {
    return afterWrite(cache, action.payload);
  }
  if (heard.match(action)) {
    return afterEvent(cache, action.payload.event, action.payload.at);
  }
  if (notFound.match(action)) {
    const {call, askedAt} = action.payload;
    const ids = call.name === 'match' ? [String(call.input.id)] : [];
    return hidden(withAnswer(cache, call), ids, askedAt);
  }
  if (forgotten.match(action)) {
    return withAnswer(cache, action.payload);
  }
  return signedOut.match(action) ? emptyCache : cache;
}
