/* The device panel and the system's prompts. Cool grays and blue set them apart from the app. */

.system-ui {
  --background: light-dark(#e4e6eb, #0d0f12);
  --surface: light-dark(#ffffff, #1b1e24);
  --control: light-dark(#e9ecf2, #2b3039);
  --text: light-dark(#171a1f, #e8ebf0);
  --muted-text: light-dark(#565d69, #a3abb8);
  --accent: light-dark(#1f5fd1, #8db4ff);

  color: var(--text);
  font:
    14px / 20px system-ui,
    sans-serif;
  accent-color: var(--accent);

  * {
    box-sizing: border-box;
  }

  :focus-visible {
    outline: 2px solid var(--accent);
    outline-offset: 2px;
  }

  h1,
  h2,
  p {
    margin: 0;
  }

  h1 {
    font-size: 18px;
  }

  h2 {
    color: var(--muted-text);
    font-size: 13px;
  }

  header {
    --control: var(--surface);

    margin: 0 4px 12px;
  }

  button,
  select,
  .field input {
    min-height: 36px;
    padding: 0 12px;
    border: 0;
    border-radius: 8px;
    background: var(--control);
    color: var(--text);
    font: inherit;
  }

  button:enabled {
    cursor: pointer;

    &:hover {
      background: color-mix(in srgb, var(--control), var(--accent) 12%);
    }

    &:active {
      background: color-mix(in srgb, var(--control), var(--accent) 28%);
    }
  }

  button:disabled {
    opacity: 0.4;
  }

  button svg {
    width: 22px;
    fill: currentColor;
    vertical-align: middle;
  }

  [role='switch'] {
    width: 40px;
    height: 24px;
    margin: 0;
    border-radius: 12px;
    appearance: none;
    background: radial-gradient(circle, var(--surface) 8.5px, transparent 9.5px) left / 24px
      no-repeat var(--muted-text);
    cursor: pointer;
    transition: background 120ms;

    &:checked {
      background-color: var(--accent);
      background-position: right;
    }
  }

  .sections {
    columns: 280px;
    column-gap: 12px;
  }

  .section {
    display: flex;
    flex-direction: column;
    gap: 8px;
    margin-bottom: 12px;
    padding: 12px 16px 16px;
    border-radius: 14px;
    background: var(--surface);
    break-inside: avoid;
  }

  .row,
  .buttons,
  .seek-bar {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
    min-height: 32px;
  }

  .buttons > *,
  .seek-bar input {
    flex: auto;
    min-width: 0;
  }

  .seek-bar {
    color: var(--muted-text);
    font-size: 12px;
    font-variant-numeric: tabular-nums;
  }

  .field {
    display: grid;
    gap: 6px;
  }

  .now-playing {
    display: grid;
    grid-template: 1fr 1fr / 56px 1fr;
    column-gap: 12px;

    > * {
      overflow: hidden;
      text-overflow: ellipsis;
      white-space: nowrap;
    }

    strong {
      align-self: end;
    }

    span {
      color: var(--muted-text);
    }
  }

  .artwork,
  .artwork img {
    grid-row: span 2;
    width: 56px;
    height: 56px;
    border-radius: 8px;
    background: var(--control);
    object-fit: cover;
  }

  .panel-button {
    position: fixed;
    top: 6px;
    left: 50%;
    z-index: 100001;
    min-height: 24px;
    border-radius: 12px;
    font-size: 12px;
    translate: -50%;
  }

  .launcher {
    position: fixed;
    inset: 0;
    z-index: 99999;
    display: grid;
    place-content: center;
    gap: 12px;
    padding: 32px;
    background: var(--surface);
    text-align: center;
  }

  dialog {
    border: 0;
    color: inherit;

    &::backdrop {
      background: #0008;
    }
  }

  .fullscreen {
    width: 100%;
    max-width: none;
    height: 100%;
    max-height: none;
    padding: 24px 12px 12px;
    background: var(--background);
  }

  .prompt {
    width: 300px;
    padding: 24px;
    border-radius: 28px;
    background: var(--surface);
    text-align: center;

    p {
      margin-bottom: 20px;
      font-size: 18px;
      line-height: 26px;
    }

    button {
      width: 100%;
      min-height: 52px;
      margin-top: 6px;
      color: var(--accent);
      font-weight: 600;
    }
  }
}
