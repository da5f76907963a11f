import {appApi, type ServerEvent} from '@steka/core';
import type {EndpointName, ReadName, WriteName} from './endpoints';

export const allReads = (Object.keys(appApi) as EndpointName[]).filter(
  name => appApi[name].method === 'GET',
) as ReadName[];

/** The directory is large and changes rarely. */
export const directoryReads: ReadName[] = ['cities', 'halls'];
const liveReads = allReads.filter(name => !directoryReads.includes(name));

const myGames: ReadName[] = [
  'myMatches',
  'myRequests',
  'mySummary',
  'matchRequests',
];
const records: ReadName[] = ['player', 'myRecord', 'myRivals', 'rankings'];
const seats: ReadName[] = [...myGames, 'feed'];
const results: ReadName[] = [...myGames, ...records];
const follows: ReadName[] = ['player', 'searchPlayers'];

/**
 * The reads that each write or socket event makes stale.
 * A write that answers with the match leaves out `match`: its answer goes straight into the cache.
 */
export const staleAfter: Record<
  WriteName | `${ServerEvent['type']}Event`,
  ReadName[]
> = {
  signUp: allReads,
  signIn: allReads,
  signOut: [],
  registerPushToken: [],
  editProfile: liveReads,
  changePassword: [],
  deleteAccount: [],
  askPasswordReset: [],
  resetPassword: [],
  sendVerification: [],
  verifyEmail: ['me'],
  changeEmail: ['me'],
  cancelEmailChange: ['me'],
  switchMail: ['me'],
  answerByMail: [...seats, 'match'],
  unsubscribe: ['me'],

  postMatch: seats,
  editMatch: seats,
  cancelMatch: [...seats, ...records],
  claimMatch: seats,
  askToJoin: [...seats, 'match'],
  acceptRequest: [...seats, 'match'],
  declineRequest: [...myGames, 'match'],
  withdrawRequest: [...seats, 'match'],
  answerStillOn: seats,
  sendMessage: myGames,

  reportResult: [...results, 'match'],
  reportNotPlayed: [...results, 'match'],
  withdrawResult: myGames,
  confirmResult: results,
  disputeResult: myGames,
  withdrawDispute: myGames,
  appealResult: myGames,
  acceptCounterScore: results,
  logGame: myGames,
  rateOpponent: results,
  reportNoShow: myGames,
  withdrawNoShow: myGames,
  contestNoShow: myGames,

  readNotices: ['myNotices', 'mySummary'],
  starHall: ['hall', 'halls'],
  unstarHall: ['hall', 'halls'],
  checkIn: ['hall'],
  suggestCorrection: [],

  block: liveReads,
  unblock: liveReads,
  follow: follows,
  unfollow: follows,
  reportPlayer: [],
  saveSearch: ['mySearches'],
  deleteSearch: ['mySearches'],
  createSlot: [...seats, 'mySlots'],
  pauseSlot: ['mySlots'],
  deleteSlot: ['mySlots'],
  createInvite: [],
  acceptInvite: [...follows, 'invite'],

  readyEvent: liveReads,
  refreshEvent: liveReads,
  // A feed card says whether the player has asked, and a request can end at the other player's hand.
  matchEvent: [...results, 'feed'],
  feedEvent: [],
  noticeEvent: ['myNotices', 'mySummary'],
};
