import type {ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {makeStyles, space} from 'theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that is left in its row. */
  grow?: boolean;
}

export function Stack({gap = 'md', grow, style, ...props}: Props): ReactNode {
  const styles = useStyles();
  return (
    <View {...props} style={[{gap: space[gap]}, grow && styles.grow, style]} />
  );
}

export function Row({
  gap = 'sm',
  wrap,
  spread,
  style,
  ...props
}: Props & {wrap?: boolean; spread?: boolean}): ReactNode {
  const styles = useStyles();
  return (
    <Stack
      {...props}
      gap={gap}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
    />
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = makeStyles(({colors}) => ({
  grow: {flex: 1},
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap', maxWidth: '100%'},
  spread: {justifyContent: 'space-between'},
  divider: {height: 1, backgroundColor: colors.hairline},
}));
