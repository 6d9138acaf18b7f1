<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Trackfold</title>
    <script>
      // A wide window shows the app in a phone frame. `/#frameless` gives it the window, as a tablet.
      if (window === top && innerWidth >= 800 && location.hash !== '#frameless') {
        location.replace('/frame.html');
      }
    </script>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/screen.css" />
    <link rel="stylesheet" href="/system-ui.css" />
  </head>
  <body>
    <div id="root"></div>
    <aside
      id="system-ui"
      class="system-ui"
      aria-label="Simulated phone"
      lang="en"
      dir="ltr"
    ></aside>
    <div class="system-bars" aria-hidden="true" dir="ltr">
      <svg viewBox="0 0 48 14">
        <path d="M0 9h3v4H0zM4.5 7h3v6h-3zM9 4h3v9H9zM13.5 1h3v12h-3zM46 5h1.5v4H46z" />
        <rect x="24" y="1.5" width="21" height="11" rx="3.5" />
      </svg>
    </div>
  </body>
</html>
