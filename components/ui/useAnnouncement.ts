import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Complements a polite live region, which iOS does not have. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (!text || Platform.OS !== 'ios') return;
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}
