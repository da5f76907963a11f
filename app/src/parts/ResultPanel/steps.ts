import type {Ending, MatchDetail, PlayerSummary} from '@steka/core';

export type Step = 'contest' | 'answer' | 'report' | 'afterwards';

const afterTheStart: Ending[] = ['noReport', 'notPlayed', 'noShow', 'voided'];

export interface Steps {
  /** What the player should do next, if anything. */
  next: Step | undefined;
  /** What else they may do. */
  others: Step[];
}

export function stepsOf(
  {actions, awaiting, result, ending, withModerators}: MatchDetail,
  rival: PlayerSummary | null,
): Steps {
  const over = ending
    ? afterTheStart.includes(ending)
    : result?.state === 'confirmed';
  const open: [Step, unknown][] = [
    ['contest', actions.includes('contestNoShow')],
    ['answer', actions.includes('confirm')],
    ['report', actions.includes('report') && !result],
    ['afterwards', over && !withModerators && rival && !rival.former],
  ];
  const steps = open.filter(([, applies]) => applies).map(([step]) => step);
  // While a no-show report stands, a result may be given, but nobody is urged to.
  const next = steps.find(
    step => step !== 'report' || awaiting?.kind === 'report',
  );
  return {next, others: steps.filter(step => step !== next)};
}
