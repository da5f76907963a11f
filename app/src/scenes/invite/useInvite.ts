import {useIsFocused} from '@react-navigation/native';
import {useRead, useWrite, type Read} from '@steka/client';
import {refusalMessage, type Invite} from '@steka/core';
import {useToast} from 'components/Toast';
import {useMe} from 'data/account';
import {useT, useLocale} from 'i18n';
import {useAppNavigation, useParams, useSignedIn} from 'navigation/hooks';
import {useEffect, useState} from 'react';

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
  const {run, busy, error, refusal} = useWrite('acceptInvite');
  const [accepted, setAccepted] = useState(false);
  const inviterId = invite.data?.inviter.id;
  const own = me !== null && inviterId === me.id;
  // Known on opening, or only once the newcomer has signed up, if a friend was quicker.
  const spent =
    !own && (accepted || invite.data?.used || refusal?.code === 'inviteSpent');
  const focused = useIsFocused();

  // A used invite still leads to its sender, whose card has Follow.
  useEffect(() => {
    if (spent && inviterId && focused) {
      replace('Player', {id: inviterId});
    }
  }, [spent, inviterId, focused, replace]);

  async function accept(): Promise<void> {
    const {inviter} = (await run({code})) ?? {};
    if (inviter) {
      toast(t('community.invite.accepted', {name: inviter.displayName}));
      setAccepted(true);
    }
  }

  return {
    invite,
    obstacle: own ? refusalMessage({code: 'ownInvite'}, locale) : undefined,
    form: {error, busy, submit: () => signedIn(accept)},
  };
}
