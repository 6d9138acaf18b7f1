import { findNearestControl, moveFocusTo } from './browserFocus';

/** Moves the browser's focus into `scope`, and tracks it until the returned function is called. */
type TrackFocus = (scope: HTMLElement) => () => void;

/** The tracker remembers the focused control between calls, and returns the focus to it. */
export function createFocusTracker(): TrackFocus {
  let lastControl: Element | null = null;
  /** null unless a keyboard focused lastControl. */
  let lastBounds: DOMRect | null = null;

  function restoreFocus(scope: HTMLElement): void {
    if (moveFocusTo(lastControl) || scope.contains(document.activeElement)) return;
    // After the removal of a row, the nearest control is its counterpart in the adjacent row.
    moveFocusTo((lastBounds && findNearestControl(scope, lastBounds)) ?? scope);
  }

  return function trackFocus(scope) {
    // A removed element gets no blur event, but is reported as resized.
    const resizeObserver = new ResizeObserver(() => {
      if (lastControl?.matches(':focus-visible')) lastBounds = lastControl.getBoundingClientRect();
      else if (lastBounds && document.activeElement === document.body) restoreFocus(scope);
    });
    const recordFocus = (): void => {
      const control = document.activeElement;
      if (control === null || !scope.contains(control)) return;
      if (control !== lastControl) lastBounds = null;
      lastControl = control;
      resizeObserver.disconnect();
      resizeObserver.observe(control);
    };

    // A tab keeps the focus when it reveals its screen.
    if (!document.activeElement?.matches('[role=tab]:not([inert] *)')) restoreFocus(scope);
    recordFocus();
    scope.addEventListener('focusin', recordFocus);
    return () => {
      scope.removeEventListener('focusin', recordFocus);
      resizeObserver.disconnect();
    };
  };
}
