<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Timepoint preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview/fonts.css" />
    <link rel="stylesheet" href="/preview/frame.css" />
    <link rel="stylesheet" href="/preview/panel.css" />
    <link rel="stylesheet" href="/preview/systemViews.css" />
  </head>
  <body>
    <!-- An iframe gives the app a window of the phone's size. Its bundle also renders the panel. -->
    <iframe class="phone" title="Timepoint" src="/preview/app"></iframe>
    <input class="panel-toggle" type="checkbox" aria-label="Show the dev panel" />
    <aside id="panel" aria-label="Dev panel"></aside>
  </body>
</html>
