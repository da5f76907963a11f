import {useCallback, useState} from 'react';
import {currentPosition} from 'services/location';
import {locationGrant} from 'services/locationGrant';
import type {PositionOutcome} from 'services/types';

interface Locator {
  /** The latest answer; undefined until there is one. */
  outcome: PositionOutcome | undefined;
  locating: boolean;
  locate: () => Promise<PositionOutcome>;
}

export function usePosition(): Locator {
  const [outcome, setOutcome] = useState<PositionOutcome>();
  const [locating, setLocating] = useState(false);
  const locate = useCallback(async () => {
    setLocating(true);
    const answer = await currentPosition();
    if (answer.status !== 'failed') {
      locationGrant.remember(answer.status === 'granted');
    }
    setOutcome(answer);
    setLocating(false);
    return answer;
  }, []);
  return {outcome, locating, locate};
}
