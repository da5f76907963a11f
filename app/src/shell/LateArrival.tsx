import {useLinkTo} from '@react-navigation/native';
import {writes} from '@steka/client';
import {useConfirm} from 'components/Confirm';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {useT} from 'i18n';
import {useEffect} from 'react';

const listOf = {
  postMatch: '/matches?section=upcoming',
  logGame: '/matches?section=history',
  createSlot: '/slots',
};

/** Tells of a post, a log or a slot that arrived after its form was left or the app was closed, so that it is not made again. */
export function LateArrival(): null {
  const t = useT();
  const confirm = useConfirm();
  const linkTo = useLinkTo();
  const dispatch = useAppDispatch();
  const name = useAppSelector(writes.selectors.lateArrival) as
    keyof typeof listOf | undefined;
  useEffect(() => {
    if (name) {
      dispatch(writes.actions.seen(name));
      confirm({
        title: t(`account.arrived.${name}`),
        text: t('account.arrived.text'),
        confirmLabel: t('account.arrived.show'),
        cancelLabel: t('common.close'),
      }).then(show => show && linkTo(listOf[name]));
    }
  }, [name, confirm, dispatch, linkTo, t]);
  return null;
}
