import {
  disciplineOf,
  fromHallTime,
  loggedStartRefusal,
  refusalMessage,
  targetOf,
  targetRefusal,
  toHallTime,
  toIso,
} from '@steka/core';
import {useToast} from 'components/Toast';
import {useMe} from 'data/account';
import {useAppDispatch} from 'data/hooks';
import type {KeptGame, Pairing} from 'data/keptGames/game';
import {newGame} from 'data/keptGames/opening';
import {keptGames} from 'data/keptGames/slice';
import {useApiForm, type ApiForm} from 'forms/useApiForm';
import {useLocale, useT} from 'i18n';
import {useAppNavigation, useParams} from 'navigation/hooks';
import {targetError, usualChoice, type GameChoice} from 'parts/GamePicker';
import {useOpenScoreboard} from 'parts/KeepScore/useKeepScore';
import {useUsualDiscipline} from 'parts/PlayerRecord/useUsualDiscipline';
import {
  blankDraft,
  toScore,
  withTarget,
  type DraftTerms,
  type ScoreDraft,
} from 'parts/ScoreEditor/draft';
import {useScoreCheck, type ScoreCheck} from 'parts/ScoreEditor/useScoreCheck';
import {useEffect, useEffectEvent, useState} from 'react';
import {haptic} from 'services/haptics';
import {useAnotherGame} from './useAnotherGame';
import {useRival, type Rival} from './useRival';

interface Values extends Required<GameChoice> {
  opponentId: string;
  hallId: string;
  startAt: {date: string; time: string};
  score: ScoreDraft;
  another: boolean;
}

interface LogForm extends ApiForm<Values>, ScoreCheck {
  terms: DraftTerms;
  opponentName: string;
  chooseGame: (choice: Required<GameChoice>) => void;
  chooseHall: (id: string) => void;
  rival: Rival;
  /** Opens the scoreboard. Absent once a score is typed. */
  keepScore: (() => void) | undefined;
}

const hasScore = ({score}: Values): boolean =>
  Boolean(score.points.mine || score.points.theirs);

export function useLogGame(): LogForm {
  const t = useT();
  const toast = useToast();
  const navigation = useAppNavigation();
  const myId = useMe()?.id ?? '';
  const discipline = useUsualDiscipline();
  const locale = useLocale();
  const dispatch = useAppDispatch();
  const params = useParams('LogGame');
  // What the player has chosen is never replaced by what is remembered.
  const [byHand, setByHand] = useState({hall: false, game: false});
  const [onBoard, setOnBoard] = useState<KeptGame>();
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
      opponentId: params.opponentId ?? '',
      hallId: '',
      startAt: toHallTime(Date.now()),
      score: blankDraft,
      another: false,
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
    guard: values =>
      !onBoard && (hasScore(values) || (byHand.game && !!values.targetText)),
    onDone({id, result}) {
      dispatch(keptGames.actions.paired(pairing));
      haptic('success');
      toast(
        t(`results.log.${result?.state === 'confirmed' ? 'twin' : 'sent'}`),
      );
      navigation.replace('Match', {id});
    },
  });
  useAnotherGame(form.refusal, () => {
    form.change('another', true);
    form.submit();
  });
  const {opponentId, score} = form.values;
  const terms = termsOf(form.values);

  function setGame(choice: Required<GameChoice>): void {
    const next = termsOf({...form.values, ...choice});
    form.changeAll({...choice, score: withTarget(score, terms, next)});
  }

  const rival = useRival(opponentId, last => {
    if (!byHand.hall) {
      form.change('hallId', last.hallId);
    }
    if (!byHand.game && !hasScore(form.values)) {
      setGame(last.terms);
    }
  });
  const opponentName = rival.name ?? t('play.pick.opponent');
  const pairing: Pairing = {
    ownerId: myId,
    rival: {id: opponentId, name: opponentName},
    hallId: form.values.hallId,
    terms: {game: form.values.game, ...targetOf(form.values)},
  };

  function keepScore(): void {
    const refusal = targetRefusal(pairing.terms);
    const problem = unchosen || (refusal && refusalMessage(refusal, locale));
    if (problem) {
      toast(problem, 'error');
    } else {
      setOnBoard(newGame(pairing));
    }
  }

  // It waits for a render, in which the question before leaving is dropped.
  const leaveForBoard = useEffectEvent(useOpenScoreboard('replace'));
  useEffect(() => {
    if (onBoard) {
      leaveForBoard(onBoard);
    }
  }, [onBoard]);

  const check = useScoreCheck(score, terms, form.submit);
  // These pickers are scrolled out of sight by the time the score is in, so the reason stands by the button.
  const unchosen = !opponentId
    ? t('results.log.chooseOpponent')
    : !form.values.hallId && t('results.log.chooseHall');
  return {
    ...form,
    ...check,
    blocked:
      unchosen ||
      (check.blocked && !hasScore(form.values)
        ? t('scoreboard.log.either')
        : check.blocked),
    error:
      form.error ??
      form.errorAt('opponentId') ??
      targetError(form.errorAt) ??
      form.errorAt('hallId') ??
      form.errorAt('startAt'),
    terms,
    rival,
    opponentName,
    chooseGame(choice) {
      setByHand({...byHand, game: true});
      setGame(choice);
    },
    chooseHall(id) {
      setByHand({...byHand, hall: true});
      form.change('hallId', id);
    },
    keepScore: hasScore(form.values) ? undefined : keepScore,
  };
}
