import {days, hours, minutes} from './durations.ts';

/** Every period that the rules speak of. */
export const windows = {
  earliestStart: minutes(15),
  latestStart: days(60),
  latestLiveStart: minutes(60),
  /** "Now" on a phone is a little old by the time it arrives. */
  clockSlack: minutes(1),
  live: hours(3),
  liveSeatLead: minutes(15),
  clash: minutes(120),
  hostReminders: [hours(1), hours(6)],
  lateCancel: hours(2),
  stillOnLead: hours(2),
  stillOnAnswer: minutes(60),
  earlyYes: hours(12),
  /** For so long after the start, "Still coming?" takes a Yes. */
  lateYes: hours(1),
  staleOffer: minutes(30),
  /** Until then a match is taken to be under way, and nobody is asked how it went. */
  justStarted: minutes(45),
  /** For so long after a start, the two may still be at the table for another game. */
  evening: hours(8),
  report: days(7),
  /** To confirm a result, contest a no-show, or report after a withdrawal. */
  answer: hours(72),
  answerReminderLead: hours(24),
  logBack: days(7),
  logLapse: days(7),
  /** Two equal scores whose starts are this near are taken for one game. */
  sameGame: hours(2),
  noShowFrom: minutes(15),
  noShowUntil: hours(24),
  appeal: days(30),
  rate: days(14),
  ratingReveal: hours(72),
  slotLead: hours(24),
  rankings: days(30),
  /** A write repeated under its key within this time gets its first answer. */
  idempotency: days(2),
} as const;
