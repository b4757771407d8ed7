<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Arnika preview</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="phone">
      <div id="root"></div>
      <div id="status-bar" aria-hidden="true"></div>
      <div id="home-indicator" aria-hidden="true"></div>
    </div>
    <script type="module" src="./main.js"></script>
  </body>
</html>
