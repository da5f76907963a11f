<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="theme-color" content="#000000" />
    <meta name="color-scheme" content="dark light" />
    <!-- about -->
    <meta
      name="description"
      content="Find a billiards game in Greece. Βρες παιχνίδι μπιλιάρδου." />
    <title>Steka</title>
    <!-- end about -->
    <link rel="icon" href="/favicon.svg" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <!-- written page -->
    <div id="root"></div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
