import type {MatchDetail} from '@steka/core';
import {useApiForm, type ApiForm} from 'data/forms';
import {useT} from 'i18n';
import {useSent} from 'parts/MatchForm/useSent';
import {useContest} from 'parts/ResultPanel/useContest';
import {toDraft, toScore, type ScoreDraft} from 'parts/ScoreEditor/draft';
import {useScoreCheck, type ScoreCheck} from 'parts/ScoreEditor/useScoreCheck';

interface Values {
  reason: string;
  withScore: boolean;
  score: ScoreDraft;
}

export function useDisputeResult(
  match: MatchDetail,
): ApiForm<Values> & ScoreCheck {
  const t = useT();
  const {terms} = useContest(match);
  const form = useApiForm<'disputeResult', Values>('disputeResult', {
    defaultValues: {
      reason: '',
      withScore: false,
      score: toDraft(match.result, terms),
    },
    toInput: ({reason, withScore, score}) => ({
      id: match.id,
      version: match.result?.version ?? 0,
      reason,
      counter: withScore ? toScore(score, terms) : undefined,
    }),
    guard: ({reason}) => reason !== '',
    onDone: useSent(t('results.dispute.sent')),
  });
  const {withScore, score} = form.values;
  return {
    ...form,
    ...useScoreCheck(withScore ? score : null, terms, form.submit),
  };
}
