import {refusalMessage, repeatRefusals, type Refusal} from '@steka/core';
import {useConfirm} from 'components/Confirm';
import {useLocale, useT} from 'i18n';
import {useEffect, useEffectEvent} from 'react';

/** Where the server takes a log for a game that it already has, asks the player, and calls `insist` if it is another. */
export function useAnotherGame(
  refusal: Refusal | undefined,
  insist: () => void,
): void {
  const t = useT();
  const locale = useLocale();
  const confirm = useConfirm();
  const ask = useEffectEvent(async (doubt: Refusal) => {
    const another = await confirm({
      title: t('results.log.anotherTitle'),
      text: refusalMessage(doubt, locale),
      confirmLabel: t('results.log.anotherYes'),
      cancelLabel: t('results.log.anotherNo'),
    });
    if (another) {
      insist();
    }
  });
  useEffect(() => {
    if (refusal && repeatRefusals.includes(refusal.code)) {
      ask(refusal);
    }
  }, [refusal]);
}
