import type {Tone} from 'components/Text';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles, useTheme} from 'theme';

/** A bar filled from 0 to 1. It only pictures a figure that the text beside it gives. */
export function Meter({
  share,
  tone = 'chosen',
}: {
  share: number;
  tone?: Tone;
}): ReactNode {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[
          styles.fill,
          {width: `${share * 100}%`, backgroundColor: colors[tone]},
        ]}
      />
    </View>
  );
}

const useStyles = makeStyles(({colors, radius}) => ({
  track: {
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.hairline,
  },
  fill: {height: 6, borderRadius: radius.round},
}));
