import {refusalMessage, repeatRefusals, type RefusalCode} from '@steka/core';
import {useConfirm} from 'components/Confirm';
import type {IconName} from 'components/Icon';
import {useOffline} from 'components/Offline';
import type {Tone} from 'components/Text';
import {useAppDispatch} from 'data/hooks';
import {isEarly, type KeptGame} from 'data/keptGames/game';
import {newGame} from 'data/keptGames/opening';
import {keptGames} from 'data/keptGames/slice';
import {useLocale, useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {useDates} from 'parts/Dates';
import {useOpenScoreboard} from 'parts/KeepScore/useKeepScore';
import {haptic} from 'services/haptics';

interface News {
  text: string;
  tone: Tone;
  icon: IconName;
}

interface Ending {
  news: News | undefined;
  /** The server will take it only as a logged game of its own. */
  asAnother: boolean;
  send: () => void;
  playAnother: () => void;
  leave: () => void;
}

const looks = {
  refused: {tone: 'accentText', icon: 'circle-alert'},
  pending: {tone: 'win', icon: 'circle-check'},
  confirmed: {tone: 'win', icon: 'circle-check'},
  disputed: {tone: 'gold', icon: 'circle-check'},
  early: {tone: 'gold', icon: 'clock'},
  waiting: {tone: 'gold', icon: 'wifi-off'},
  sending: {tone: 'muted', icon: 'hourglass'},
} as const;

/** Its match can no longer take it. */
const matchIsClosed: RefusalCode[] = [
  'matchOver',
  'notFound',
  'forbidden',
  'underDispute',
];

function useNews(game: KeptGame): News | undefined {
  const t = useT();
  const locale = useLocale();
  const offline = useOffline();
  const {now, when} = useDates();
  const {delivery, match} = game;
  if (!delivery) {
    return undefined;
  }
  if (delivery.state === 'refused') {
    return {...looks.refused, text: refusalMessage(delivery.refusal, locale)};
  }
  const unsent = isEarly(game, now) ? 'early' : offline ? 'waiting' : 'sending';
  const stage = delivery.state === 'sent' ? delivery.result : unsent;
  const start = match && when(match.startAt);
  return {
    ...looks[stage],
    text: t(`scoreboard.delivery.${stage}`, {when: start}),
  };
}

export function useEnding(game: KeptGame): Ending {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const open = useOpenScoreboard('replace');
  const {id, delivery} = game;
  const refusal = delivery?.state === 'refused' ? delivery.refusal : null;
  const asAnother =
    refusal !== null &&
    (game.match ? matchIsClosed : repeatRefusals).includes(refusal.code);
  return {
    news: useNews(game),
    asAnother,
    send() {
      haptic('success');
      dispatch(keptGames.actions.queued({id, asAnother, at: Date.now()}));
    },
    playAnother: () => open(newGame(game, {another: true})),
    leave: navigation.goBack,
  };
}

export function useDiscard({id, taps}: KeptGame): () => void {
  const t = useT();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  return async () => {
    const agreed =
      taps.length === 0 ||
      (await confirm({
        title: t('scoreboard.options.discardTitle'),
        text: t('scoreboard.options.discardText'),
        confirmLabel: t('scoreboard.options.discard'),
        danger: true,
      }));
    if (agreed) {
      dispatch(keptGames.actions.discarded({id}));
      navigation.goBack();
    }
  };
}
