import {useRead} from '@steka/client';
import {
  disciplineOf,
  fromHallTime,
  loggedStartRefusal,
  targetOf,
  toHallTime,
  toIso,
} from '@steka/core';
import {useToast} from 'components/Toast';
import {useMe} from 'data/account';
import {useApiForm, type ApiForm} from 'forms/useApiForm';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {targetError, usualChoice, type GameChoice} from 'parts/GamePicker';
import {useUsualDiscipline} from 'parts/PlayerRecord/useUsualDiscipline';
import {
  blankDraft,
  toScore,
  withTarget,
  type DraftTerms,
  type ScoreDraft,
} from 'parts/ScoreEditor/draft';
import {useScoreCheck, type ScoreCheck} from 'parts/ScoreEditor/useScoreCheck';
import {haptic} from 'services/haptics';

interface Values extends Required<GameChoice> {
  opponentId: string;
  hallId: string;
  startAt: {date: string; time: string};
  score: ScoreDraft;
}

interface LogForm extends ApiForm<Values>, ScoreCheck {
  terms: DraftTerms;
  opponentName: string;
  chooseGame: (choice: Required<GameChoice>) => void;
}

export function useLogGame(): LogForm {
  const t = useT();
  const toast = useToast();
  const navigation = useAppNavigation();
  const myId = useMe()?.id ?? '';
  const discipline = useUsualDiscipline();
  const termsOf = (values: Values): DraftTerms => ({
    myId,
    hostId: myId,
    opponentId: values.opponentId,
    discipline: disciplineOf(values.game),
    ...targetOf(values),
  });
  const form = useApiForm<'logGame', Values>('logGame', {
    defaultValues: {
      ...usualChoice(discipline === 'pool' ? '8ball' : '3cushion'),
      opponentId: '',
      hallId: '',
      startAt: toHallTime(Date.now()),
      score: blankDraft,
    },
    toInput(values) {
      const {score, startAt, ...game} = values;
      return {
        ...game,
        ...toScore(score, termsOf(values)),
        startAt: toIso(fromHallTime(startAt.date, startAt.time)),
      };
    },
    rule: ({startAt}) => loggedStartRefusal(Date.parse(startAt), Date.now()),
    guard: ({score, targetText}) =>
      Boolean(score.points.mine || score.points.theirs || targetText),
    onDone({id}) {
      haptic('success');
      toast(t('results.log.sent'));
      navigation.replace('Match', {id});
    },
  });
  const {opponentId, score} = form.values;
  const terms = termsOf(form.values);
  const opponent = useRead(
    'player',
    {id: opponentId},
    {skip: !opponentId},
  ).data;
  const check = useScoreCheck(score, terms, form.submit);
  // These pickers are scrolled out of sight by the time the score is in, so the reason stands by the button.
  const unchosen = !opponentId
    ? t('results.log.chooseOpponent')
    : !form.values.hallId && t('results.log.chooseHall');
  return {
    ...form,
    ...check,
    blocked: unchosen || check.blocked,
    error:
      form.error ??
      form.errorAt('opponentId') ??
      targetError(form.errorAt) ??
      form.errorAt('hallId') ??
      form.errorAt('startAt'),
    terms,
    opponentName: opponent?.displayName ?? t('results.editor.opponent'),
    chooseGame(choice) {
      form.change(
        'score',
        withTarget(score, terms, termsOf({...form.values, ...choice})),
      );
      for (const field of Object.keys(choice) as (keyof GameChoice)[]) {
        form.change(field, choice[field]);
      }
    },
  };
}
