import type {MatchDetail} from '@steka/core';
import {useTightSpace} from 'theme';
import type {Step} from './steps';
import {useMySide} from './useMySide';

/** With large text nothing is pinned: Confirm would be on show while the score is still out of sight. */
export function usePinnedStep(match: MatchDetail): Step | undefined {
  const {next} = useMySide(match).steps;
  return useTightSpace() ? undefined : next;
}
