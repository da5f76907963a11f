import type {MatchDetail} from '@steka/core';
import {useToast} from 'components/Toast';
import {useApiForm, type ApiForm} from 'forms/useApiForm';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {useMySide} from 'parts/ResultPanel/useMySide';
import {toDraft, toScore, type ScoreDraft} from 'parts/ScoreEditor/draft';
import {useScoreCheck, type ScoreCheck} from 'parts/ScoreEditor/useScoreCheck';
import {useState} from 'react';
import {haptic} from 'services/haptics';

interface ReportForm extends ApiForm<{score: ScoreDraft}>, ScoreCheck {
  correcting: boolean;
}

export function useReportResult(match: MatchDetail): ReportForm {
  const t = useT();
  const toast = useToast();
  const navigation = useAppNavigation();
  const {myId, terms} = useMySide(match);
  const [earlier] = useState(
    match.result?.reporterId === myId ? match.result : null,
  );
  const form = useApiForm('reportResult', {
    defaultValues: {score: toDraft(earlier, terms)},
    toInput: ({score}) => ({id: match.id, ...toScore(score, terms)}),
    guard: ({score}) => !earlier && score.innings !== '',
    // The opponent may have reported meanwhile, which settles the match or disputes it.
    onDone({state}) {
      haptic(state === 'disputed' ? 'error' : 'success');
      toast(
        t(`results.sent.${state}`),
        state === 'disputed' ? 'warning' : 'success',
      );
      if (state === 'confirmed') {
        navigation.replace('Rate', {id: match.id});
      } else {
        navigation.goBack();
      }
    },
  });
  return {
    ...form,
    ...useScoreCheck(form.values.score, terms, form.submit),
    correcting: earlier !== null,
  };
}
