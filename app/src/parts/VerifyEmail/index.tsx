import {Banner} from 'components/Banner';
import {Button, ButtonRow} from 'components/Button';
import {useMe} from 'data/account';
import {useT} from 'i18n';
import {useWriteWithToast} from 'parts/SeatActions/useWriteWithToast';
import type {ReactNode} from 'react';

/** Asks for the link to be opened, for as long as an address of the player's is unverified. */
export function VerifyEmail(): ReactNode {
  const t = useT();
  const me = useMe();
  const send = useWriteWithToast('sendVerification', t('mail.ask.sent'));
  const cancel = useWriteWithToast('cancelEmailChange');
  if (!me?.canMail || me.suspended || (me.emailVerified && !me.pendingEmail)) {
    return null;
  }
  const {email, pendingEmail} = me;
  return (
    <Banner
      icon="mail"
      title={t(pendingEmail ? 'mail.ask.pendingTitle' : 'mail.ask.title')}
      text={
        pendingEmail
          ? t('mail.ask.pendingText', {email: pendingEmail})
          : t('mail.ask.text', {email})
      }>
      <ButtonRow>
        {!!pendingEmail && (
          <Button
            variant="text"
            label={t('mail.ask.keep')}
            busy={cancel.busy}
            disabled={cancel.disabled}
            onPress={() => cancel.run({})}
          />
        )}
        <Button
          label={t(pendingEmail ? 'mail.ask.again' : 'mail.ask.send')}
          busy={send.busy}
          disabled={send.disabled}
          onPress={() => send.run({})}
        />
      </ButtonRow>
    </Banner>
  );
}
