import {useMemo} from 'react';

const defaultRootSize = 16;

/** In rem, so text follows the browser's font size. The web's styles take a CSS length where the types say number. */
export function textSize(size: number, maxScale?: number): number {
  const rem = `${size / defaultRootSize}rem`;
  return (maxScale
    ? `min(${rem}, ${size * maxScale}px)`
    : rem) as unknown as number;
}

export function useTextScale(): number {
  return useMemo(
    () =>
      parseFloat(getComputedStyle(document.documentElement).fontSize) /
      defaultRootSize,
    [],
  );
}

/** Without a second family, text would be set in a serif until the font arrives. */
export function fontFamily(name: string): string {
  return `${name}, system-ui, sans-serif`;
}
