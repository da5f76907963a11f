import type {Tone} from 'components/Text';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Text} from 'react-native-svg';
import {fonts, useTheme} from 'theme';

// The box of one digit of the black weight, at a font size of 100.
const digit = {width: 68, height: 80, baseline: 76.5};

/** A number drawn as large as its room allows, whatever the phone's text size. */
export function Numerals({
  value,
  tone,
}: {
  value: number;
  tone: Tone;
}): ReactNode {
  const {colors} = useTheme();
  // Room for two digits from the start, so that it does not shrink at 10.
  const width = digit.width * Math.max(2, String(value).length);
  return (
    <View aria-hidden style={styles.room}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${width} ${digit.height}`}
        style={StyleSheet.absoluteFill}>
        <Text
          x={width / 2}
          y={digit.baseline}
          textAnchor="middle"
          fontFamily={fonts.black}
          fontSize={100}
          fill={colors[tone]}>
          {value}
        </Text>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  room: {flex: 1, alignSelf: 'stretch', pointerEvents: 'none'},
});
