import {request, signedOut, useWrite} from '@steka/client';
import {useToast} from 'components/Toast';
import {useMe} from 'data/account';
import {useAppDispatch} from 'data/hooks';
import {keptGames} from 'data/keptGames/slice';
import {listen} from 'data/listeners';
import {useT} from 'i18n';
import {useEffect, useState} from 'react';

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
  const [sentFor, setSentFor] = useState<string>();

  function finish(deletedId: string): void {
    dispatch(keptGames.actions.ownerDeleted({id: deletedId}));
    toast(t('settings.delete.done'));
  }

  // Where the answer is lost or late, the session just ends. The player's public card then tells whether they are gone.
  useEffect(() => {
    if (sentFor) {
      return listen({
        actionCreator: signedOut,
        async effect({payload}) {
          if (!payload.expired) {
            return;
          }
          const card = await dispatch(
            request({name: 'player', input: {id: sentFor}}),
          );
          if (card.error?.code === 'notFound') {
            dispatch(signedOut({expired: false}));
            finish(sentFor);
          }
        },
      });
    }
    // eslint-disable-next-line react-hooks/exhaustive-deps
  }, [sentFor]);

  async function submit(): Promise<void> {
    setSentFor(id);
    if (await run({password})) {
      finish(id);
    }
  }
  return {password, setPassword, error, busy, submit};
}
