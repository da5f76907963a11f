import {Text} from 'components/Text';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles} from 'theme';

interface Figure {
  label: string;
  value: string | number | null;
  gold?: boolean;
}

/** Numbers under their labels, side by side. One that is zero or unknown is left out. */
export function Figures({figures}: {figures: Figure[]}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.figures}>
      {figures
        .filter(({value}) => value)
        .map(({label, value, gold}) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${value}`}
            style={styles.figure}>
            <Text variant="caption" tone="muted" center>
              {label}
            </Text>
            <Text variant="title" tone={gold ? 'gold' : 'text'}>
              {value}
            </Text>
          </View>
        ))}
    </View>
  );
}

const useStyles = makeStyles(({space}) => ({
  figures: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  figure: {flexGrow: 1, maxWidth: '100%', alignItems: 'center'},
}));
