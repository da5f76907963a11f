import {isOn} from '../matches/beforeTheGame.ts';
import {plays} from '../matches/update.ts';
import type {WholeMatch} from '../matches/wholeMatch.ts';
import type {NoticeKind} from '../terms/notices.ts';
import {days, type Instant} from '../time/durations.ts';
import {mailRules} from './mailRules.ts';
import {
  always,
  beforeTheGame,
  matchIsOn,
  type Holds,
  type StoredNotice,
} from './stillHolds.ts';

export const newsLasts = days(2);

/** A phone also shows these, which are not worth a mail. */
const phoneRules: Partial<Record<NoticeKind, Holds>> = {
  message: matchIsOn,
  stillOnConfirmed: beforeTheGame,
};

/** Whether a phone that learns of a notice only now should still show it. `whole` is its match, if it has one. */
export function isNews(
  notice: StoredNotice,
  whole: WholeMatch | undefined,
  now: Instant,
): boolean {
  const {kind, createdAt} = notice;
  const holds = phoneRules[kind] ?? mailRules[kind]?.holds ?? always;
  return now - createdAt < newsLasts && (!whole || holds(whole, notice, now));
}

/** Where the player may still go to the game, a notice that arrives late must name its present time and hall. */
export const mayStillPlay = (whole: WholeMatch, playerId: string): boolean =>
  whole.match.state === 'open' || (isOn(whole) && plays(whole.match, playerId));
