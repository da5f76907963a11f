import {usePages, useRead, type Input, type Read} from '@steka/client';
import {
  gamesOf,
  isAnotherGame,
  keepsStart,
  targetHostedBy,
  toHallTime,
  type Discipline,
  type MatchDetail,
} from '@steka/core';
import {useToast} from 'components/Toast';
import {useMe} from 'data/account';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {account, settings, type LastPost} from 'data/state';
import {useApiForm, type ApiForm} from 'forms/useApiForm';
import {useT} from 'i18n';
import {useAppNavigation, useParams} from 'navigation/hooks';
import type {StackParams} from 'navigation/routes';
import {timeOf} from 'parts/Dates';
import {usualChoice} from 'parts/GamePicker';
import {useState} from 'react';
import {haptic} from 'services/haptics';
import {
  draftOf,
  liveStartIn,
  nextStart,
  repeatProblem,
  startProblem,
  toPost,
  type Draft,
  type Terms,
} from './draft';

type Params = NonNullable<StackParams['PostGame']>;

/** As last time, but for the game where the player is looking at the other discipline. */
function usualTerms(last: Terms | undefined, discipline: Discipline): Terms {
  const games = gamesOf(discipline);
  if (last && games.includes(last.game)) {
    return last;
  }
  const [game = '8ball'] = games;
  return {hallId: '', mode: 'pick', ...last, ...usualChoice(game)};
}

function firstDraft(
  {editId, challengedId, hallId}: Params,
  source: MatchDetail | undefined,
  lastPost: LastPost | null,
  discipline: Discipline,
  myId: string,
): Draft {
  const now = Date.now();
  if (!source) {
    const terms = usualTerms(lastPost?.template, discipline);
    return draftOf(
      {...terms, hallId: hallId ?? terms.hallId},
      nextStart(lastPost?.time, now),
      challengedId ?? null,
    );
  }
  const {date, time} = toHallTime(Date.parse(source.startAt));
  const soon = nextStart(source.live ? null : time, now);
  if (!editId) {
    // The other player's offer to pay does not become this one's.
    const theirTreat = source.tablePayer === 'host' && source.hostId !== myId;
    const terms = {
      ...source,
      ...targetHostedBy(source, myId),
      ...(theirTreat && {tablePayer: null}),
    };
    // A challenge made from a post that still waits is for the same evening.
    const waiting = source.state === 'open' && !source.live;
    return draftOf(terms, waiting ? {date, time} : soon, challengedId ?? null);
  }
  const when = source.live ? soon : {date, time};
  return {
    ...draftOf(source, when, source.challenged?.id ?? null),
    live: source.live,
    note: source.note ?? '',
  };
}

export interface PostGame extends ApiForm<Draft> {
  edited: MatchDetail | undefined;
  /** Opened for one opponent, who therefore comes first on the form. */
  challenge: boolean;
  /** Saving would end the requests that wait. */
  endsRequests: boolean;
}

/** The match that is edited or posted again, if there is one. */
export function usePostSource(): Read<MatchDetail> | undefined {
  const {editId, againId} = useParams('PostGame');
  const id = editId ?? againId;
  const source = useRead('match', {id: id ?? ''}, {skip: !id});
  return id ? source : undefined;
}

export function usePostGame(source: MatchDetail | undefined): PostGame {
  const t = useT();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const params = useParams('PostGame');
  const lastPost = useAppSelector(state => state.account.lastPost);
  const discipline = useAppSelector(state => state.settings.discipline);
  const myId = useMe()?.id ?? '';
  const [first] = useState(() =>
    firstDraft(params, source, lastPost, discipline, myId),
  );
  const edited = params.editId ? source : undefined;

  const upcoming = usePages('myMatches', {section: 'upcoming'}).items;
  // Once this form has been sent, a post like it may be its own, which a second try edits.
  const [sent, setSent] = useState(false);
  const others = edited || sent ? [] : upcoming;

  const form = useApiForm(edited ? 'editMatch' : 'postMatch', {
    defaultValues: first,
    toInput: draft =>
      ({...toPost(draft, edited), id: edited?.id}) as Input<'editMatch'>,
    rule: post =>
      startProblem(post, edited, Date.now()) ?? repeatProblem(post, others),
    guard: ({note, targetText}) =>
      note !== first.note || (targetText ?? '') !== (first.targetText ?? ''),
    onDone(match, {note, startAt, live, ...template}) {
      haptic('success');
      if (edited) {
        toast(t('play.post.saved'));
        navigation.popTo('Match', {id: match.id});
        return;
      }
      const time = live ? null : timeOf(match.startAt);
      dispatch(account.actions.posted({template, time}));
      dispatch(settings.actions.changed({discipline: match.discipline}));
      navigation.replace('Match', {id: match.id});
    },
  });

  const {values, busy} = form;
  if (busy && !sent) {
    setSent(true);
  }
  const moved =
    edited !== undefined &&
    (!keepsStart(
      toPost(values, edited),
      Date.parse(edited.startAt),
      edited.live,
    ) ||
      isAnotherGame(values, edited));
  return {
    ...form,
    edited,
    challenge: first.mode === 'direct',
    endsRequests: moved && edited.pendingRequests > 0,
    submit() {
      // "In 15 min" counts from now, however long the form stood open.
      const lead = values.liveStart?.lead;
      if (lead && !form.error) {
        form.change('liveStart', liveStartIn(lead, Date.now()));
      }
      form.submit();
    },
  };
}
