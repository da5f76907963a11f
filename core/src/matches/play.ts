import {produce} from 'immer';
import type {NewNotice} from '../terms/notices.ts';
import type {Instant} from '../time/durations.ts';
import {reviewCase} from './cases.ts';
import {nextDeadline} from './deadlines.ts';
import type {MatchFile} from './file.ts';
import type {Turn} from './turn.ts';

export type Move = (turn: Turn) => void;

function runDeadlines(turn: Turn, upTo: Instant, withReminders: boolean): void {
  for (
    let next;
    (next = nextDeadline(turn, withReminders)) && next.at <= upTo;
  ) {
    next.run(turn);
    reviewCase(turn);
  }
}

/** `file` is left as it was, and the parts that the move leaves alone come back as the same objects. */
function onCopy(
  {match, requests, result, noShows, ratings}: MatchFile,
  now: Instant,
  move: Move,
): Turn {
  const turn: Turn = {
    match,
    requests,
    result,
    noShows,
    ratings,
    now,
    notices: [],
    lateCancelBy: null,
  };
  return produce(turn, move);
}

/**
 * Makes one move, or throws `Refused`. Deadlines that have passed take effect first,
 * so a move is never judged against a state that the timers have yet to catch up with.
 */
export function play(file: MatchFile, now: Instant, move: Move): Turn {
  return onCopy(file, now, turn => {
    runDeadlines(turn, now, false);
    move(turn);
    reviewCase(turn);
  });
}

/** Runs what falls due up to `dueAt`. After an outage `now` is later than that, and stale reminders stay unsent. */
function wake(file: MatchFile, now: Instant, dueAt: Instant): Turn {
  return onCopy(file, now, turn => runDeadlines(turn, dueAt, true));
}

export interface Change<Before = MatchFile> {
  before: Before;
  turn: Turn;
}

/** Wakes many matches. Their notices come in the order of the deadlines, whichever match each belongs to. */
export function wakeAll(
  files: MatchFile[],
  now: Instant,
  upTo: Instant,
): {changes: Change[]; notices: NewNotice[]} {
  const told: {at: Instant; notice: NewNotice}[] = [];
  const changes = files.map(before => {
    let turn = onCopy(before, now, () => {});
    for (let at; (at = nextDeadline(turn)?.at ?? Infinity) <= upTo;) {
      turn = wake(turn, now, at);
      for (const notice of turn.notices) {
        told.push({at, notice});
      }
    }
    return {before, turn};
  });
  told.sort((one, other) => one.at - other.at);
  return {changes, notices: told.map(({notice}) => notice)};
}
