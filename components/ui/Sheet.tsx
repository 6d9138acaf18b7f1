import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SIZES, SPACING } from '@/constants/tokens';
import { useOverlayPhase } from '@/contexts/OverlayPhaseContext';

import { createThemedStyles } from './createThemedStyles';
import { Divider } from './Divider';
import { ModalFrame } from './ModalFrame';
import { Surface } from './Surface';
import { Text } from './Text';
import { useSwipeDown } from './useSwipeDown';
import { useTransitionProgress } from './useTransitionProgress';

export interface SheetProps {
  /** The accessible name, and the heading unless `header` replaces it. */
  title: string;
  header?: ReactNode;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  /** Set when the child is a FlatList, which must not be inside a ScrollView. */
  hasOwnScrolling?: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function Sheet({
  title,
  header,
  footer,
  hasOwnScrolling = false,
  onClose,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useTransitionProgress(useOverlayPhase() !== 'closing');
  const { offsetY, createGesture } = useSwipeDown(onClose);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > viewportHeight + 1;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${(1 - progress.get()) * 100}%` }, { translateY: offsetY.get() }],
  }));

  return (
    <ModalFrame label={title} progress={progress} onDismiss={onClose}>
      <View style={[styles.area, { paddingTop: insets.top + SPACING.xxl }]}>
        <Animated.View style={[styles.sheet, slideStyle]}>
          <Surface
            isOpaque
            radius={RADIUS.sheet}
            style={[styles.surface, { paddingBottom: RADIUS.sheet + insets.bottom }]}
          >
            <GestureDetector gesture={createGesture()}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                {header || (
                  <Text role="heading" variant="detailTitle" numberOfLines={2} style={styles.title}>
                    {title}
                  </Text>
                )}
              </View>
            </GestureDetector>
            <Divider />
            {hasOwnScrolling ? (
              children
            ) : (
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                tabIndex={isOverflowing ? 0 : undefined}
                onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
                onContentSizeChange={(_width, height) => setContentHeight(height)}
              >
                <GestureDetector gesture={createGesture().enabled(!isOverflowing)}>
                  <View collapsable={false} style={styles.content}>
                    {children}
                  </View>
                </GestureDetector>
              </ScrollView>
            )}
            {footer}
          </Surface>
        </Animated.View>
      </View>
    </ModalFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  area: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: { flexShrink: 1, width: '100%', maxWidth: SIZES.maxContentWidth },
  // The lower corners lie beyond the edge of the screen.
  surface: { flexShrink: 1, marginBottom: -RADIUS.sheet },
  header: { paddingBottom: SPACING.sm },
  handle: {
    alignSelf: 'center',
    width: 32,
    height: 4,
    marginTop: 12,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.onSurfaceVariant,
  },
  title: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  content: { paddingVertical: SPACING.sm },
}));
