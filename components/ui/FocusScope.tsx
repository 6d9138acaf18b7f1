import { useEffect, useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { createFocusTracker } from './createFocusTracker';

interface FocusScopeProps extends ViewProps {
  isActive: boolean;
}

/**
 * A screen or an overlay, which takes the focus when it becomes active. TalkBack and VoiceOver
 * follow a native screen transition by themselves, so only a dialog moves their focus.
 */
export function FocusScope({ isActive, role, style, ...viewProps }: FocusScopeProps): ReactElement {
  const viewRef = useRef<View>(null);
  const [trackFocus] = useState(createFocusTracker);

  useEffect(() => {
    const view = viewRef.current;
    if (!isActive || view === null) return undefined;
    if (Platform.OS === 'web' && view instanceof HTMLElement) return trackFocus(view);
    if (role === 'dialog') AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
    return undefined;
  }, [isActive, role, trackFocus]);

  return (
    <View ref={viewRef} role={role} tabIndex={-1} {...viewProps} style={[styles.scope, style]} />
  );
}

const styles = StyleSheet.create({
  scope: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
});
