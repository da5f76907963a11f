import {useToast} from 'components/Toast';
import {useSignOut} from 'data/account';
import {useApiForm, type ApiForm} from 'data/forms';
import {useT} from 'i18n';

export function useDeleteAccount(): ApiForm<{password: string}> {
  const t = useT();
  const toast = useToast();
  const signOut = useSignOut();
  return useApiForm('deleteAccount', {
    defaultValues: {password: ''},
    onDone() {
      toast(t('settings.delete.done'));
      signOut();
    },
  });
}
