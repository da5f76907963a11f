import {Icon, type IconName} from 'components/Icon';
import {Tappable} from 'components/Tappable';
import {Text, type Tone} from 'components/Text';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles} from 'theme';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** A number on its corner. Say it in the label too. */
  count?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  count = 0,
  disabled,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={styles.button}>
      <Icon name={icon} size={22} tone={tone} />
      {count > 0 && (
        <View aria-hidden style={styles.count}>
          <Text variant="caption" weight="black" tone="onAccent" maxScale={1.2}>
            {count}
          </Text>
        </View>
      )}
    </Tappable>
  );
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  button: {alignItems: 'center'},
  count: {
    position: 'absolute',
    top: space.xs,
    right: 2,
    minWidth: 16,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
