// A result that silence confirmed can be appealed once, and counts meanwhile. The story tells where that stands.
import {enforce} from '../refusals/index.ts';
import type {StoryKind} from '../terms/matches.ts';
import type {Instant} from '../time/durations.ts';
import {windows} from '../time/windows.ts';
import {
  addToStory,
  forPlayers,
  orRefuse,
  otherPlayer,
  tellOther,
  type MatchUpdate,
} from './update.ts';
import type {WholeMatch} from './wholeMatch.ts';

export interface ResultAppeal {
  /** The player who kept silent. */
  playerId: string;
  /** Null once it has been made. It then waits for a moderator. */
  until: Instant | null;
}

const steps: StoryKind[] = ['autoConfirmed', 'resultAppealed', 'decided'];

/** Null unless the result stands by silence alone. */
export function resultAppealOf({
  match,
  result,
}: WholeMatch): ResultAppeal | null {
  if (result?.state !== 'confirmed') {
    return null;
  }
  const latest = match.story.filter(({kind}) => steps.includes(kind)).pop();
  const playerId = otherPlayer(match, result.reporterId);
  if (!playerId || !latest || latest.kind === 'decided') {
    return null;
  }
  return {
    playerId,
    until: latest.kind === 'autoConfirmed' ? latest.at + windows.appeal : null,
  };
}

export function isResultAppealed(whole: WholeMatch): boolean {
  return resultAppealOf(whole)?.until === null;
}

export const mayAppealResult = forPlayers((whole, playerId, now) => {
  const appeal = resultAppealOf(whole);
  return appeal?.playerId === playerId && now <= (appeal.until ?? -Infinity)
    ? null
    : 'noAppeal';
});

export function appealResult(
  update: MatchUpdate,
  playerId: string,
  {reason}: {reason: string},
): void {
  enforce(mayAppealResult(update, playerId, update.now));
  orRefuse(update.result, 'noAppeal').disputeReason = reason;
  addToStory(update, 'resultAppealed', playerId);
  tellOther(update, playerId, 'resultAppealed');
}
