import type {ReactNode} from 'react';
import {Pressable, type PressableProps, type ViewProps} from 'react-native';
import {makeStyles} from 'theme';

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  style?: ViewProps['style'];
  children: ReactNode;
}

/** The base of everything that can be tapped: large enough for a thumb, and showing the press. */
export function Tappable({style, onPress, ...props}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.area,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = makeStyles(({touch}) => ({
  area: {minHeight: touch, minWidth: touch, justifyContent: 'center'},
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.45},
}));
