import {produce} from 'immer';
import type {NewNotice} from '../terms/notices.ts';
import type {Instant} from '../time/durations.ts';
import {reviewCase} from './cases.ts';
import {nextDeadline} from './deadlines.ts';
import type {WholeMatch} from './wholeMatch.ts';
import type {MatchUpdate} from './update.ts';

export type Command = (update: MatchUpdate) => void;

function runDeadlines(
  update: MatchUpdate,
  upTo: Instant,
  withReminders: boolean,
): void {
  for (
    let next;
    (next = nextDeadline(update, withReminders)) && next.at <= upTo;
  ) {
    next.run(update);
    reviewCase(update);
  }
}

/** `whole` is left as it was, and the parts that the command leaves alone come back as the same objects. */
function onCopy(
  {match, requests, result, noShows, ratings}: WholeMatch,
  now: Instant,
  command: Command,
): MatchUpdate {
  const parts = {match, requests, result, noShows, ratings};
  const before: MatchUpdate = {...parts, now, notices: [], lateCancelBy: null};
  const after = produce(before, command);
  const changed = (Object.keys(parts) as (keyof WholeMatch)[]).some(
    part => after[part] !== before[part],
  );
  return changed
    ? {...after, match: {...after.match, revision: match.revision + 1}}
    : after;
}

/**
 * Applies one command, or throws `Refused`. Deadlines that have passed take effect first,
 * so a command is never judged against a state that the timers have yet to catch up with.
 */
export function applyCommand(
  whole: WholeMatch,
  now: Instant,
  command: Command,
): MatchUpdate {
  return onCopy(whole, now, update => {
    runDeadlines(update, now, false);
    command(update);
    reviewCase(update);
  });
}

/** Runs what falls due up to `dueAt`. After an outage `now` is later than that, and stale reminders stay unsent. */
function wake(whole: WholeMatch, now: Instant, dueAt: Instant): MatchUpdate {
  return onCopy(whole, now, update => runDeadlines(update, dueAt, true));
}

export interface Change<Before = WholeMatch> {
  before: Before;
  update: MatchUpdate;
}

/** Wakes many matches. Their notices come in the order of the deadlines, whichever match each belongs to. */
export function wakeAll(
  wholes: WholeMatch[],
  now: Instant,
  upTo: Instant,
): {changes: Change[]; notices: NewNotice[]} {
  const told: {at: Instant; notice: NewNotice}[] = [];
  const changes = wholes.map(before => {
    let update = onCopy(before, now, () => {});
    for (let at; (at = nextDeadline(update)?.at ?? Infinity) <= upTo;) {
      update = wake(update, now, at);
      for (const notice of update.notices) {
        told.push({at, notice});
      }
    }
    return {before, update};
  });
  told.sort((one, other) => one.at - other.at);
  return {changes, notices: told.map(({notice}) => notice)};
}
