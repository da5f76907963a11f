import {limits} from '@steka/core';
import type {ReactNode} from 'react';
import {TextInput, type TextInputProps} from 'react-native';
import {useTheme} from 'theme';

const mostDigits = String(limits.score).length;

/** Takes whole numbers only. */
export function NumberInput({
  onChangeText,
  ...props
}: TextInputProps): ReactNode {
  const {scheme} = useTheme();
  return (
    <TextInput
      inputMode="numeric"
      returnKeyType="done"
      keyboardAppearance={scheme}
      maxLength={mostDigits}
      selectTextOnFocus
      onChangeText={text =>
        onChangeText?.(text.replace(/\D/g, '').replace(/^0+(?=\d)/, ''))
      }
      {...props}
    />
  );
}
