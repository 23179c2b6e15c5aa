<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#0E1217" />
    <title>Goodcheck</title>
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
    </style>
  </head>
  <body>
    <noscript style="color: #f5f0e6">Goodcheck needs JavaScript.</noscript>
    <main id="root"></main>
  </body>
</html>
