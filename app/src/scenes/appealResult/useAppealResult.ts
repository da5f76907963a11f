import {useApiForm, type ApiForm} from 'forms/useApiForm';
import {useT} from 'i18n';
import {useSent} from 'parts/MatchForm/useSent';

export function useAppealResult(id: string): ApiForm<{reason: string}> {
  const t = useT();
  return useApiForm('appealResult', {
    defaultValues: {reason: ''},
    toInput: ({reason}) => ({id, reason}),
    guard: true,
    onDone: useSent(t('results.noShow.sent')),
  });
}
