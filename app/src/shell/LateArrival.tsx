import {useLinkTo} from '@react-navigation/native';
import {recallAnswer, writes, type KeyedWrite} from '@steka/client';
import {linkRoots, matchTitle, type MatchDetail} from '@steka/core';
import {useConfirm} from 'components/Confirm';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {useLocale, useT} from 'i18n';
import {useDates} from 'parts/Dates';
import {useEffect, useEffectEvent} from 'react';

const listOf = {
  postMatch: '/matches?section=upcoming',
  logGame: '/matches?section=history',
  createSlot: '/slots',
};

/** Tells of a post, a log or a slot that arrived after its form was left or the app was closed, so that it is not made again. */
export function LateArrival(): null {
  const t = useT();
  const locale = useLocale();
  const {when} = useDates();
  const confirm = useConfirm();
  const linkTo = useLinkTo();
  const dispatch = useAppDispatch();

  const tellOf = useEffectEvent(async (call: KeyedWrite) => {
    const name = call.name as keyof typeof listOf;
    const {data} = await dispatch(recallAnswer(call));
    const match = name !== 'createSlot' && (data as MatchDetail | undefined);
    dispatch(writes.actions.seen(name));
    const game = match
      ? `${matchTitle(match, locale)} · ${when(match.startAt)}\n`
      : '';
    const show = await confirm({
      title: t(`account.arrived.${name}`),
      text: game + t('account.arrived.text'),
      confirmLabel: t('account.arrived.show'),
      cancelLabel: t('common.close'),
    });
    if (show) {
      linkTo(match ? `/${linkRoots.match}/${match.id}` : listOf[name]);
    }
  });
  const arrived = useAppSelector(writes.selectors.lateArrival);
  useEffect(() => {
    if (arrived) {
      tellOf(arrived);
    }
  }, [arrived]);
  return null;
}
