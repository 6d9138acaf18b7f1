import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { getSliderProps, type SliderValue } from '@/components/ui/getSliderProps';
import { EQ_GAIN_DB_RANGE } from '@/constants/limits';
import { RADIUS } from '@/constants/tokens';

interface GainSliderProps extends Omit<SliderValue, 'range'> {
  height: number;
  isActive: boolean;
}

const THUMB_SIZE = 22;
const TRACK_WIDTH = 4;
const { min, max } = EQ_GAIN_DB_RANGE;

/** A vertical slider. The community slider does not follow the pointer once it is rotated. */
export function GainSlider({ height, isActive, ...sliderValue }: GainSliderProps): ReactElement {
  const { value, onCommit } = sliderValue;
  const styles = useStyles();
  const pixelsPerDb = (height - THUMB_SIZE) / (max - min);
  const getOffsetY = (gainDb: number): number => height / 2 - gainDb * pixelsPerDb;
  const tintStyle = isActive ? styles.activeTint : styles.inactiveTint;

  const commitPointerGain = ({ y }: { y: number }): void => {
    const gainDb = Math.min(max, Math.max(min, Math.round((height / 2 - y) / pixelsPerDb)));
    if (gainDb === value) return;
    void selectionAsync();
    onCommit(gainDb);
  };
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).minDistance(1).onUpdate(commitPointerGain),
    Gesture.Tap().runOnJS(true).onStart(commitPointerGain),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getSliderProps({ ...sliderValue, range: EQ_GAIN_DB_RANGE })}
        style={[styles.slider, { height }]}
      >
        <View style={[styles.bar, styles.track]} />
        <View
          style={[
            styles.bar,
            tintStyle,
            { top: getOffsetY(Math.max(value, 0)), height: Math.abs(value) * pixelsPerDb },
          ]}
        />
        <View style={[styles.thumb, tintStyle, { top: getOffsetY(value) - THUMB_SIZE / 2 }]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  slider: {
    alignItems: 'center',
    borderRadius: RADIUS.tile,
    outlineColor: colors.primary,
    cursor: 'pointer',
  },
  bar: { position: 'absolute', width: TRACK_WIDTH, borderRadius: RADIUS.full },
  track: { top: THUMB_SIZE / 2, bottom: THUMB_SIZE / 2, backgroundColor: colors.outline },
  thumb: { position: 'absolute', width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.full },
  activeTint: { backgroundColor: colors.primary },
  inactiveTint: { backgroundColor: colors.onSurfaceVariant },
}));
