import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FocusEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { DURATIONS_MS, RADIUS, SIZES, SPACING } from '@/constants/tokens';
import type { SnackbarMessage } from '@/store/snackbarStore';

import { moveFocusTo } from './browserFocus';
import { createThemedStyles } from './createThemedStyles';
import { IconButton } from './IconButton';
import { PressableSurface } from './PressableSurface';
import { Surface } from './Surface';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useSnackbarPhase } from './useSnackbarPhase';
import { useSwipeDown } from './useSwipeDown';
import { useTransitionProgress } from './useTransitionProgress';

interface SnackbarProps {
  message: SnackbarMessage;
  onDismiss: (messageId: number) => void;
}

export function Snackbar({
  message: { id, text, action },
  onDismiss,
}: SnackbarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [phase, startClosing] = useSnackbarPhase(action !== undefined);
  const { offsetY, createGesture } = useSwipeDown(startClosing);
  const previousControl = useRef<EventTarget>(null);
  const progress = useTransitionProgress(phase !== 'closing');
  const riseStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SPACING.md + offsetY.get() }],
  }));
  useAnnouncement(text);

  useEffect(() => {
    if (phase !== 'closing') return undefined;
    const timeoutId = setTimeout(() => onDismiss(id), DURATIONS_MS.exit);
    return () => clearTimeout(timeoutId);
  }, [id, onDismiss, phase]);

  const recordPreviousControl = ({ nativeEvent }: FocusEvent): void => {
    previousControl.current ??= nativeEvent.relatedTarget ?? null;
  };
  const dismissSnackbar = (): void => {
    if (previousControl.current) moveFocusTo(previousControl.current);
    onDismiss(id);
  };

  return (
    <GestureDetector gesture={createGesture()}>
      <Animated.View style={[styles.snackbar, riseStyle]}>
        <Surface tone="inverseSurface" radius={RADIUS.tile} style={styles.surface}>
          <Text variant="secondary" color="onInverseSurface" numberOfLines={4} style={styles.text}>
            {text}
          </Text>
          {action && (
            <PressableSurface
              radius={RADIUS.tile}
              onFocus={recordPreviousControl}
              onPress={() => {
                dismissSnackbar();
                action.onPress();
              }}
              style={[styles.action, styles.focusRing]}
            >
              <Text variant="button" color="onInverseSurface">
                {action.label}
              </Text>
            </PressableSurface>
          )}
          {phase === 'persistent' && (
            <IconButton
              icon="close"
              color="onInverseSurface"
              label={t('common.dismiss')}
              onPress={dismissSnackbar}
              style={[styles.closeButton, styles.focusRing]}
            />
          )}
        </Surface>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  snackbar: { width: '100%', maxWidth: SIZES.maxContentWidth, marginVertical: SPACING.sm },
  surface: { flexDirection: 'row' },
  text: { flex: 1, marginHorizontal: SPACING.md, marginVertical: 14 },
  action: { maxWidth: '45%', justifyContent: 'center', paddingHorizontal: SPACING.md },
  closeButton: { alignSelf: 'center' },
  focusRing: { outlineColor: colors.onInverseSurface },
}));
