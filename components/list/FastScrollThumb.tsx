import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type BrowserKeyEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  ReduceMotion,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { listControls, moveFocusTo } from '@/components/ui/browserFocus';
import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { getSliderProps } from '@/components/ui/getSliderProps';
import { RADIUS, SIZES } from '@/constants/tokens';

import { FastScrollBubble } from './FastScrollBubble';
import type { ScrollLabel } from './listSection';
import { useThumbDrag } from './useThumbDrag';

export interface FastScrollThumbProps {
  scrollOffset: SharedValue<number>;
  contentHeight: number;
  viewportHeight: number;
  onScrollTo: (offset: number) => void;
  getLabel: (offset: number) => ScrollLabel;
}

const THUMB_SIZE = SIZES.touchTarget;
const IDLE_DELAY_MS = 1500;
const IDLE_OPACITY = 0.4;
/** Keyboards and screen readers cross the list in this many steps. */
const STEP_COUNT = 20;

/** The list keeps its first rows mounted, so the default tab order would undo a jump. */
function focusFirstVisibleRow(): boolean {
  const viewport = (document.activeElement as HTMLElement).offsetParent?.parentElement;
  if (!viewport) return false;
  const { top } = viewport.getBoundingClientRect();
  const [, ...rowControls] = listControls(viewport);
  return moveFocusTo(rowControls.find((control) => control.getBoundingClientRect().top >= top));
}

export function FastScrollThumb({
  scrollOffset,
  contentHeight,
  viewportHeight,
  onScrollTo,
  getLabel,
}: FastScrollThumbProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [currentStep, setCurrentStep] = useState(0);
  const [lastJump, setLastJump] = useState({ step: 0, label: '' });
  const maxOffset = contentHeight - viewportHeight;
  const travelHeight = viewportHeight - THUMB_SIZE;
  const progress = useDerivedValue(() => clamp(scrollOffset.get() / maxOffset, 0, 1));
  const thumbTop = useDerivedValue(() => progress.get() * travelHeight);
  const opacity = useSharedValue(IDLE_OPACITY);

  async function jumpTo(targetProgress: number): Promise<void> {
    const clampedProgress = clamp(targetProgress, 0, 1);
    const offset = clampedProgress * maxOffset;
    onScrollTo(offset);
    setLastJump({ step: Math.round(clampedProgress * STEP_COUNT), label: await getLabel(offset) });
  }

  const { gesture, isDragging } = useThumbDrag({ travelHeight, progress, onDrag: jumpTo });
  const sliderProps = getSliderProps(
    {
      label: t('library.fastScroll'),
      value: currentStep,
      valueText: lastJump.step === currentStep ? lastJump.label : '',
      range: { min: 0, max: STEP_COUNT },
      onCommit: (step) => {
        setCurrentStep(step);
        void jumpTo(step / STEP_COUNT);
      },
    },
    'down',
  );
  const handleTabKey = (event: BrowserKeyEvent): void => {
    if (event.key === 'Tab' && !event.shiftKey && focusFirstVisibleRow()) event.preventDefault();
  };

  useAnimatedReaction(
    () => Math.round(progress.get() * STEP_COUNT),
    (step, previousStep) => {
      if (step !== previousStep) scheduleOnRN(setCurrentStep, step);
    },
  );
  useAnimatedReaction(
    () => scrollOffset.get(),
    (offset, previousOffset) => {
      if (previousOffset === null || offset === previousOffset) return;
      opacity.set(1);
      opacity.set(withDelay(IDLE_DELAY_MS, withTiming(IDLE_OPACITY), ReduceMotion.Never));
    },
  );
  const thumbStyle = useAnimatedStyle(() => ({
    opacity: isDragging ? 1 : opacity.get(),
    // Narrower while idle, so that it does not cover the menu button of the row beneath it.
    width: isDragging || opacity.get() > IDLE_OPACITY ? THUMB_SIZE : THUMB_SIZE / 2,
    transform: [{ translateY: thumbTop.get() }],
  }));

  return (
    <>
      <GestureDetector gesture={gesture}>
        <Animated.View
          {...sliderProps}
          onKeyDownCapture={handleTabKey}
          style={[styles.thumb, thumbStyle]}
        >
          <View style={styles.bar} />
        </Animated.View>
      </GestureDetector>
      {isDragging && <FastScrollBubble label={lastJump.label} thumbTop={thumbTop} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  thumb: {
    position: 'absolute',
    top: 0,
    end: 0,
    height: THUMB_SIZE,
    alignItems: 'flex-end',
    outlineColor: colors.primary,
  },
  bar: {
    width: 6,
    height: THUMB_SIZE,
    marginEnd: 3,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
  },
}));
