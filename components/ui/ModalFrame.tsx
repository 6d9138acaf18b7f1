import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useOverlayPhase } from '@/contexts/OverlayPhaseContext';
import { useBackButton } from '@/hooks/useBackButton';

import { createThemedStyles } from './createThemedStyles';
import { FocusScope } from './FocusScope';

interface ModalFrameProps {
  label: string;
  progress: SharedValue<number>;
  /** Called for Android's back button, Escape, VoiceOver's escape gesture and the scrim. */
  onDismiss: () => void;
  children: ReactNode;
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
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  useBackButton(isActive, onDismiss);

  return (
    <FocusScope
      isActive={isActive}
      role="dialog"
      aria-label={label}
      aria-modal={isActive}
      aria-hidden={!isActive}
      inert={!isActive}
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
    </FocusScope>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { position: 'absolute', inset: 0, overflow: 'hidden' },
  inactive: { pointerEvents: 'none' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  content: { flex: 1, pointerEvents: 'box-none' },
}));
