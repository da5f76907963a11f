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
