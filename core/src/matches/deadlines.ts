// Every deadline is worked out from the file, so none can outlive the state that it belongs to.
import type {Instant} from '../time/durations.ts';
import {windows} from '../time/windows.ts';
import {askStillOn, releaseSeat, stillOnDueAt} from './beforeTheGame.ts';
import type {AnswerClock, MatchFile, RequestEntry} from './file.ts';
import {lapseLog} from './logging.ts';
import {liveNoShows, remindOfNoShow, upholdBySilence} from './noShows.ts';
import {endPendingRequests, pendingRequests} from './requests.ts';
import {confirmByClock, remindOfResult} from './results.ts';
import {closesAt} from './seat.ts';
import {end, enter, tell, type Turn} from './turn.ts';

export interface Deadline {
  at: Instant;
  /** It only sends a notice, and is pointless if the move in hand answers it. */
  reminder?: boolean;
  run: (turn: Turn) => void;
}

function expirePost(turn: Turn): void {
  end(turn, 'noOpponent');
  endPendingRequests(turn, 'closed', 'postExpired');
  tell(turn, turn.match.hostId, 'postExpired');
}

function start(turn: Turn): void {
  enter(turn, 'awaitingResult');
  turn.match.reportBy = turn.match.startAt + windows.report;
}

function remindHost(turn: Turn, request: RequestEntry): void {
  request.remindedCount += 1;
  if (turn.now < closesAt(turn.match)) {
    tell(turn, turn.match.hostId, 'requestReminder', request.playerId);
  }
}

function* whileOpen(file: MatchFile): Generator<Deadline> {
  yield {at: closesAt(file.match), run: expirePost};
  for (const request of pendingRequests(file)) {
    const wait = windows.hostReminders[request.remindedCount];
    if (wait !== undefined) {
      yield {
        at: request.createdAt + wait,
        reminder: true,
        run: turn => remindHost(turn, request),
      };
    }
  }
}

function* whileConfirmed({match}: MatchFile): Generator<Deadline> {
  const askAt = stillOnDueAt(match);
  if (askAt !== null) {
    yield {at: askAt, run: askStillOn};
  }
  if (match.stillOn?.releaseAt) {
    yield {at: match.stillOn.releaseAt, run: releaseSeat};
  }
  yield {at: match.startAt, run: start};
}

function* untilAnswered(
  clock: AnswerClock,
  remind: Deadline['run'],
  run: Deadline['run'],
): Generator<Deadline> {
  if (clock.dueAt !== null) {
    if (!clock.reminded) {
      yield {
        at: clock.dueAt - windows.answerReminderLead,
        reminder: true,
        run: remind,
      };
    }
    yield {at: clock.dueAt, run};
  }
}

function* deadlinesOf(file: MatchFile): Generator<Deadline> {
  const {match, result} = file;
  if (match.state === 'open') {
    yield* whileOpen(file);
  } else if (match.state === 'confirmed') {
    yield* whileConfirmed(file);
  } else if (
    match.state === 'awaitingResult' &&
    match.reportBy !== null &&
    !result &&
    liveNoShows(file).length === 0
  ) {
    yield {at: match.reportBy, run: turn => end(turn, 'noReport')};
  }
  if (match.liveUntil !== null) {
    yield {
      at: match.liveUntil,
      run: () => Object.assign(match, {liveUntil: null}),
    };
  }
  if (result) {
    yield* untilAnswered(
      result,
      remindOfResult,
      match.source === 'logged' ? lapseLog : confirmByClock,
    );
  }
  for (const noShow of file.noShows) {
    yield* untilAnswered(
      noShow,
      turn => remindOfNoShow(turn, noShow),
      turn => upholdBySilence(turn, noShow),
    );
  }
  for (const rating of file.ratings.filter(({revealed}) => !revealed)) {
    yield {
      at: rating.ratedAt + windows.ratingReveal,
      run: () => Object.assign(rating, {revealed: true}),
    };
  }
}

/** The earliest; of two at one moment, the one listed first above. */
export function nextDeadline(
  file: MatchFile,
  withReminders = true,
): Deadline | undefined {
  return [...deadlinesOf(file)]
    .filter(({reminder}) => withReminders || !reminder)
    .sort((one, other) => one.at - other.at)[0];
}
