<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#EEF0EF" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0B0E10" media="(prefers-color-scheme: dark)" />
    <title>Family Health Log</title>
    <link rel="icon" href="/icons/favicon.png" />
    <link rel="apple-touch-icon" href="/icons/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <script>
      document.documentElement.dataset.theme = localStorage.getItem('theme') ?? 'system';
    </script>
    <style>
      html {
        color-scheme: light dark;
        background: light-dark(#eef0ef, #0b0e10);
      }
      html[data-theme='light'] {
        color-scheme: light;
      }
      html[data-theme='dark'] {
        color-scheme: dark;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid light-dark(#14181b, #e8ecea);
        outline-offset: 1px;
      }
    </style>
  </head>
  <body>
    <noscript>Family Health Log needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
