import {Text} from 'components/Text';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles, useTightSpace} from 'theme';

interface Figure {
  label: string;
  value: string | number | null;
  /** Under the value. */
  note?: string | null;
  gold?: boolean;
}

interface Props {
  figures: Figure[];
  /** In columns of one width, which line up with the next row's. */
  even?: boolean;
}

/** Numbers under their labels, side by side. One that is zero or unknown is left out. */
export function Figures({figures, even}: Props): ReactNode {
  const styles = useStyles();
  const tight = useTightSpace();
  return (
    <View style={styles.figures}>
      {figures
        .filter(({value}) => value)
        .map(({label, value, note, gold}) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={[`${label}: ${value}`, note].filter(Boolean).join(', ')}
            style={[styles.figure, even && !tight && styles.even]}>
            <Text variant="caption" tone="muted" center>
              {label}
            </Text>
            <Text variant="title" tone={gold ? 'gold' : 'text'}>
              {value}
            </Text>
            {note && (
              <Text variant="caption" tone="muted" center>
                {note}
              </Text>
            )}
          </View>
        ))}
    </View>
  );
}

const useStyles = makeStyles(({space}) => ({
  figures: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  figure: {flexGrow: 1, maxWidth: '100%', alignItems: 'center'},
  even: {flexBasis: 0},
}));
