import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, Platform } from 'react-native';

/**
 * Returns the browser's focus to the opener when an overlay closes; TalkBack and VoiceOver choose
 * their own point of return. The returned function is called just before an overlay opens.
 */
export function useFocusStack(overlayCount: number): () => void {
  const lastOpener = useRef<HTMLElement>(null);
  const openers = useRef<(HTMLElement | null)[]>([]);

  // An overlay that replaces another leaves overlayCount as it is, and so inherits its opener.
  useEffect(() => {
    if (overlayCount > openers.current.length) openers.current.push(lastOpener.current);
    else openers.current.splice(overlayCount)[0]?.focus({ preventScroll: true });
  }, [overlayCount]);

  return useCallback(() => {
    if (Platform.OS === 'web') lastOpener.current = document.activeElement as HTMLElement | null;
    Keyboard.dismiss();
  }, []);
}
