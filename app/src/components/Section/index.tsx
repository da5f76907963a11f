import {Hint, Text} from 'components/Text';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles} from 'theme';

interface Props {
  title: string;
  /** At the right of the title. A string is shown muted. */
  aside?: ReactNode;
  children?: ReactNode;
}

export function Section({title, aside, children}: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={styles.head}>
        <Text role="heading" aria-level={2} variant="label" weight="black">
          {title}
        </Text>
        {typeof aside === 'string' ? <Hint>{aside}</Hint> : aside}
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  section: {gap: space.sm},
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingHorizontal: 2,
    paddingVertical: space.xs,
    marginBottom: 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
}));
