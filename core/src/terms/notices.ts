/** A player gets one of these for a post, at most. */
export const announcementKinds = [
  'postAtStarredHall',
  'postByFollowed',
  'postForSavedSearch',
] as const;

/** A weekly slot posted nothing. Their `detail` is the start that was skipped. */
export const skippedSlotKinds = [
  'slotOverLimit',
  'slotHallRetired',
  'slotRefused',
] as const;

const findingKinds = [
  ...announcementKinds,
  ...skippedSlotKinds,
  'slotClashes',
  'payerChanged',
  'requestReceived',
  'timeRequested',
  'requestReminder',
  'requestLapsed',
  'requestAccepted',
  'requestDeclined',
  'seatFilled',
  'seatReopened',
  'seatClaimed',
  'postChanged',
  'targetChanged',
  'postExpired',
  'challengeReceived',
  'challengeAccepted',
  'challengeClashes',
  'moveProposed',
  'moveDropped',
  'matchMoved',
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
  'postHallRetired',
  'matchHallRetired',
  'gameLogged',
  'logLapsed',
  'hallListed',
  'hallNotListed',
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
  /** The message code, badge, title or other start that the kind speaks of. */
  detail: string | null;
}
