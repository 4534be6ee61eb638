<!DOCTYPE html>
<html lang="de">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Wortbiber</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <script type="module" src="./seed.ts"></script>
  </body>
</html>
