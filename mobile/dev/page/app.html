<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1" />
    <title>Timepoint</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview/fonts.css" />
    <link rel="stylesheet" href="/preview/app.css" />
    <link rel="stylesheet" href="/preview/standIns.css" />
    <script defer src="/preview/loadBundle.js"></script>
  </head>
  <body>
    <div id="root">
      <div class="loading">
        <h1>Timepoint<span>.</span></h1>
        <p id="loading-status" role="status">Building the app. The first build takes a minute.</p>
      </div>
    </div>
  </body>
</html>
