/* The phone's screen: the document that the app renders into. */

:root {
  --inset-top: 36px;
  --inset-bottom: 16px;
  color-scheme: light dark;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

/* The app replaces this color as soon as it has read the theme. */
body {
  overflow: hidden;
  background: canvas;
}

/* As on a phone, a drag selects no text, nothing scrolls the screen, and scroll bars take no width. */
#root {
  display: flex;
  overflow: clip;
  user-select: none;
}

* {
  scrollbar-width: none;
}

/* A page cannot set env(safe-area-inset-*), so this pads the element that measures those values. */
body > [style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* The status bar and the home indicator invert whatever is under them, which suits every theme. */
.system-bars {
  position: fixed;
  inset: 0;
  z-index: 100000;
  display: flex;
  justify-content: space-between;
  padding: 0 28px;
  color: white;
  font:
    600 14px / var(--inset-top) system-ui,
    sans-serif;
  mix-blend-mode: difference;
  pointer-events: none;

  &::before {
    content: '9:41';
  }

  svg {
    width: 48px;
    height: var(--inset-top);
    fill: currentColor;
  }

  &::after {
    content: '';
    position: absolute;
    inset: auto 35% 6px;
    height: 4px;
    border-radius: 2px;
    background: currentColor;
  }
}
