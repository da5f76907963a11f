export const modes = ['pick', 'open', 'direct'] as const;
export type Mode = (typeof modes)[number];

/** Who pays for the table. */
export const tablePayers = ['split', 'loser', 'host'] as const;
export type TablePayer = (typeof tablePayers)[number];

export const matchStates = [
  'open',
  'confirmed',
  'awaitingResult',
  'completed',
  'disputed',
  'cancelled',
  'expired',
] as const;
export type MatchState = (typeof matchStates)[number];

export const matchSources = ['post', 'recurring', 'logged'] as const;
export type MatchSource = (typeof matchSources)[number];

/** Why a match is cancelled or expired. */
export const endings = [
  'cancelled',
  'declined',
  'released',
  'hallRetired',
  'noOpponent',
  'noReport',
  'lapsed',
  'notPlayed',
  'noShow',
  'voided',
] as const;
export type Ending = (typeof endings)[number];

export const requestStates = [
  'pending',
  'accepted',
  'declined',
  'withdrawn',
] as const;
export type RequestState = (typeof requestStates)[number];

/** Why a request is no longer pending or accepted. Only `host` bars asking again. */
export const requestEndings = [
  'host',
  'player',
  'seatFilled',
  'postChanged',
  'timePassed',
  'clash',
  'closed',
] as const;
export type RequestEnding = (typeof requestEndings)[number];

export const messageCodes = [
  'onMyWay',
  'running10',
  'running20',
  'running30',
  'willWait',
  'arrived',
  'cantMake',
] as const;
export type MessageCode = (typeof messageCodes)[number];

export const lateCodes: MessageCode[] = ['running10', 'running20', 'running30'];

export const resultStates = ['pending', 'confirmed', 'disputed'] as const;
export type ResultState = (typeof resultStates)[number];

export const noShowStates = [
  'open',
  'upheld',
  'contested',
  'overturned',
  'withdrawn',
] as const;
export type NoShowState = (typeof noShowStates)[number];

/** Why a match waits for a moderator. `appeal` is against a no-show. */
export const caseKinds = [
  'dispute',
  'noShow',
  'appeal',
  'conflict',
  'resultAppeal',
  'reporterGone',
] as const;
export type CaseKind = (typeof caseKinds)[number];

export const decisionOutcomes = [
  'keep',
  'correct',
  'void',
  'uphold',
  'overturn',
] as const;
export type DecisionOutcome = (typeof decisionOutcomes)[number];

export const storyKinds = [
  'posted',
  'logged',
  'accepted',
  'claimed',
  'challengeAccepted',
  'moveProposed',
  'moved',
  'stillOn',
  'reported',
  'corrected',
  'withdrawn',
  'disputed',
  'disputeCorrected',
  'disputeWithdrawn',
  'confirmed',
  'autoConfirmed',
  'resultAppealed',
  'noShowReported',
  'noShowWithdrawn',
  'noShowContested',
  'noShowAppealed',
  'noShowUpheld',
  'decided',
  'ended',
] as const;
export type StoryKind = (typeof storyKinds)[number];

/** What a player may do on a match. The server lists the ones that are open to the caller now. */
export const matchActions = [
  'edit',
  'cancel',
  'request',
  'askForTime',
  'withdrawRequest',
  'claim',
  'proposeMove',
  'acceptMove',
  'declineMove',
  'answerStillOn',
  'sayYesEarly',
  'message',
  'report',
  'withdrawResult',
  'confirm',
  'dispute',
  'amendDispute',
  'acceptCounter',
  'appealResult',
  'reportNoShow',
  'withdrawNoShow',
  'contestNoShow',
  'rate',
] as const;
export type MatchAction = (typeof matchActions)[number];
