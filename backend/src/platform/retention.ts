/** For how many days each thing is kept. The code that clears them and the privacy notice both read these. */
export const daysKept = {
  notices: 180,
  idleSession: 730,
  unsentMail: 3,
  unsubscribeLink: 365,
  barredEmail: 365,
  /** No allowance counts for longer. */
  rateCounts: 90,
  nightlyBackups: 7,
} as const;
