<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#f7f3ea" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1c1f1e" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icon.svg" />
    <link rel="apple-touch-icon" href="/icon-512.png" />
    <script src="/offline.js" defer></script>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f7f3ea;
        color: #25302e;
        --focus: #25302e;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #1c1f1e;
          color: #efebe1;
          --focus: #efebe1;
        }
      }
      #root {
        display: flex;
      }
      body :focus-visible {
        outline: 3px solid var(--focus);
        outline-offset: 2px;
      }
    </style>
  </head>
  <body>
    <noscript>Inclusive Classroom needs JavaScript. Turn it on for this page, then reload.</noscript>
    <div id="root"></div>
  </body>
</html>
