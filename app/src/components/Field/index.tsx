import {countCharacters} from '@steka/core';
import {Icon, type IconName} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {Row, Stack} from 'components/Layout';
import {Hint, Text} from 'components/Text';
import {useVoiceOver} from 'components/Text/useVoiceOver';
import {useT} from 'i18n';
import {useState, type ReactNode} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {useTheme, type TextVariant} from 'theme';
import {useStyles} from './styles';

interface Props extends Omit<
  TextInputProps,
  'style' | 'maxLength' | 'onFocus' | 'onBlur'
> {
  label: string;
  error?: string;
  hint?: string;
  /** Shows a counter. Typing past it is refused by the form, never cut off. */
  max?: number;
  icon?: IconName;
  variant?: Extract<TextVariant, 'body' | 'heading'>;
}

export function FieldError({
  text,
}: {
  text: string | null | undefined;
}): ReactNode {
  useVoiceOver(text);
  return text ? (
    <Text role="alert" aria-live="polite" variant="small" tone="accentText">
      {text}
    </Text>
  ) : null;
}

export function Field({
  label,
  error,
  hint,
  max,
  icon,
  variant = 'body',
  secureTextEntry,
  ...input
}: Props): ReactNode {
  const styles = useStyles();
  const {colors, scheme} = useTheme();
  const t = useT();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const used = max ? countCharacters(input.value ?? '') : 0;
  return (
    <Stack gap="xs">
      <Row spread>
        <Hint aria-hidden>{label}</Hint>
        {max !== undefined && (
          <Text
            accessibilityHint={t('common.characters', {used, max})}
            variant="small"
            tone={used > max ? 'accentText' : 'muted'}
            style={styles.counter}>
            {used}/{max}
          </Text>
        )}
      </Row>
      <View
        style={[
          styles.box,
          focused && styles.focused,
          !!error && styles.invalid,
        ]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} tone="muted" />
          </View>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.muted}
          secureTextEntry={secureTextEntry && !revealed}
          {...input}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[
            styles.input,
            styles[variant],
            input.multiline && styles.multiline,
          ]}
        />
        {secureTextEntry && (
          <IconButton
            icon={revealed ? 'eye-off' : 'eye'}
            tone="muted"
            label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      <FieldError text={error} />
      {hint && !error && <Hint>{hint}</Hint>}
    </Stack>
  );
}

export function SearchField(props: Props): ReactNode {
  return (
    <Field icon="search" inputMode="search" autoCorrect={false} {...props} />
  );
}
