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

[data-press-on-lift] {
  touch-action: none !important;
}

/* The navigator hides a covered scene with `display: none`, after which Back must style and lay out a whole list again. */
@supports (content-visibility: hidden) {
  #root [aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    content-visibility: hidden;
    z-index: -1;
  }
}
