import {Icon, type IconName} from 'components/Icon';
import {Row, Stack} from 'components/Layout';
import {Text, type Tone} from 'components/Text';
import {useVoiceOver} from 'components/Text/useVoiceOver';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles, useTightSpace, useTheme} from 'theme';

const looks = {
  info: {fill: 'chip', ink: 'muted', icon: 'info'},
  success: {fill: 'winSoft', ink: 'win', icon: 'circle-check'},
  warning: {fill: 'goldSoft', ink: 'gold', icon: 'triangle-alert'},
  error: {fill: 'accentSoft', ink: 'accentText', icon: 'circle-alert'},
} satisfies Record<string, {fill: Tone; ink: Tone; icon: IconName}>;

export type BannerTone = keyof typeof looks;

interface Props {
  /** With no text there is no banner, so an error that may be absent can be passed as it is. */
  text: string | null | undefined;
  title?: string;
  tone?: BannerTone;
  icon?: IconName;
  /** Its owner tells screen readers of it. */
  silent?: boolean;
  /** Buttons under the text. */
  children?: ReactNode;
}

export function Banner({
  text,
  title,
  tone = 'info',
  icon,
  silent,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const {colors} = useTheme();
  const tight = useTightSpace();
  const look = looks[tone];
  // The other tones stand on a screen from the start, and are read in their turn.
  useVoiceOver(!silent && ['error', 'success'].includes(tone) && text);
  if (!text) {
    return null;
  }
  return (
    <View style={[styles.banner, {backgroundColor: colors[look.fill]}]}>
      <Row gap="md">
        {!tight && <Icon name={icon ?? look.icon} tone={look.ink} />}
        <Stack
          grow
          role={tone === 'error' ? 'alert' : 'status'}
          aria-live="polite"
          gap="none">
          {title && (
            <Text variant="small" weight="black">
              {title}
            </Text>
          )}
          <Text variant="small">{text}</Text>
        </Stack>
      </Row>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({space, radius}) => ({
  banner: {
    minHeight: 52,
    justifyContent: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.lg,
  },
}));
