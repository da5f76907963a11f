import {Icon, type IconName} from 'components/Icon';
import {Row} from 'components/Layout';
import {useOffline} from 'components/Offline';
import {Tappable} from 'components/Tappable';
import {Text, type Tone} from 'components/Text';
import {Children, type ReactNode} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {useTheme, useTightSpace} from 'theme';
import {HeroFill} from './HeroFill';
import {useStyles} from './styles';

const labelTones = {
  hero: 'heroLabel',
  primary: 'onAccent',
  outline: 'text',
  danger: 'accentText',
  text: 'text',
} satisfies Record<string, Tone>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof labelTones;
  icon?: IconName;
  /** A fuller name for screen readers, where several buttons share a label. It should contain the label. */
  spokenLabel?: string;
  busy?: boolean;
  disabled?: boolean;
  /** False for a button that needs no server and so stays usable offline. */
  online?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'outline',
  icon,
  spokenLabel,
  busy = false,
  disabled = false,
  online = true,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const {colors} = useTheme();
  const offline = useOffline();
  const tight = useTightSpace();
  const tone = labelTones[variant];
  const hero = variant === 'hero';
  return (
    <Tappable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy || (online && offline)}
      onPress={onPress}
      style={[styles.button, styles[variant], tight && styles.tight]}>
      {hero && (
        <View style={styles.heroClip}>
          <HeroFill colors={colors.heroFill} />
        </View>
      )}
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && !tight && <Icon name={icon} tone={tone} />
      )}
      <Text
        variant={hero ? 'heading' : 'label'}
        maxScale={hero ? 1.6 : undefined}
        tone={tone}
        center
        style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

/** Buttons side by side, which stack when their labels do not fit. */
export function ButtonRow({children}: {children: ReactNode}): ReactNode {
  const styles = useStyles();
  const tight = useTightSpace();
  return (
    <Row wrap>
      {Children.map(
        children,
        child =>
          child && (
            <View style={tight ? styles.whole : styles.share}>{child}</View>
          ),
      )}
    </Row>
  );
}
