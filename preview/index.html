<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Travel Day Tracker</title>
    <link rel="icon" href="../assets/brand/icon.png" />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
