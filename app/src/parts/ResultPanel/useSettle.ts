import type {MatchDetail} from '@steka/core';
import {useToast} from 'components/Toast';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {haptic} from 'services/haptics';

/** Follows the answer to a confirmation: a haptic and, if it went through, the offer to rate. */
export function useSettle(): (answer: MatchDetail | undefined) => void {
  const t = useT();
  const toast = useToast();
  const navigation = useAppNavigation();
  return answer => {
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
      navigation.navigate('Rate', {id: answer.id});
    }
  };
}
