import type {MatchDetail} from '@steka/core';
import {useCramped} from 'theme';
import type {Step} from './steps';
import {useContest} from './useContest';

/** With large text nothing is pinned: Confirm would be on show while the score is still out of sight. */
export function usePinnedStep(match: MatchDetail): Step | undefined {
  const {next} = useContest(match).steps;
  return useCramped() ? undefined : next;
}
