import { useEffect } from 'react';
import { Platform } from 'react-native';

import { listControls, moveFocusTo } from './browserFocus';

/** The snackbar, the mini-player and the tab bar. */
const REGION_SELECTORS = ['[role=status]', '[role=group]', '[role=tablist]'];

/** In a browser, F6 cycles the focus through the bars, which follow every row in the tab order. */
export function useRegionShortcut(): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    let screenControl: Element | null = null;

    const handleKeyDown = (event: KeyboardEvent): void => {
      if (event.key !== 'F6') return;
      event.preventDefault();
      const { activeElement, body } = document;
      const regionIndex = REGION_SELECTORS.findIndex((selector) =>
        activeElement?.closest(selector),
      );
      if (regionIndex === -1) screenControl = activeElement;

      const controls = listControls(body);
      const regionControls = REGION_SELECTORS.slice(regionIndex + 1).map((selector) =>
        controls.find((control) => control.closest(selector)),
      );
      [...regionControls, screenControl, controls[0]].some(moveFocusTo);
    };

    document.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => document.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, []);
}
