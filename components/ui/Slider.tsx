import NativeSlider from '@react-native-community/slider';
import { selectionAsync } from 'expo-haptics';
import { useState, type ReactElement } from 'react';
import { Platform, View, type StyleProp, type ViewStyle } from 'react-native';

import { DISABLED_OPACITY, RADIUS, SIZES } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';

import { createThemedStyles } from './createThemedStyles';
import { getSliderProps, type SliderValue } from './getSliderProps';

interface SliderProps extends SliderValue {
  /** 0 is continuous. */
  step?: number;
  /** Called during a drag. onCommit is called on its release, and for each key. */
  onDrag?: (value: number) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** With a step of 0, Android's slider has only 128 positions. */
const CONTINUOUS_STEP_COUNT = 1000;

export function Slider({
  step = 1,
  onDrag,
  disabled = false,
  style,
  ...sliderValue
}: SliderProps): ReactElement {
  const { value, range, onCommit } = sliderValue;
  const { colors, isRightToLeft } = useTheme();
  const styles = useStyles();
  // Replaces `value` during a drag, so that a changing `value` does not move the thumb.
  const [dragStartValue, setDragStartValue] = useState<number | null>(null);
  // The library warns about an empty range, as that of a track of unknown duration is.
  const rangeLength = Math.max(range.max - range.min, 1);

  const startDrag = (): void => {
    setDragStartValue(value);
    void selectionAsync();
  };
  const continueDrag = (draggedValue: number): void => {
    if (step > 0) void selectionAsync();
    onDrag?.(draggedValue);
  };
  const commitValue = (nextValue: number): void => {
    setDragStartValue(null);
    if (!disabled) onCommit(nextValue);
  };

  return (
    <View
      {...getSliderProps(
        { ...sliderValue, onCommit: commitValue },
        isRightToLeft ? 'left' : 'right',
      )}
      aria-disabled={disabled}
      // react-native-web cancels a drag during which an ancestor loses the focus.
      onPointerDown={({ currentTarget }) => currentTarget.focus()}
      style={[styles.focusRing, disabled && styles.disabled, style]}
    >
      <View aria-hidden>
        <NativeSlider
          value={dragStartValue ?? value}
          minimumValue={range.min}
          maximumValue={range.min + rangeLength}
          step={step || rangeLength / CONTINUOUS_STEP_COUNT}
          disabled={disabled}
          tapToSeek
          // Under dir="rtl" the web slider mirrors its drawing but not its input.
          inverted={isRightToLeft && Platform.OS === 'web'}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.primary}
          onSlidingStart={startDrag}
          onValueChange={continueDrag}
          onSlidingComplete={commitValue}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  focusRing: { borderRadius: RADIUS.tile, outlineColor: colors.primary },
  disabled: { opacity: DISABLED_OPACITY },
  slider: { height: SIZES.touchTarget, cursor: 'pointer' },
}));
