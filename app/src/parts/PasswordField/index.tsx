import {Field} from 'components/Field';
import {useT} from 'i18n';
import type {ReactNode} from 'react';

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  error: string | undefined;
  /** A password being chosen, which the phone may suggest. */
  fresh?: boolean;
  onSubmitEditing?: () => void;
}

export function PasswordField({fresh, ...props}: Props): ReactNode {
  const t = useT();
  return (
    <Field
      secureTextEntry
      autoCapitalize="none"
      autoComplete={fresh ? 'new-password' : 'current-password'}
      hint={fresh ? t('account.passwordHint') : undefined}
      {...props}
    />
  );
}
