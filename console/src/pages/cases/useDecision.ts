import {
  isUndecided,
  scoreRefusal,
  type CaseFile,
  type DecisionOutcome,
  type Refusal,
  type ScoreInput,
} from '@steka/core';
import {useApiForm, type ApiForm} from '../../data/forms.ts';

/** Values of the two lists that stand for no single player. */
export const draw = 'draw';
export const both = 'both';

export interface DecisionValues {
  outcome: DecisionOutcome | '';
  score: Record<
    Exclude<keyof ScoreInput, 'winnerId' | 'sheet'>,
    number | null
  > & {
    winnerId: string;
  };
  absentIds: string;
  reason: string;
}

/** Only where two reports stand is there a choice of who was absent. */
export function accuseEachOther({noShows}: CaseFile): boolean {
  const standing = noShows.filter(
    noShow => isUndecided(noShow) || noShow.state === 'upheld',
  );
  return standing.length > 1;
}

/** A correction starts from the other player's score where there is one, since that is the usual remedy. */
function startingScore({result}: CaseFile): DecisionValues['score'] {
  const score = [result?.dispute?.counter, result].find(known => known?.played);
  return {
    winnerId: score ? (score.winnerId ?? draw) : '',
    scoreHost: score?.scoreHost ?? null,
    scoreOpp: score?.scoreOpp ?? null,
    innings: score?.innings ?? null,
    highRunHost: score?.highRunHost ?? null,
    highRunOpp: score?.highRunOpp ?? null,
  };
}

/** An empty field is left out, which the schema answers with "Fill this in". */
function toScore({score}: DecisionValues): ScoreInput {
  return {
    ...score,
    winnerId: score.winnerId === draw ? null : score.winnerId || undefined,
    scoreHost: score.scoreHost ?? undefined,
    scoreOpp: score.scoreOpp ?? undefined,
  } as ScoreInput;
}

function decisionRefusal(
  file: CaseFile,
  values: DecisionValues,
): Refusal | null {
  if (values.outcome === 'uphold' && accuseEachOther(file)) {
    return values.absentIds ? null : {code: 'required', field: 'absentIds'};
  }
  const terms = {
    ...file,
    hostId: file.host.id,
    opponentId: file.opponent?.id ?? null,
  };
  const refusal =
    values.outcome === 'correct' && scoreRefusal(terms, toScore(values));
  return refusal ? {...refusal, field: `score.${refusal.field}`} : null;
}

export function useDecision(
  file: CaseFile,
  onDone: () => void,
): ApiForm<DecisionValues> {
  const defaultValues: DecisionValues = {
    outcome: '',
    score: startingScore(file),
    absentIds: '',
    reason: '',
  };
  return useApiForm('decideCase', {
    defaultValues,
    toInput: values => ({
      id: file.id,
      version: file.version,
      outcome: (values.outcome || undefined) as DecisionOutcome,
      score: values.outcome === 'correct' ? toScore(values) : undefined,
      absentIds:
        values.outcome === 'uphold' && accuseEachOther(file) && values.absentIds
          ? file.noShows
              .map(entry => entry.accusedId)
              .filter(id => [id, both].includes(values.absentIds))
          : undefined,
      reason: values.reason,
    }),
    rule: (_, values) => decisionRefusal(file, values),
    onDone,
  });
}
