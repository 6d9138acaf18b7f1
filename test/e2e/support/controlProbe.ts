import type { Page } from '@playwright/test';

export interface Control {
  /** The `role` attribute, else the `type` of a form element. */
  role: string;
  name: string;
  /** The label of the sheet or dialog that holds the control. */
  dialogName?: string;
  centerX: number;
  centerY: number;
  width: number;
}

/** A point in the status bar, where only an overlay's scrim receives a click. */
export const SCRIM: Control = { role: 'button', name: 'Dismiss', centerX: 4, centerY: 4, width: 0 };

declare global {
  interface Window {
    listControls(): Control[];
  }
}

/**
 * Runs in the page before the app. A control whose name matches blockedPattern is not listed, and
 * receives no pointer input, not even when it moves under the pointer.
 */
export function installControlProbe(blockedPattern: string) {
  const ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'];
  const SELECTOR = ['button, input, select', ...ROLES.map((role) => `[role=${role}]`)].join();
  const ICON_PATTERN = /\p{Private_Use}/gu;

  const getName = (element) =>
    element.ariaLabel ??
    (element.labels?.[0]?.firstChild ?? element).textContent.replace(ICON_PATTERN, '');
  const isBlocked = (element) => element && new RegExp(blockedPattern).test(getName(element));

  function blockEvent(event) {
    if (!isBlocked(event.target.closest(SELECTOR))) return;
    event.preventDefault();
    event.stopPropagation();
  }

  for (const type of ['pointerdown', 'mousedown', 'click']) {
    window.addEventListener(type, blockEvent, { capture: true });
  }

  window.listControls = () =>
    [...document.querySelectorAll(SELECTOR)].flatMap((element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      const [centerX, centerY] = [x + width / 2, y + height / 2];
      const isReachable =
        element.checkVisibility({ visibilityProperty: true }) &&
        element.contains(document.elementFromPoint(centerX, centerY));
      if (!isReachable || isBlocked(element)) return [];

      const role = element.role ?? element.type;
      const dialogName = element.closest('dialog, [role=dialog]')?.ariaLabel;
      return { role, name: getName(element), dialogName, centerX, centerY, width };
    });
}

/** Lists the controls that a pointer can reach now. Requires installControlProbe. */
export function listControls(page: Page) {
  return page.evaluate(() => window.listControls());
}

export function clickControl(page: Page, { centerX, centerY }: Control, options = {}) {
  return page.mouse.click(centerX, centerY, options);
}
