import type {ReactNode} from 'react';
import {Text as NativeText, type TextProps} from 'react-native';
import {
  typeScale,
  typeStyle,
  useTheme,
  type TextVariant,
  type Theme,
  type Weight,
} from 'theme';

export type Tone = Exclude<keyof Theme['colors'], 'heroFill'>;

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  weight?: Weight;
  center?: boolean;
  /** How far it may grow with the text size, where a fixed shape holds it. */
  maxScale?: number;
}

const wrapping = {flexShrink: 1, maxWidth: '100%'} as const;
const centered = {textAlign: 'center'} as const;

export function Text({
  variant = 'body',
  tone = 'text',
  weight,
  center,
  maxScale = typeScale[variant].maxScale,
  style,
  ...props
}: Props): ReactNode {
  const {colors} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      {...props}
      style={[
        wrapping,
        typeStyle(variant, weight, maxScale),
        {color: colors[tone]},
        center && centered,
        style,
      ]}
    />
  );
}

/** Small, muted words that explain or label what stands beside them. */
export function Hint(props: Props): ReactNode {
  return <Text variant="small" tone="muted" {...props} />;
}
