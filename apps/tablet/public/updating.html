<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Updating</title>
    <link rel="icon" href="data:," />
    <script src="/updating.js" defer></script>
  </head>
  <body style="background: light-dark(#f7f3ea, #1c1f1e); font: 20px sans-serif; text-align: center; margin-top: 40vh">
    <main>Updating the app…</main>
  </body>
</html>
