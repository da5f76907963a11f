// Every deadline is worked out from the match, so none can outlive the state that it belongs to.
import type {Instant} from '../time/durations.ts';
import {windows} from '../time/windows.ts';
import {askStillOn, releaseSeat, stillOnDueAt} from './beforeTheGame.ts';
import type {AnswerClock, WholeMatch, RequestEntry} from './wholeMatch.ts';
import {lapseLog} from './logging.ts';
import {liveNoShows, remindOfNoShow, upholdBySilence} from './noShows.ts';
import {lapseProposal} from './proposals.ts';
import {endPendingRequests, lapseRequest, pendingRequests} from './requests.ts';
import {confirmByClock, remindOfResult} from './results.ts';
import {closesAt} from './seat.ts';
import {end, enter, tell, type MatchUpdate} from './update.ts';

export interface Deadline {
  at: Instant;
  /** It only sends a notice, and is pointless if the command in hand answers it. */
  reminder?: boolean;
  run: (update: MatchUpdate) => void;
}

function expirePost(update: MatchUpdate): void {
  end(update, 'noOpponent');
  endPendingRequests(update, 'closed', 'postExpired');
  tell(update, update.match.hostId, 'postExpired');
}

function start(update: MatchUpdate): void {
  enter(update, 'awaitingResult');
  update.match.reportBy = update.match.startAt + windows.report;
}

function remindHost(update: MatchUpdate, request: RequestEntry): void {
  request.remindedCount += 1;
  if (update.now < closesAt(update.match)) {
    tell(update, update.match.hostId, 'requestReminder', request.playerId);
  }
}

function* whileOpen(whole: WholeMatch): Generator<Deadline> {
  yield {at: closesAt(whole.match), run: expirePost};
  for (const request of pendingRequests(whole)) {
    if (request.startAt !== null) {
      yield {at: request.startAt, run: update => lapseRequest(update, request)};
    }
    const wait = windows.hostReminders[request.remindedCount];
    if (wait !== undefined) {
      yield {
        at: request.createdAt + wait,
        reminder: true,
        run: update => remindHost(update, request),
      };
    }
  }
}

function* whileConfirmed({match}: WholeMatch): Generator<Deadline> {
  const askAt = stillOnDueAt(match);
  if (askAt !== null) {
    yield {at: askAt, run: askStillOn};
  }
  if (match.stillOn?.releaseAt) {
    yield {at: match.stillOn.releaseAt, run: releaseSeat};
  }
  if (match.proposal) {
    yield {
      at: Math.min(match.proposal.startAt, match.startAt),
      run: lapseProposal,
    };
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

function* deadlinesOf(whole: WholeMatch): Generator<Deadline> {
  const {match, result} = whole;
  if (match.state === 'open') {
    yield* whileOpen(whole);
  } else if (match.state === 'confirmed') {
    yield* whileConfirmed(whole);
  } else if (
    match.state === 'awaitingResult' &&
    match.reportBy !== null &&
    !result &&
    liveNoShows(whole).length === 0
  ) {
    yield {at: match.reportBy, run: update => end(update, 'noReport')};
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
  for (const noShow of whole.noShows) {
    yield* untilAnswered(
      noShow,
      update => remindOfNoShow(update, noShow),
      update => upholdBySilence(update, noShow),
    );
  }
  for (const rating of whole.ratings.filter(({revealed}) => !revealed)) {
    yield {
      at: rating.ratedAt + windows.ratingReveal,
      run: () => Object.assign(rating, {revealed: true}),
    };
  }
}

/** The earliest; of two at one moment, the one listed first above. */
export function nextDeadline(
  whole: WholeMatch,
  withReminders = true,
): Deadline | undefined {
  return [...deadlinesOf(whole)]
    .filter(({reminder}) => withReminders || !reminder)
    .sort((one, other) => one.at - other.at)[0];
}
