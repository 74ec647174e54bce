<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Karwan preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <div id="phone"></div>
    <aside id="panel" aria-label="Device panel"></aside>
    <script type="module" src="./index.js"></script>
  </body>
</html>
