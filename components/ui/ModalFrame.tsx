import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useOverlayPhase } from '@/contexts/OverlayPhaseContext';
import { useBackButton } from '@/hooks/useBackButton';

import { createThemedStyles } from './createThemedStyles';

interface ModalFrameProps {
  label: string;
  progress: SharedValue<number>;
  /** Called for Android's back button, Escape, VoiceOver's escape gesture and the scrim. */
  onDismiss: () => void;
  children: ReactNode;
}

/** Moves the screen reader's focus, or the browser's unless a field in `view` has taken it. */
function moveFocusInto(view: View): void {
  if (Platform.OS !== 'web') {
    AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
  } else if (view instanceof HTMLElement && !view.contains(document.activeElement)) {
    (view as HTMLElement).focus({ preventScroll: true });
  }
}

/** What Sheet and Dialog share: the scrim, the focus, the keyboard and the ways to dismiss. */
export function ModalFrame({
  label,
  progress,
  onDismiss,
  children,
}: ModalFrameProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isActive = useOverlayPhase() === 'active';
  const frameRef = useRef<View>(null);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  useEffect(() => {
    if (isActive && frameRef.current) moveFocusInto(frameRef.current);
  }, [isActive]);
  useBackButton(isActive, onDismiss);

  return (
    <View
      ref={frameRef}
      role="dialog"
      aria-label={label}
      aria-modal={isActive}
      aria-hidden={!isActive}
      inert={!isActive}
      tabIndex={-1}
      onAccessibilityEscape={onDismiss}
      // In the capture phase, because a text input stops the propagation of its key events.
      onKeyDownCapture={({ key }) => key === 'Escape' && onDismiss()}
      style={[styles.frame, !isActive && styles.inactive]}
    >
      <Animated.View style={[styles.scrim, scrimStyle]}>
        <Pressable
          role="button"
          aria-label={t('common.dismiss')}
          tabIndex={-1}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  inactive: { pointerEvents: 'none' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  content: { flex: 1, pointerEvents: 'box-none' },
}));
