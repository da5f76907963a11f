import {refusalStatus} from '@steka/core';
import {Banner} from 'components/Banner';
import type {ButtonProps} from 'components/Button';
import {Screen} from 'components/Screen';
import {StateView, type EmptyState} from 'components/StateView';
import type {ReactNode} from 'react';
import type {MailedLinkState} from './useMailedLink';

interface Props {
  title: string;
  link: Pick<MailedLinkState, 'error' | 'refusal'>;
  question: Omit<EmptyState, 'action'>;
  /** Takes the place of the question once it is answered. */
  outcome: Omit<EmptyState, 'icon'> | undefined;
  /** Where to turn when the link can no longer do its job. */
  instead: {text: string; action: ButtonProps};
  /** The buttons. */
  children: ReactNode;
}

/** The page behind a link in a mail. Opening it does nothing, since mail scanners open every link. */
export function MailedLink({
  title,
  link: {error, refusal},
  question,
  outcome,
  instead,
  children,
}: Props): ReactNode {
  const isFinal =
    refusal && [403, 404, 409].includes(refusalStatus(refusal.code));
  const ending: EmptyState | undefined =
    error && isFinal
      ? {icon: 'circle-alert', title: error, ...instead}
      : outcome && {icon: 'circle-check', ...outcome};
  return (
    <Screen
      title={title}
      footer={
        !ending && (
          <>
            <Banner tone="error" text={error} />
            {children}
          </>
        )
      }>
      <StateView empty={ending ?? question} />
    </Screen>
  );
}
