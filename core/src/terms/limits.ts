/** Lengths in characters as a person counts them. */
export const maxLength = {
  displayName: 30,
  note: 140,
  targetText: 20,
  comment: 280,
  statement: 1000,
  hallName: 80,
  priceText: 120,
  search: 60,
} as const;

export const passwordLength = {min: 8, max: 200} as const;

/** Each is set well above what a real player reaches. */
export const limits = {
  score: 999,
  openPosts: 50,
  openPostsPerDay: 5,
  announcedPerDay: 10,
  challengesPerPairPerDay: 10,
  /** Quick messages, proposals, corrections and edits that one player is told of by another. */
  nudgesPerPairPerDay: 30,
  triesPerMatch: 3,
  newcomerSeats: 5,
  pendingRequests: 100,
  requestsPerMatch: 300,
  proposalsPerPlayer: 10,
  messagesPerPlayer: 30,
  /** Corrections and withdrawals by one player in one match. */
  resultChanges: 5,
  /** Those that were withdrawn or rejected count only towards `logsSentPerPairPerDay`. */
  loggedPerPairPerDay: 8,
  logsSentPerPairPerDay: 30,
  savedSearches: 30,
  slots: 20,
  follows: 1000,
  playerReportsPerDay: 20,
  newGameMailsPerDay: 3,
  /** Of one kind of notice, that one player causes another. */
  repeatedMailsPerDay: 5,
  /** By a phone that wakes with the app closed. */
  newGamesShownAtOnce: 3,
  suggestedPlayers: 4,
  fakesAtOnce: 100,
  rankingRows: 20,
  pageSize: 20,
} as const;
