import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { Text } from '@/components/ui/Text';
import { MAX_BAR_FONT_SCALE, SIZES, SPACING } from '@/constants/tokens';

interface FastScrollBubbleProps {
  label: string;
  thumbTop: DerivedValue<number>;
}

const BUBBLE_SIZE = 64;
/** Puts the pointed corner level with the middle of the thumb. */
const OFFSET_FROM_THUMB = SIZES.touchTarget / 2 - BUBBLE_SIZE;

export function FastScrollBubble({ label, thumbTop }: FastScrollBubbleProps): ReactElement {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(0, thumbTop.get() + OFFSET_FROM_THUMB) }],
  }));

  return (
    <Animated.View aria-hidden style={[styles.bubble, positionStyle]}>
      <Text variant="headline" color="onPrimary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </Text>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    position: 'absolute',
    top: 0,
    end: SPACING.lg,
    minWidth: BUBBLE_SIZE,
    height: BUBBLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 20,
    borderRadius: BUBBLE_SIZE / 2,
    borderBottomEndRadius: SPACING.xs,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}));
