<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Adapters</title>
    <link rel="stylesheet" href="../../../../app/web/page.css" />
  </head>
  <body>
    <main id="root"></main>
    <div id="announcements" aria-live="polite"></div>
    <script type="module" src="./main.js"></script>
  </body>
</html>
