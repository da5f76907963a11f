import {Banner} from 'components/Banner';
import {ButtonRow} from 'components/Button';
import {useMe} from 'data/account';
import {useT} from 'i18n';
import {WriteButton} from 'parts/WriteButton';
import type {ReactNode} from 'react';

/** Asks for the link to be opened, for as long as an address of the player's is unverified. */
export function VerifyEmail(): ReactNode {
  const t = useT();
  const me = useMe();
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
          <WriteButton
            write="cancelEmailChange"
            input={{}}
            variant="text"
            label={t('mail.ask.keep')}
          />
        )}
        <WriteButton
          write="sendVerification"
          input={{}}
          label={t(pendingEmail ? 'mail.ask.again' : 'mail.ask.send')}
          done={t('mail.ask.sent')}
        />
      </ButtonRow>
    </Banner>
  );
}
