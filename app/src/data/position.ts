import {useCallback, useState} from 'react';
import {currentPosition} from 'services/location';
import type {PositionOutcome} from 'services/types';

/** Phones only tell of a denial when asked for a position, so one scene's answer serves the next. */
let lastDenial: PositionOutcome | undefined;

interface Locator {
  /** The latest answer; undefined until there is one. */
  outcome: PositionOutcome | undefined;
  locating: boolean;
  locate: () => Promise<PositionOutcome>;
}

export function usePosition(): Locator {
  const [outcome, setOutcome] = useState(lastDenial);
  const [locating, setLocating] = useState(false);
  const locate = useCallback(async () => {
    setLocating(true);
    const answer = await currentPosition();
    lastDenial = answer.status === 'denied' ? answer : undefined;
    setOutcome(answer);
    setLocating(false);
    return answer;
  }, []);
  return {outcome, locating, locate};
}
