import {StateView} from 'components/StateView';
import {useT} from 'i18n';
import {openSignIn} from 'navigation/root';
import type {ReactNode} from 'react';

/** Stands in for what only a signed-in player has. */
export function SignInPrompt(): ReactNode {
  const t = useT();
  return (
    <StateView
      empty={{
        icon: 'user',
        title: t('account.signInTitle'),
        text: t('account.signInText'),
        action: {
          label: t('account.signIn'),
          variant: 'hero',
          onPress: () => openSignIn(),
        },
      }}
    />
  );
}
