<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <meta
      name="description"
      content="Look up licensed alcohol businesses in Texas and report violations."
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="referrer" content="no-referrer" />
    <title>Liquor Search</title>
    <link rel="icon" href="./favicon.svg" type="image/svg+xml" />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <noscript>Liquor Search needs JavaScript.</noscript>
    <div id="root"></div>
    <div id="announcements" aria-live="polite"></div>
    <script type="module" src="./main.js"></script>
  </body>
</html>
