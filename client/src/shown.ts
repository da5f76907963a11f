// What a screen shows for a read: its answer, with each match as the one copy has it now.
import type {MatchDetail, Page, Summary} from '@steka/core';
import {keyOf, type Call} from './calls.ts';
import {aged, withMatches} from './copies.ts';
import type {Cache, KeptAnswer} from './state.ts';
import {matchListOf} from './lists.ts';
import type {Connection} from './session.ts';

type MatchOf = (id: string) => MatchDetail | undefined;

/** The server's word on which matches a list holds stands, but for those heard of since it was asked. */
function listed(
  {call, matchIds, askedAt, end}: KeptAnswer,
  {matches}: Cache,
  matchOf: MatchOf,
): MatchDetail[] | undefined {
  const list = matchListOf(call);
  if (!list) {
    return undefined;
  }
  const {holds, placeOf, compare} = list;
  const heardSince = Object.keys(matches).filter(
    id => (matches[id]?.heardAt ?? 0) > askedAt,
  );
  return [...new Set([...matchIds, ...heardSince])]
    .flatMap(id => matchOf(id) ?? [])
    .filter(
      match => holds(match) && (!end || compare(placeOf(match), end) <= 0),
    )
    .sort((one, other) => compare(placeOf(one), placeOf(other)));
}

/** Stands in for a filtered feed that was never fetched: the latest one that holds all of its games. */
function widerFeed(call: Call, {answers}: Cache): KeptAnswer | undefined {
  const wider = Object.values(answers).findLast(
    ({call: {name, input}}) =>
      name === 'feed' &&
      Object.entries(input).every(([term, value]) =>
        [undefined, call.input[term]].includes(value),
      ),
  );
  return wider && {...wider, call, answer: {next: null}};
}

export function shownFor(
  call: Call,
  cache: Cache,
  {hearingSince, now}: Pick<Connection, 'hearingSince' | 'now'>,
): unknown {
  const matchOf: MatchOf = id => {
    const copy = cache.matches[id];
    const current =
      copy && hearingSince !== null && copy.heardAt > hearingSince;
    return copy?.match
      ? current
        ? copy.match
        : aged(copy.match, now)
      : undefined;
  };
  if (call.name === 'match') {
    return matchOf(String(call.input.id));
  }
  const cutOff = call.name === 'feed' && hearingSince === null;
  const kept =
    cache.answers[keyOf(call)] ?? (cutOff ? widerFeed(call, cache) : undefined);
  const items = kept && listed(kept, cache, matchOf);
  if (items) {
    return {...(kept.answer as Page<unknown>), items};
  }
  if (!kept?.matchIds.length) {
    return kept?.answer;
  }
  const shown = withMatches(kept.answer, matchOf);
  if (call.name === 'mySummary') {
    const {awaiting, ...rest} = shown as Summary;
    return {...rest, awaiting: awaiting.filter(match => match.awaiting)};
  }
  return shown;
}
