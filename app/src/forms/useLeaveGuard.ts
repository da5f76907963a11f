import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useConfirm} from 'components/Confirm';
import {useT} from 'i18n';
import {useEffect} from 'react';
import {guardPage} from 'services/pageGuard';

/** While `typed`, leaving the scene or the browser's page asks first. */
export function useLeaveGuard(typed: boolean, mayHaveArrived: boolean): void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const t = useT();
  useEffect(() => (typed ? guardPage() : undefined), [typed]);
  usePreventRemove(typed, async ({data}) => {
    const discard = await confirm({
      title: t('account.leave.title'),
      text: t(`account.leave.${mayHaveArrived ? 'mayHaveArrived' : 'text'}`),
      confirmLabel: t('account.leave.discard'),
      cancelLabel: t('account.leave.stay'),
      danger: true,
    });
    if (discard) {
      navigation.dispatch(data.action);
    }
  });
}
