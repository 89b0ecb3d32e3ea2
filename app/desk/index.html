<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="referrer" content="no-referrer" />
    <meta name="robots" content="noindex" />
    <title>Review Desk</title>
    <link rel="icon" href="../web/favicon.svg" type="image/svg+xml" />
    <link rel="stylesheet" href="./styles/index.css" />
  </head>
  <body>
    <noscript>The review desk needs JavaScript.</noscript>
    <div id="root"></div>
    <div id="announcements" aria-live="polite"></div>
    <script type="module" src="./main.js"></script>
  </body>
</html>
