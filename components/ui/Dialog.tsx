import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/tokens';
import { useOverlayPhase } from '@/contexts/OverlayPhaseContext';

import { Button, type ButtonProps } from './Button';
import { ModalFrame } from './ModalFrame';
import { Surface } from './Surface';
import { Text } from './Text';
import { useTransitionProgress } from './useTransitionProgress';

interface DialogProps {
  title: string;
  message?: string;
  /** Text buttons unless they name a variant. The confirming one comes last. */
  actions: readonly ButtonProps[];
  onClose: () => void;
  children?: ReactNode;
}

export function Dialog({ title, message, actions, onClose, children }: DialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  const progress = useTransitionProgress(useOverlayPhase() !== 'closing');
  const zoomStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.92 + 0.08 * progress.get() }],
  }));

  return (
    <ModalFrame label={title} progress={progress} onDismiss={onClose}>
      <View style={[styles.area, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <Animated.View style={[styles.dialog, zoomStyle]}>
          <Surface isOpaque radius={RADIUS.sheet} style={styles.surface}>
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <Text role="heading" variant="detailTitle">
                {title}
              </Text>
              {message ? <Text color="onSurfaceVariant">{message}</Text> : null}
              {children}
            </ScrollView>
            <View style={styles.actions}>
              {actions.map((action) => (
                <Button key={action.label} variant="text" {...action} />
              ))}
            </View>
          </Surface>
        </Animated.View>
      </View>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    pointerEvents: 'box-none',
  },
  dialog: { flexShrink: 1, width: '100%', maxWidth: 420 },
  surface: { flexShrink: 1, paddingTop: SPACING.lg },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 20,
  },
});
