import {useWrite} from '@steka/client';
import {inRange, joining, type MatchAction, type SeenPost} from '@steka/core';
import {useMe} from 'data/account';
import {useSignedIn} from 'navigation/hooks';
import {useKeepScore, type KeepScore} from 'parts/KeepScore/useKeepScore';
import {useOwnClash} from 'parts/PlanWarnings/useOwnClash';
import {usePinnedStep} from 'parts/ResultPanel/usePinnedStep';
import {standingOf} from 'parts/SeatActions/standing';
import {haptic} from 'services/haptics';
import type {MatchView} from './useMatch';

export interface NextStep {
  /** Undefined where the viewer has no step to take. */
  kind:
    | 'join'
    | 'otherTime'
    | 'withdraw'
    | 'edit'
    | 'postAgain'
    | 'findAnother'
    | 'result'
    | 'underWay'
    | 'keepScore'
    | 'calendar'
    | undefined;
  mayCancel: boolean;
  keepScore: KeepScore | undefined;
  /** The start of one of the viewer's own matches that is too near this one to play both. */
  clashAt: string | undefined;
  join: () => void;
  /** For a tap on the link's page, since which the post may have changed or gone. */
  joinAsSeen: (seen?: SeenPost) => void;
  joining: boolean;
  /** Why joining was refused. It outlives the button, as when another player was quicker. */
  error: string | undefined;
}

export function useNextStep({
  match,
  myId,
  hosting,
  playing,
}: MatchView): NextStep {
  const signedIn = useSignedIn(match.hall.cityId);
  const join = useWrite(match.mode === 'pick' ? 'askToJoin' : 'claimMatch');
  const may = (action: MatchAction): boolean => match.actions.includes(action);
  const resultStep = usePinnedStep(match);
  const keepScore = useKeepScore(match);
  const posted = match.source !== 'logged';
  // While "Still on?" waits, its No is the way out. A logged game is declined beside its score.
  const mayCancel = may('cancel') && !may('answerStillOn') && posted;
  const clashAt = useOwnClash(
    Math.max(Date.parse(match.startAt), Date.now()),
    match.id,
  );

  const category = useMe()?.category;
  // Once the range has been explained, another tap would only repeat it.
  const turnedAway =
    join.refusal?.code === 'outsideRange' &&
    category &&
    !inRange(category, match);

  const steps: [NextStep['kind'], unknown][] = [
    ['withdraw', may('withdrawRequest')],
    ['otherTime', match.hostBooked && may('askForTime')],
    ['findAnother', turnedAway && may('claim')],
    ['join', !match.hostBooked && (may('request') || may('claim'))],
    ['edit', may('edit')],
    ['postAgain', hosting && posted && match.ending && standingOf(match, myId)],
    ['findAnother', !playing && !match.asked && match.state !== 'completed'],
    [
      'underWay',
      keepScore?.game === 'this' && keepScore.atHand && may('report'),
    ],
    ['result', resultStep],
    ['keepScore', keepScore?.atHand && !match.awaiting && !may('rate')],
    ['calendar', match.state === 'confirmed' && !match.awaiting],
  ];
  const joinAsSeen = (seen = joining(match).seen): void =>
    signedIn(async () => {
      haptic((await join.run({id: match.id, seen})) ? 'success' : 'error');
    });

  return {
    kind: steps.find(([, applies]) => applies)?.[0],
    mayCancel,
    keepScore,
    clashAt,
    join: () => joinAsSeen(),
    joinAsSeen,
    joining: join.busy,
    error: playing || match.asked ? undefined : join.error,
  };
}
