import {useWrite, type Answer, type Input, type Write} from '@steka/client';
import type {ButtonProps} from 'components/Button';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {useState} from 'react';

type LinkWrite = 'verifyEmail' | 'answerByMail' | 'unsubscribe';

export interface MailedLinkState<
  Name extends LinkWrite = LinkWrite,
> extends Pick<Write<Name>, 'busy' | 'error' | 'refusal'> {
  send: (input: Input<Name>) => void;
  /** What was sent last. */
  sent: Input<Name> | undefined;
  answer: Answer<Name> | undefined;
  toSettings: ButtonProps;
}

export function useMailedLink<Name extends LinkWrite>(
  name: Name,
): MailedLinkState<Name> {
  const t = useT();
  const {replace} = useAppNavigation();
  const {run, busy, error, refusal} = useWrite(name);
  const [sent, setSent] = useState<Input<Name>>();
  const [answer, setAnswer] = useState<Answer<Name>>();
  return {
    busy,
    error,
    refusal,
    sent,
    answer,
    async send(input) {
      setSent(input);
      setAnswer(await run(input));
    },
    toSettings: {
      label: t('mail.openSettings'),
      online: false,
      onPress: () => replace('Settings'),
    },
  };
}
