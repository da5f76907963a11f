@font-face {
  font-family: 'M PLUS Rounded 1c';
  font-weight: 500;
  font-display: swap;
  src: url('../../../app/src/assets/webFonts/RoundedMplus1c-Medium.woff2');
}

@font-face {
  font-family: 'M PLUS Rounded 1c';
  font-weight: 700;
  font-display: swap;
  src: url('../../../app/src/assets/webFonts/RoundedMplus1c-Bold.woff2');
}

@font-face {
  font-family: 'M PLUS Rounded 1c';
  font-weight: 900;
  font-display: swap;
  src: url('../../../app/src/assets/webFonts/RoundedMplus1c-Black.woff2');
}

:root {
  color-scheme: dark;
  --font: 'M PLUS Rounded 1c', system-ui, sans-serif;
  --screen: #000000;
  --card: #0e0e10;
  --chip: #141414;
  --hairline: #26262a;
  --text: #ffffff;
  --muted: #9b9b9b;
  --accent: #c91d24;
  --chosen: #e11d25;
  --on-accent: #ffffff;
  --red-text: #ff5b57;
  --soft: #32171c;
  --rule: #ff1f26;
  --gold: #f1d48d;
  --win: #00c95e;
  --outline: #6e6e73;
  --white-ball: #ffffff;
  --yellow-ball: #dbca0d;
  --on-ball: #111111;
}

:root[data-theme='light'] {
  color-scheme: light;
  --screen: #f6f4f2;
  --card: #ffffff;
  --chip: #efece9;
  --hairline: #e0dcd8;
  --text: #15161b;
  --muted: #5f6066;
  --chosen: #b8181f;
  --red-text: #b8181f;
  --soft: #fae9ea;
  --rule: #c91d24;
  --gold: #7a5a00;
  --win: #0b6e3a;
  --outline: #7f7f86;
}
