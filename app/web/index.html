<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="theme-color" content="#000000" />
    <meta
      name="description"
      content="Find a billiards game in Greece. Βρες παιχνίδι μπιλιάρδου." />
    <title>Steka</title>
    <link rel="icon" href="/favicon.svg" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="../src/assets/webFonts/RoundedMplus1c-Medium.woff2" />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="../src/assets/webFonts/RoundedMplus1c-Bold.woff2" />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="../src/assets/webFonts/RoundedMplus1c-Black.woff2" />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="../src/assets/webFonts/Lucide.woff2" />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
