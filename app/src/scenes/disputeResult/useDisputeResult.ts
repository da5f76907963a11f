import {refusalMessage, type MatchDetail} from '@steka/core';
import {useApiForm, type ApiForm} from 'forms/useApiForm';
import {useLocale, useT} from 'i18n';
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
  correcting: boolean;
}

export function useDisputeResult(match: MatchDetail): DisputeForm {
  const t = useT();
  const {terms} = useMySide(match);
  const locale = useLocale();
  const version = match.result?.version ?? 0;
  // The player's own dispute, if the form was opened to correct it.
  const [{firstSeen, earlier}] = useState({
    firstSeen: version,
    earlier: match.result?.dispute,
  });
  const firstReason = earlier?.reason ?? '';
  const form = useApiForm<'disputeResult', Values>('disputeResult', {
    defaultValues: {
      reason: firstReason,
      withScore: Boolean(earlier?.counter?.played),
      score: toDraft(earlier?.counter ?? match.result, terms),
    },
    toInput: ({reason, withScore, score}) => ({
      id: match.id,
      version,
      reason,
      counter: withScore ? toScore(score, terms) : undefined,
    }),
    guard: ({reason}) => reason !== firstReason,
    sent: t(`results.dispute.${earlier ? 'corrected' : 'sent'}`),
  });
  const {withScore, score} = form.values;
  return {
    ...form,
    ...useScoreCheck(withScore ? score : null, terms, form.submit),
    correcting: Boolean(earlier),
    changed:
      earlier || version === firstSeen
        ? undefined
        : refusalMessage({code: 'resultChanged'}, locale),
  };
}
