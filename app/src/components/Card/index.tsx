import {Tappable} from 'components/Tappable';
import type {ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {makeStyles} from 'theme';

interface Props extends Pick<ViewProps, 'style'> {
  children: ReactNode;
  /** A red border, for a live table or the subject of the screen. */
  accent?: boolean;
  /** Makes the whole card a button, which must then hold no other. */
  onPress?: () => void;
}

export function Card({accent, onPress, style, ...props}: Props): ReactNode {
  const styles = useStyles();
  const look = [styles.card, accent && styles.accent, style];
  return onPress ? (
    <Tappable {...props} onPress={onPress} style={look} />
  ) : (
    <View {...props} style={look} />
  );
}

const useStyles = makeStyles(({colors, frames, space}) => ({
  card: {...frames.card, gap: space.sm, padding: 14},
  accent: {borderColor: colors.accentEdge},
}));
