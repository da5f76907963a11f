import type {Tone} from 'components/Text';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useTheme} from 'theme';
import {Glyph} from './Glyph';
import type glyphs from './glyphs.json';

/** Add one with `npm run glyphs -w app -- NAME`. */
export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Only where the icon says something that no text beside it does. */
  label?: string;
}

export function Icon({
  name,
  size = 20,
  tone = 'text',
  label,
}: Props): ReactNode {
  const {colors} = useTheme();
  const access = label
    ? ({accessible: true, role: 'img', 'aria-label': label} as const)
    : {'aria-hidden': true};
  return (
    <View {...access}>
      <Glyph name={name} size={size} color={colors[tone]} />
    </View>
  );
}
