<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Pilotlight preview</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <main id="root">Loading the preview…</main>
    <script src="/dev/frame/index.bundle?platform=web&dev=false&minify=false"></script>
  </body>
</html>
