import {lazyPart} from 'components/LazyPart';
import {Suspense, type ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles, useTheme} from 'theme';

const Pattern = lazyPart(
  async () => (await import('react-native-qrcode-svg')).default,
);

interface Props {
  value: string;
  label: string;
}

const size = 200;

/** Dark on white in both themes, with the margin that scanners need. */
export function QrCode({value, label}: Props): ReactNode {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View accessible role="img" aria-label={label} style={styles.tile}>
      <Suspense fallback={<View style={{width: size, height: size}} />}>
        <Pattern
          value={value}
          size={size}
          color={colors.ink}
          backgroundColor={colors.white}
        />
      </Suspense>
    </View>
  );
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  tile: {
    alignSelf: 'center',
    padding: space.xl,
    borderRadius: radius.lg,
    backgroundColor: colors.white,
  },
}));
