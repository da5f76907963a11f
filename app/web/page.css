@import '../src/assets/webFonts/fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: #000;
}

@media (prefers-color-scheme: light) {
  body {
    background: #f6f4f2;
  }
}

#root {
  display: flex;
  flex-direction: column;
}
