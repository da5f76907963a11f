import {refusalMessage, type MatchDetail} from '@steka/core';
import {useApiForm, type ApiForm} from 'forms/useApiForm';
import {useLocale, useT} from 'i18n';
import {useSent} from 'parts/MatchForm/useSent';
import {useMySide} from 'parts/ResultPanel/useMySide';
import {toDraft, toScore, type ScoreDraft} from 'parts/ScoreEditor/draft';
import {useScoreCheck, type ScoreCheck} from 'parts/ScoreEditor/useScoreCheck';
import {useState} from 'react';

interface Values {
  reason: string;
  withScore: boolean;
  score: ScoreDraft;
}

interface DisputeForm extends ApiForm<Values>, ScoreCheck {
  /** Says so if the reporter has corrected the score since the form opened. */
  changed: string | undefined;
}

export function useDisputeResult(match: MatchDetail): DisputeForm {
  const t = useT();
  const {terms} = useMySide(match);
  const locale = useLocale();
  const version = match.result?.version ?? 0;
  const [firstSeen] = useState(version);
  const form = useApiForm<'disputeResult', Values>('disputeResult', {
    defaultValues: {
      reason: '',
      withScore: false,
      score: toDraft(match.result, terms),
    },
    toInput: ({reason, withScore, score}) => ({
      id: match.id,
      version,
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
    changed:
      version === firstSeen
        ? undefined
        : refusalMessage({code: 'resultChanged'}, locale),
  };
}
