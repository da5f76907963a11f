import {refusalStatus} from '@steka/core';
import {Banner} from 'components/Banner';
import type {ButtonProps} from 'components/Button';
import type {IconName} from 'components/Icon';
import {Screen} from 'components/Screen';
import {StateView, type EmptyState} from 'components/StateView';
import {useT} from 'i18n';
import type {ReactNode} from 'react';
import type {MailedLinkState} from './useMailedLink';

interface Props {
  /** Where its words are. */
  topic: 'verify' | 'answer' | 'unsubscribe';
  icon: IconName;
  link: Pick<MailedLinkState, 'error' | 'refusal'>;
  /** Takes the place of the question once it is answered. */
  outcome: Omit<EmptyState, 'icon'> | undefined;
  /** Where to turn when the link can no longer do its job. */
  instead: ButtonProps;
  /** The buttons. */
  children: ReactNode;
}

/** The page behind a link in a mail. Opening it does nothing, since mail scanners open every link. */
export function MailedLink({
  topic,
  icon,
  link: {error, refusal},
  outcome,
  instead,
  children,
}: Props): ReactNode {
  const t = useT();
  const isFinal =
    refusal && [403, 404, 409].includes(refusalStatus(refusal.code));
  const ending: EmptyState | undefined =
    error && isFinal
      ? {
          icon: 'circle-alert',
          title: error,
          text: t(`mail.${topic}.spentText`),
          action: instead,
        }
      : outcome && {icon: 'circle-check', ...outcome};
  return (
    <Screen
      title={t(`mail.${topic}.title`)}
      footer={
        !ending && (
          <>
            <Banner tone="error" text={error} />
            {children}
          </>
        )
      }>
      <StateView
        empty={
          ending ?? {
            icon,
            title: t(`mail.${topic}.ask`),
            text: t(`mail.${topic}.askText`),
          }
        }
      />
    </Screen>
  );
}
