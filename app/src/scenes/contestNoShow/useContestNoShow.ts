import {useApiForm, type ApiForm} from 'forms/useApiForm';
import {useT} from 'i18n';
import {useSent} from 'parts/MatchForm/useSent';

export function useContestNoShow(id: string): ApiForm<{contestText: string}> {
  const t = useT();
  return useApiForm('contestNoShow', {
    defaultValues: {contestText: ''},
    toInput: values => ({id, ...values}),
    guard: true,
    onDone: useSent(t('results.noShow.sent')),
  });
}
