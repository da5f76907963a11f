import {accountApi} from './accounts.ts';
import {communityApi} from './community.ts';
import {hallApi} from './halls.ts';
import {mailApi} from './mail.ts';
import {matchApi} from './matches.ts';
import {noticeApi} from './notices.ts';
import {playerApi} from './players.ts';
import {resultApi} from './results.ts';
import {staffApi} from './staff.ts';
import {staffHallApi} from './staffHalls.ts';

export * from './accounts.ts';
export * from './community.ts';
export type * from './endpoint.ts';
export {apiBase, toHttpRequest} from './endpoint.ts';
export * as fields from './fields.ts';
export {
  check,
  countCharacters,
  errorBody,
  type ErrorBody,
  type Page,
} from './fields.ts';
export type * from './halls.ts';
export {hallFacts, positionInGreece} from './halls.ts';
export * from './joining.ts';
export * from './links.ts';
export type * from './matches.ts';
export type * from './matchViews.ts';
export {match as matchCard, matchDetail} from './matchViews.ts';
export type * from './notices.ts';
export type * from './players.ts';
export type * from './posts.ts';
export type * from './results.ts';
export type * from './scores.ts';
export * from './socket.ts';
export * from './staff.ts';
export * from './staffHalls.ts';

/** What the phone app calls. */
export const appApi = {
  ...accountApi,
  ...matchApi,
  ...resultApi,
  ...playerApi,
  ...noticeApi,
  ...mailApi,
  ...hallApi,
  ...communityApi,
};

/** Every route of the server. Validation, OpenAPI and both clients are made from this table. A spread would keep all of it in the app. */
export const api = /* @__PURE__ */ Object.assign(
  {},
  appApi,
  staffApi,
  staffHallApi,
);
export type Api = typeof api;
