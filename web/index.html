<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="./icon.svg" />
    <link rel="stylesheet" href="./app.css" />
    <title>Resume Job Tracker</title>
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="./doubleClick.ts"></script>
    <script type="module" src="./leaving.ts"></script>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
