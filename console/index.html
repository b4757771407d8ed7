<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Arnika Support</title>
    <!-- The server's own files: the logo, the fonts and the colours. -->
    <link rel="icon" href="/assets/logo.svg" vite-ignore />
    <link rel="stylesheet" href="/assets/page.css" vite-ignore />
    <script type="module" src="/src/main.jsx"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
