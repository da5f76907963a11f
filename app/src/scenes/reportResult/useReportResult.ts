import type {MatchDetail} from '@steka/core';
import {useApiForm, type ApiForm} from 'data/forms';
import {useT} from 'i18n';
import {useSent} from 'parts/MatchForm/useSent';
import {useContest} from 'parts/ResultPanel/useContest';
import {toDraft, toScore, type ScoreDraft} from 'parts/ScoreEditor/draft';
import {useScoreCheck, type ScoreCheck} from 'parts/ScoreEditor/useScoreCheck';
import {useState} from 'react';

interface ReportForm extends ApiForm<{score: ScoreDraft}>, ScoreCheck {
  correcting: boolean;
}

export function useReportResult(match: MatchDetail): ReportForm {
  const t = useT();
  const {myId, terms} = useContest(match);
  const [earlier] = useState(
    match.result?.reporterId === myId ? match.result : null,
  );
  const form = useApiForm('reportResult', {
    defaultValues: {score: toDraft(earlier, terms)},
    toInput: ({score}) => ({id: match.id, ...toScore(score, terms)}),
    guard: ({score}) => !earlier && score.innings !== '',
    onDone: useSent(t('results.sent')),
  });
  return {
    ...form,
    ...useScoreCheck(form.values.score, terms, form.submit),
    correcting: earlier !== null,
  };
}
