const findingKinds = [
  'postAtStarredHall',
  'postByFollowed',
  'postForSavedSearch',
  'requestReceived',
  'requestReminder',
  'requestAccepted',
  'requestDeclined',
  'seatFilled',
  'seatReopened',
  'seatClaimed',
  'postChanged',
  'postExpired',
  'challengeReceived',
  'challengeAccepted',
  'stillOn',
  'stillComing',
  'stillOnConfirmed',
  'inviteUsed',
] as const;

/**
 * These reach a player even from someone they have blocked, or who has blocked them:
 * a block hides neither a cancellation nor a match that has yet to be settled.
 */
export const unblockableKinds = [
  'matchCancelled',
  'challengeDeclined',
  'seatGivenBack',
  'seatReleased',
  'seatLost',
  'resultReported',
  'resultCorrected',
  'resultWithdrawn',
  'resultReminder',
  'resultConfirmed',
  'resultDisputed',
  'disputeCorrected',
  'disputeWithdrawn',
  'resultAppealed',
  'notPlayedReported',
  'notPlayedConfirmed',
  'noShowReported',
  'noShowReminder',
  'noShowWithdrawn',
  'noShowContested',
  'noShowUpheld',
  'caseDecided',
] as const;

export const noticeKinds = [
  ...findingKinds,
  ...unblockableKinds,
  'message',
  'gameLogged',
  'logLapsed',
  'badgeEarned',
  'titleEarned',
  'verifiedEarned',
] as const;
export type NoticeKind = (typeof noticeKinds)[number];

export interface NewNotice {
  playerId: string;
  kind: NoticeKind;
  matchId: string | null;
  /** The player who caused it. */
  actorId: string | null;
  /** The message code, badge or title that the kind speaks of. */
  detail: string | null;
}
