import {Platform, useWindowDimensions} from 'react-native';
import {fontFamily, textSize, useTextScale} from './lettering';
import {fonts, typeScale, type TextVariant, type Weight} from './tokens';

export function typeStyle(
  variant: TextVariant,
  weight: Weight = typeScale[variant].weight,
  maxScale: number | undefined = typeScale[variant].maxScale,
): {fontFamily: string; fontSize: number; lineHeight: number} {
  const {size, line} = typeScale[variant];
  return {
    fontFamily: fontFamily(fonts[weight]),
    fontSize: textSize(size, maxScale),
    lineHeight: textSize(line, maxScale),
  };
}

/** For a `TextInput`. iOS centres a `Text` in its line height, but sets an input's text at the bottom of it. */
export function inputTypeStyle(
  variant: TextVariant,
): Partial<ReturnType<typeof typeStyle>> {
  const {lineHeight, ...font} = typeStyle(variant);
  return Platform.OS === 'ios' ? font : {...font, lineHeight};
}

const narrowestRoomyWidth = 280;

/** True where the text is so large for the screen that side-by-side parts should stack. */
export function useTightSpace(): boolean {
  return useWindowDimensions().width / useTextScale() < narrowestRoomyWidth;
}

const shortestRoomyHeight = 640;

/** True where the screen is so short for its text that little more than a first card shows. */
export function useShortSpace(): boolean {
  return useWindowDimensions().height / useTextScale() < shortestRoomyHeight;
}
