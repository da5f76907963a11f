import type {Middleware} from '@reduxjs/toolkit';
import type {MatchDetail, Me, Page, Session} from '@steka/core';
import {appApi} from '@steka/core';
import {api} from './api';
import type {Call, ReadName} from './endpoints';
import {account, isSaved, saved, savedKey, signedIn, signedOut} from './state';

const {read, pages, write} = api.endpoints;

function actionsFor({name, input}: Call, answer: unknown): unknown[] {
  const shape = appApi[name].answer;
  if (shape === appApi.signIn.answer) {
    return [signedIn(answer as Session)];
  }
  if (shape === appApi.me.answer) {
    return [account.actions.loaded(answer as Me)];
  }
  if (name === 'block') {
    return [saved.actions.gamesDropped()];
  }
  if (name === 'signOut' || name === 'deleteAccount') {
    return [signedOut({expired: false})];
  }
  if (shape === appApi.match.answer && name !== 'match') {
    const arg = {
      name: 'match',
      input: {id: (answer as MatchDetail).id},
    } as const;
    return [
      api.util.upsertQueryEntries([{endpointName: 'read', arg, value: answer}]),
    ];
  }
  if (isSaved(name as ReadName, input)) {
    const key = savedKey(name as ReadName, input);
    return [saved.actions.kept({name: name as ReadName, key, answer})];
  }
  return [];
}

function followUps(action: unknown): unknown[] {
  if (read.matchFulfilled(action) || write.matchFulfilled(action)) {
    // An answer that outlives its session belongs to nobody on this device.
    const {sameCaller} = action.meta.baseQueryMeta as {sameCaller: boolean};
    return sameCaller
      ? actionsFor(action.meta.arg.originalArgs, action.payload)
      : [];
  }
  if (pages.matchFulfilled(action)) {
    const [first] = (action.payload as unknown as {pages: Page<unknown>[]})
      .pages;
    return actionsFor(action.meta.arg.originalArgs as Call, first);
  }
  return [];
}

/**
 * Puts an answer wherever else it belongs: the session, the account, the match's own entry, the offline copy.
 * It does so first, so that the reads which a sign-in makes stale are fetched with the new token.
 */
export const spreadAnswers: Middleware =
  ({dispatch}) =>
  next =>
  action => {
    for (const followUp of followUps(action)) {
      dispatch(followUp as Parameters<typeof dispatch>[0]);
    }
    return next(action);
  };
