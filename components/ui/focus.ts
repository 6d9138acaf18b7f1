import { AccessibilityInfo, Keyboard, Platform, type View } from 'react-native';

export type RestoreFocus = () => void;

/** Gives up the focus to an overlay. TalkBack and VoiceOver choose their own point of return. */
export function releaseFocus(): RestoreFocus | undefined {
  if (Platform.OS !== 'web') {
    Keyboard.dismiss();
    return undefined;
  }
  const element = document.activeElement;
  return element instanceof HTMLElement ? () => element.focus({ preventScroll: true }) : undefined;
}

/** Moves the screen reader's focus, or the browser's unless a field in `view` has taken it. */
export function moveFocusInto(view: View): void {
  if (Platform.OS !== 'web') {
    AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
  } else if (view instanceof HTMLElement && !view.contains(document.activeElement)) {
    (view as HTMLElement).focus({ preventScroll: true });
  }
}
