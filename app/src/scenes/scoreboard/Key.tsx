import {Icon, type IconName} from 'components/Icon';
import {Tappable} from 'components/Tappable';
import {Text} from 'components/Text';
import type {ReactNode} from 'react';
import {makeStyles} from 'theme';
import {pressOnLift} from './pressOnLift';

interface Props {
  label: string;
  onPress: () => void;
  /** Shown in place of the label, which a screen reader still says. */
  face?: string;
  icon?: IconName;
  /** A `small` one is for what is seldom needed. */
  size?: 'main' | 'large' | 'small';
  red?: boolean;
  disabled?: boolean;
  /** It changes the score, and lies in nothing that scrolls. */
  scores?: boolean;
}

/** A button for a thumb that is not looking. It shares its row equally, and never needs the server. */
export function Key({
  label,
  onPress,
  face = label,
  icon,
  size = 'large',
  red,
  disabled,
  scores,
}: Props): ReactNode {
  const styles = useStyles();
  const variants = {main: 'score', large: 'title', small: 'label'} as const;
  const tone = red ? 'onAccent' : 'text';
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      {...(scores && pressOnLift(onPress))}
      disabled={disabled}
      style={[styles.key, red && styles.red]}>
      {icon && <Icon name={icon} tone={tone} />}
      {face !== '' && (
        <Text
          variant={variants[size]}
          tone={tone}
          maxScale={size === 'main' ? 1 : 1.15}
          center>
          {face}
        </Text>
      )}
    </Tappable>
  );
}

const useStyles = makeStyles(({colors, frames, space, radius}) => ({
  key: {
    ...frames.chip,
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.lg,
    userSelect: 'none',
  },
  red: {borderColor: colors.accent, backgroundColor: colors.accent},
}));
