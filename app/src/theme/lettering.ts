import {useWindowDimensions} from 'react-native';

/** A phone scales text by itself, up to the text's `maxFontSizeMultiplier`. */
export function textSize(size: number, _maxScale?: number): number {
  return size;
}

export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}

export function fontFamily(name: string): string {
  return name;
}
