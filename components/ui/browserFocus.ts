/** Lists the controls in `container` that the Tab key reaches, in tab order. */
export function listControls(container: Element): HTMLElement[] {
  return Array.from(container.querySelectorAll<HTMLElement>('[tabindex], button, input')).filter(
    (element) =>
      element.tabIndex === 0 &&
      element.closest('[inert]') === null &&
      element.checkVisibility({ visibilityProperty: true }),
  );
}

/** Measures from the center of `bounds` to the nearest edge of each control. */
export function findNearestControl(container: Element, bounds: DOMRect): HTMLElement | undefined {
  const x = bounds.x + bounds.width / 2;
  const y = bounds.y + bounds.height / 2;
  const getDistance = (control: HTMLElement): number => {
    const { left, right, top, bottom } = control.getBoundingClientRect();
    return Math.hypot(Math.max(left - x, 0, x - right), Math.max(top - y, 0, y - bottom));
  };
  return listControls(container).sort(
    (first, second) => getDistance(first) - getDistance(second),
  )[0];
}

/** Returns whether `target` took the focus. A hidden, inert or removed element does not. */
export function moveFocusTo(target: EventTarget | null | undefined): boolean {
  if (target instanceof HTMLElement) target.focus({ preventScroll: true });
  return target === document.activeElement;
}
