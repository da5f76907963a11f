@font-face {
  font-family: RoundedMplus1c-Medium;
  src: url('./RoundedMplus1c-Medium.woff2') format('woff2');
  font-display: swap;
}

@font-face {
  font-family: RoundedMplus1c-Bold;
  src: url('./RoundedMplus1c-Bold.woff2') format('woff2');
  font-display: swap;
}

@font-face {
  font-family: RoundedMplus1c-Black;
  src: url('./RoundedMplus1c-Black.woff2') format('woff2');
  font-display: swap;
}

/*! Icons: Lucide (lucide.dev), ISC licence. Typeface: M PLUS Rounded 1c, SIL Open Font License 1.1. */
@font-face {
  font-family: Lucide;
  src: url('./Lucide.woff2') format('woff2');
  font-display: block;
}

[data-glyph] {
  display: block;
  width: 1em;
  height: 1em;
  font-family: Lucide;
  line-height: 1;
}

[data-glyph]::before {
  content: attr(data-glyph);
}
