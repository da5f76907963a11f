import {useRead, useWrite, type Read} from '@steka/client';
import {refusalMessage, type Invite} from '@steka/core';
import {useToast} from 'components/Toast';
import {useMe} from 'data/account';
import {useT, useLocale} from 'i18n';
import {useAppNavigation, useParams, useSignedIn} from 'navigation/hooks';

interface InviteState {
  invite: Read<Invite>;
  /** Why this player cannot accept it. */
  obstacle: string | undefined;
  form: {error: string | undefined; busy: boolean; submit: () => void};
}

export function useInvite(): InviteState {
  const t = useT();
  const locale = useLocale();
  const toast = useToast();
  const {replace} = useAppNavigation();
  const signedIn = useSignedIn();
  const me = useMe();
  const {code} = useParams('Invite');
  const invite = useRead('invite', {code});
  const {run, busy, error} = useWrite('acceptInvite');

  async function accept(): Promise<void> {
    const {inviter} = (await run({code})) ?? {};
    if (inviter) {
      toast(t('community.invite.accepted', {name: inviter.displayName}));
      replace('Player', {id: inviter.id});
    }
  }

  const own = me !== null && invite.data?.inviter.id === me.id;
  return {
    invite,
    obstacle:
      own || invite.data?.used
        ? refusalMessage({code: own ? 'ownInvite' : 'inviteSpent'}, locale)
        : undefined,
    form: {error, busy, submit: () => signedIn(accept)},
  };
}
