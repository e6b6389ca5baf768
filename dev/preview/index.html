<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="../../docs/images/logo.svg" />
    <link rel="stylesheet" href="./panel/panel.css" />
    <title>Wegwart preview</title>
  </head>
  <body>
    <div class="phone"><iframe title="Wegwart" src="./app.html"></iframe></div>
    <aside id="panel"></aside>
    <script type="module" src="./panel/panelEntry.jsx"></script>
  </body>
</html>
