import {useWrite} from '@steka/client';
import {useToast} from 'components/Toast';
import {useMe} from 'data/account';
import {useAppDispatch} from 'data/hooks';
import {keptGames} from 'data/keptGames/slice';
import {useT} from 'i18n';
import {useState} from 'react';

interface DeleteAccount {
  password: string;
  setPassword: (password: string) => void;
  error: string | undefined;
  busy: boolean;
  submit: () => void;
}

/** The server's answer signs the player out and closes this scene, so the toast cannot wait for a render. */
export function useDeleteAccount(): DeleteAccount {
  const t = useT();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const id = useMe()?.id ?? '';
  const [password, setPassword] = useState('');
  const {run, error, busy} = useWrite('deleteAccount');
  async function submit(): Promise<void> {
    if (await run({password})) {
      dispatch(keptGames.actions.ownerDeleted({id}));
      toast(t('settings.delete.done'));
    }
  }
  return {password, setPassword, error, busy, submit};
}
