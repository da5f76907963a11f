import type {MatchDetail, ScoreView} from '@steka/core';
import {useConfirm} from 'components/Confirm';
import {useT} from 'i18n';
import {useMySide} from './useMySide';

/** Whether to go on and agree to a score. Agreeing that there was no game withdraws one's no-show report, so that is asked. */
export function useAgreement(
  match: MatchDetail,
): (score: ScoreView) => Promise<boolean> {
  const t = useT();
  const confirm = useConfirm();
  const {accusing, name} = useMySide(match);
  return async ({played}) =>
    played ||
    !accusing ||
    confirm({
      title: t('results.noShow.withdrawTitle'),
      text: t('results.notPlayed.withdrawsReport', {name}),
      confirmLabel: t('results.notPlayed.agreed'),
    });
}
