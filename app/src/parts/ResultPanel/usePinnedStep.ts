import type {MatchDetail} from '@steka/core';
import {useShortSpace, useTightSpace} from 'theme';
import type {Step} from './steps';
import {useMySide} from './useMySide';

/** Confirm must not be on show while the score is out of sight, as it is with large text or on a short screen. */
export function usePinnedStep(match: MatchDetail): Step | undefined {
  const {next} = useMySide(match).steps;
  const tight = useTightSpace();
  const short = useShortSpace();
  return tight || (short && next === 'answer') ? undefined : next;
}
