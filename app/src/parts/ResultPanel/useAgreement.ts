import {useWrite} from '@steka/client';
import type {MatchDetail} from '@steka/core';
import type {ButtonProps} from 'components/Button';
import {useConfirm} from 'components/Confirm';
import {useToast} from 'components/Toast';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {haptic} from 'services/haptics';
import {useMySide} from './useMySide';

interface Agreement {
  button: Pick<ButtonProps, 'busy' | 'disabled' | 'onPress'>;
  error: string | undefined;
}

/** Agrees to the reported score, or to the one given against it, and then offers to rate. */
export function useAgreement(
  match: MatchDetail,
  write: 'confirmResult' | 'acceptCounterScore',
): Agreement {
  const t = useT();
  const toast = useToast();
  const confirm = useConfirm();
  const navigation = useAppNavigation();
  const {accusing, name} = useMySide(match);
  const {run, busy, disabled, error} = useWrite(write);
  const {id, result} = match;
  const score = write === 'confirmResult' ? result : result?.dispute?.counter;

  async function onPress(): Promise<void> {
    // Agreeing that there was no game withdraws one's no-show report, so that is asked.
    const meant =
      score?.played ||
      !accusing ||
      (await confirm({
        title: t('results.noShow.withdrawTitle'),
        text: t('results.notPlayed.withdrawsReport', {name}),
        confirmLabel: t('results.notPlayed.agreed'),
      }));
    if (!meant) {
      return;
    }
    const answer = await run({id, version: result?.version});
    haptic(answer ? 'success' : 'error');
    if (answer) {
      toast(t('results.sent.confirmed'));
    }
    // A block hides the opponent from this moment on.
    if (
      answer?.actions.includes('rate') &&
      !answer.host.former &&
      !answer.opponent?.former
    ) {
      navigation.navigate('Rate', {id});
    }
  }

  return {button: {busy, disabled, onPress}, error};
}
