import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATIONS_MS, RADIUS, SIZES, SPACING } from '@/constants/tokens';
import type { SnackbarMessage } from '@/store/snackbarStore';

import { ENTER_TIMING, EXIT_TIMING } from './motion';
import { PressableSurface } from './PressableSurface';
import { Surface } from './Surface';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface SnackbarProps {
  message: SnackbarMessage;
  onDismiss: (messageId: number) => void;
}

const TIMEOUT_MS = 4000;
const TIMEOUT_WITH_ACTION_MS = 8000;

export function Snackbar({
  message: { id, text, action },
  onDismiss,
}: SnackbarProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const progress = useSharedValue(0);
  const riseStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SPACING.md }],
  }));
  useAnnouncement(text);

  useEffect(() => {
    progress.set(withTiming(1, ENTER_TIMING));
    if (isFocused) return undefined;

    const timeoutMs = action ? TIMEOUT_WITH_ACTION_MS : TIMEOUT_MS;
    const timeoutIds = [
      setTimeout(() => progress.set(withTiming(0, EXIT_TIMING)), timeoutMs),
      setTimeout(() => onDismiss(id), timeoutMs + DURATIONS_MS.exit),
    ];
    return () => timeoutIds.forEach(clearTimeout);
  }, [action, id, isFocused, onDismiss, progress]);

  return (
    <Animated.View style={[styles.snackbar, riseStyle]}>
      <Surface tone="inverseSurface" radius={RADIUS.tile} style={styles.surface}>
        <Text variant="secondary" color="onInverseSurface" numberOfLines={4} style={styles.text}>
          {text}
        </Text>
        {action && (
          <PressableSurface
            radius={RADIUS.tile}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            onPress={() => {
              onDismiss(id);
              action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="button" color="onInverseSurface">
              {action.label}
            </Text>
          </PressableSurface>
        )}
      </Surface>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  snackbar: { width: '100%', maxWidth: SIZES.maxContentWidth, marginVertical: SPACING.sm },
  surface: { flexDirection: 'row' },
  text: { flex: 1, marginHorizontal: SPACING.md, marginVertical: 14 },
  action: { maxWidth: '45%', justifyContent: 'center', paddingHorizontal: SPACING.md },
});
