<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#0E1217" />
    <meta name="description" content="Push-to-talk radio for film, event and construction crews" />
    <title>Goodcheck</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icons/round-192.png" />
    <link rel="apple-touch-icon" href="/icons/square-512.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: #0e1217;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #8888 transparent;
      }
    </style>
  </head>
  <body>
    <noscript style="color: #f5f0e6">Goodcheck needs JavaScript.</noscript>
    <main id="root"></main>
  </body>
</html>
