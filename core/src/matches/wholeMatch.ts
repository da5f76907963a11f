import type {Scoresheet} from '../terms/scores.ts';
import type {Category, CategoryRange} from '../terms/categories.ts';
import type {Discipline, Game, Target} from '../terms/games.ts';
import type {
  DecisionOutcome,
  Ending,
  MatchSource,
  MatchState,
  MessageCode,
  Mode,
  NoShowState,
  RequestEnding,
  RequestState,
  ResultState,
  StoryKind,
  TablePayer,
} from '../terms/matches.ts';
import type {Tag} from '../terms/players.ts';
import type {Instant} from '../time/durations.ts';

export interface StillOnQuestion {
  kind: 'check' | 'stillComing';
  /** Otherwise it is the joiner's to answer. */
  ofHost?: boolean;
  /** The Yes came before the question, which is still to be sent as a reminder. */
  reminderDue?: boolean;
  askedAt: Instant;
  /** When silence costs the seat. Null where it never does. */
  releaseAt: Instant | null;
  confirmedAt: Instant | null;
}

/** A new start for a confirmed match, which waits for the other player's consent. */
export interface Proposal {
  byId: string;
  startAt: Instant;
  proposedAt: Instant;
}

export interface StoryEntry {
  kind: StoryKind;
  at: Instant;
  actorId: string | null;
}

export interface QuickMessage {
  senderId: string;
  code: MessageCode;
  sentAt: Instant;
}

export interface Decision {
  outcome: DecisionOutcome;
  /** What the players had said of the score. The first release kept none. */
  claims?: ResultEntry | null;
  reason: string;
  at: Instant;
}

export interface MatchEntry extends Target, CategoryRange {
  id: string;
  /** Rises with every change to the whole match, so that a client can tell the newer of two copies. */
  revision: number;
  hostId: string;
  opponentId: string | null;
  challengedId: string | null;
  discipline: Discipline;
  game: Game;
  hallId: string;
  cityId: string;
  startAt: Instant;
  note: string | null;
  mode: Mode;
  tablePayer: TablePayer | null;
  beginnersWelcome: boolean;
  /** Set while the table is live. */
  liveUntil: Instant | null;
  state: MatchState;
  ending: Ending | null;
  source: MatchSource;
  createdAt: Instant;
  /** When the host last changed the post. */
  editedAt: Instant | null;
  seatedAt: Instant | null;
  /** Both categories as they were when the seat was taken. */
  hostCategory: Category | null;
  opponentCategory: Category | null;
  stillOn: StillOnQuestion | null;
  proposal: Proposal | null;
  /** The seat is free, but the host has another match that clashes with this start. */
  hostBooked: boolean;
  /** Its hall left the directory while the match lay ahead. */
  hallRetired: boolean;
  /** When a started match with nothing reported expires. */
  reportBy: Instant | null;
  /** Outlives a withdrawn result, so that no version is ever used twice. */
  resultVersion: number;
  /** Set while the match waits for a moderator. */
  caseOpenedAt: Instant | null;
  decision: Decision | null;
  story: StoryEntry[];
  messages: QuickMessage[];
}

/** One for each player and match; asking again brings it back to pending. */
export interface RequestEntry {
  id: string;
  matchId: string;
  playerId: string;
  state: RequestState;
  ending: RequestEnding | null;
  /** The start that the player asks for, where it is not the post's. */
  startAt: Instant | null;
  createdAt: Instant;
  remindedCount: number;
}

export interface Score {
  /** False for "We didn't play". */
  played: boolean;
  winnerId: string | null;
  scoreHost: number;
  scoreOpp: number;
  innings: number | null;
  highRunHost: number | null;
  highRunOpp: number | null;
  sheet: Scoresheet | null;
}

/** A deadline for someone's answer. `dueAt` is null while it is stopped. */
export interface AnswerClock {
  dueAt: Instant | null;
  reminded: boolean;
}

export interface ResultEntry extends Score, AnswerClock {
  matchId: string;
  reporterId: string;
  state: ResultState;
  reportedAt: Instant;
  confirmedAt: Instant | null;
  /** What the reporter's opponent told the moderators, in a dispute or an appeal. */
  disputeReason: string | null;
  counter: Score | null;
}

export interface NoShowEntry extends AnswerClock {
  matchId: string;
  reporterId: string;
  accusedId: string;
  state: NoShowState;
  reportedAt: Instant;
  contestText: string | null;
  /** Set on one upheld through silence, until it is appealed. */
  appealUntil: Instant | null;
  /** An appeal waits for a moderator; the no-show counts meanwhile. */
  appealed: boolean;
  /** Its reporter was suspended or left before it was decided, so a moderator decides it. */
  reporterGone: boolean;
}

export interface RatingEntry {
  matchId: string;
  raterId: string;
  rateeId: string;
  stars: number;
  tags: Tag[];
  comment: string | null;
  ratedAt: Instant;
  /** Whether the stars and the comment may show. */
  revealed: boolean;
  /** The comment never shows on the card. */
  commentWithheld: boolean;
}

/** Everything that the rules need to know about one match. It is read, changed and stored as a whole. */
export interface WholeMatch {
  match: MatchEntry;
  requests: RequestEntry[];
  result: ResultEntry | null;
  noShows: NoShowEntry[];
  ratings: RatingEntry[];
}
