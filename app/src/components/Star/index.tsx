import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from 'theme';

/** The icon font has outlines only, and a given star should be solid. */
export function Star({
  size,
  filled = true,
}: {
  size: number;
  filled?: boolean;
}): ReactNode {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d="M12 2.5l3 6.3 6.8.9-5 4.8 1.3 6.8L12 18l-6.1 3.3 1.3-6.8-5-4.8 6.8-.9z"
          fill={filled ? colors.gold : 'none'}
          stroke={filled ? colors.gold : colors.outline}
          strokeWidth={1.4}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
