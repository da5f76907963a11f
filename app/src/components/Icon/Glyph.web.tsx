import type {ReactNode} from 'react';
import glyphs from './glyphs.json';

interface Props {
  name: keyof typeof glyphs;
  size: number;
  color: string;
}

/** Drawn from a cut of the Lucide font. The character is CSS content, so it is no part of the page's text. */
export function Glyph({name, size, color}: Props): ReactNode {
  return (
    <span
      data-glyph={String.fromCodePoint(glyphs[name])}
      style={{fontSize: size, color}}
    />
  );
}
