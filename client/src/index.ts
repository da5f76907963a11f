export {heard} from './cache.ts';
export type * from './calls.ts';
export type {Cache, Host, Server} from './state.ts';
export {goLive} from './live.ts';
export {forgetUnshownAnswers, refetch} from './reads.ts';
export {readAnswered, request, send, writeAnswered} from './request.ts';
export {
  restoreCache,
  saveCache,
  saveWrites,
  type SavedAnswer,
} from './saving.ts';
export {
  connection,
  session,
  signedIn,
  signedOut,
  signInWanted,
} from './session.ts';
export {clientMiddleware, clientReducers} from './store.ts';
export {useFetch} from './useFetch.ts';
export * from './useRead.ts';
export * from './useWrite.ts';
export * from './useWriteForm.ts';
export {recallAnswer, sendWrite, willPass, writes} from './writes.ts';
