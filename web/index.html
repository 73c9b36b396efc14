<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="referrer" content="no-referrer" />
    <meta name="color-scheme" content="light dark" />
    <title>Checkup Guide</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="../assets/fonts/AtkinsonHyperlegibleNext-Regular.ttf"
    />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="../assets/fonts/AtkinsonHyperlegibleNext-Bold.ttf"
    />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <noscript
      >This app needs JavaScript.
      <span lang="fr">Cette application a besoin de JavaScript.</span></noscript
    >
    <div id="root"></div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
