<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sonda preview (simulated phone)</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./styles/fonts.css" />
    <link rel="stylesheet" href="./styles/frame.css" />
    <link rel="stylesheet" href="./styles/panel.css" />
  </head>
  <body>
    <main id="frame">
      <p id="frame-label">Simulated phone</p>
      <div id="root"></div>
    </main>
    <aside id="panel" aria-label="Simulated Android settings"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
