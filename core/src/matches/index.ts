export {
  answerStillOn,
  messagesOnOffer,
  sendMessage,
  stillOnDueAt,
} from './beforeTheGame.ts';
export {appealResult, resultAppealOf} from './appeals.ts';
export {
  cancelMatch,
  lateCancelFrom,
  leaveMatch,
  partPlayers,
} from './cancelling.ts';
export {disputeResult, withdrawDispute} from './disputes.ts';
export {caseKindOf, caseVersion, decide, outcomesFor} from './cases.ts';
export {claimsOf} from './claims.ts';
export {nextDeadline} from './deadlines.ts';
export {forgetPlayer, removeComment} from './erasing.ts';
export {voidAsFake} from './fakes.ts';
export type * from './wholeMatch.ts';
export * from './lists.ts';
export {draftLog, publishLog, lapseLogAwaiting} from './logging.ts';
export {
  contestNoShow,
  isUndecided,
  reportNoShow,
  withdrawNoShow,
} from './noShows.ts';
export {applyCommand, wakeAll, type Change, type Command} from './commands.ts';
export {
  checkSeen,
  draftPost,
  editPost,
  isAnotherGame,
  keepsStart,
  publishPost,
} from './posting.ts';
export {
  countsInRecord,
  rateOpponent,
  takesComment,
  withholdWaitingComments,
} from './ratings.ts';
export {
  acceptRequest,
  askForTime,
  askToJoin,
  declineRequest,
  dropClashingRequest,
  pendingRequests,
  requestOf,
  withdrawRequest,
} from './requests.ts';
export {
  acceptCounterScore,
  confirmResult,
  reportNotPlayed,
  reportResult,
  withdrawResult,
} from './results.ts';
export * from './bookedHosts.ts';
export {claimSeat} from './claiming.ts';
export {followHall} from './hallChanges.ts';
export {acceptMove, declineMove, proposeMove} from './proposals.ts';
export {scoreOf} from './scores.ts';
export {clashesWith, startIfSeated, type Pairing} from './seat.ts';
export {
  confirmTwin,
  repeatRefusal,
  repeatRefusals,
  twinOf,
} from './sameGame.ts';
export {askedPlayer} from './stillComing.ts';
export * from './playerView.ts';
export {
  liesAhead,
  orRefuse,
  nextStates,
  otherPlayer,
  plays,
  type MatchUpdate,
} from './update.ts';
