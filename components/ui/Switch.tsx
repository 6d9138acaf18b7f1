import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { DURATIONS_MS, RADIUS, SIZES, SPACING } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';

import { PressableSurface } from './PressableSurface';
import { Surface } from './Surface';

interface SwitchProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

const THUMB_TRAVEL = 20;
const OFF_THUMB_SCALE = 2 / 3;

export function Switch({ label, value, onValueChange }: SwitchProps): ReactElement {
  return (
    <PressableSurface
      role="switch"
      aria-label={label}
      aria-checked={value}
      radius={RADIUS.full}
      onPress={() => onValueChange(!value)}
      style={styles.touchTarget}
    >
      <SwitchIndicator value={value} />
    </PressableSurface>
  );
}

/** The drawing alone, for a row that is itself the switch. */
export function SwitchIndicator({ value }: Pick<SwitchProps, 'value'>): ReactElement {
  const { colors, isRightToLeft } = useTheme();
  const progress = useDerivedValue(() =>
    withTiming(Number(value), { duration: DURATIONS_MS.short }),
  );
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: progress.get() * (isRightToLeft ? -THUMB_TRAVEL : THUMB_TRAVEL) },
      { scale: OFF_THUMB_SCALE + progress.get() * (1 - OFF_THUMB_SCALE) },
    ],
  }));
  const backgroundColor = value ? colors.onPrimary : colors.onSurfaceVariant;

  return (
    <Surface tone={value ? 'primary' : 'surfaceHigh'} radius={RADIUS.full} style={styles.track}>
      <Animated.View style={[styles.thumb, { backgroundColor }, thumbStyle]} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  touchTarget: { height: SIZES.touchTarget, justifyContent: 'center', paddingHorizontal: 12 },
  track: { width: 52, padding: SPACING.xs },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.full },
});
