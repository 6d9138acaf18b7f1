<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Trackfold</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/system-ui.css" />
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        align-items: center;
        justify-content: center;
        gap: 24px 48px;
        box-sizing: border-box;
        min-height: 100vh;
        margin: 0;
        padding: 24px;
        color-scheme: light dark;
        background: light-dark(#e4e6eb, #0d0f12);
      }

      iframe {
        display: block;
        width: 390px;
        height: clamp(568px, 100vh - 48px, 844px);
        border: 0;
        border-radius: 40px;
        /* Behind the corners of an opaque iframe, Chromium leaves part of the bezel unpainted. */
        opacity: 0.999;
        box-shadow:
          0 0 0 9px #050506,
          0 0 0 11px #4b4f57,
          0 24px 64px #0005;
      }

      #device-panel {
        flex: 1 1 280px;
        max-width: 640px;
        max-height: calc(100vh - 48px);
        overflow-y: auto;
      }
    </style>
  </head>
  <body>
    <main><iframe src="/" title="Trackfold"></iframe></main>
    <aside id="device-panel" class="system-ui" aria-label="Device panel"></aside>
    <script>
      // A reload then chooses again between the frame and the whole viewport.
      history.replaceState(null, '', '/');

      // The app renders the panel, so the panel goes when the app restarts.
      document.querySelector('iframe').addEventListener('load', ({ target }) => {
        target.contentWindow.addEventListener('pagehide', () => {
          document.getElementById('device-panel').replaceChildren();
        });
      });
    </script>
  </body>
</html>
