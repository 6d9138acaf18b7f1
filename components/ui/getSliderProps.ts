import type { ViewProps } from 'react-native';

import type { NumberRange } from '@/constants/limits';

export interface SliderValue {
  label: string;
  value: number;
  /** The value as a screen reader says it: "4 s". */
  valueText: string;
  range: NumberRange;
  /** The change made by one arrow key or one screen-reader swipe. */
  keyStep?: number;
  onCommit: (value: number) => void;
}

const STEP_COUNTS: Record<string, number> = {
  increment: 1,
  decrement: -1,
  ArrowUp: 1,
  ArrowDown: -1,
  PageUp: 5,
  PageDown: -5,
  End: Infinity,
  Home: -Infinity,
};

/** Returns the props that make a View a slider for screen readers and keyboards. */
export function getSliderProps(
  { label, value, valueText, range, keyStep = 1, onCommit }: SliderValue,
  isRightToLeft = false,
): ViewProps {
  const rightStepCount = isRightToLeft ? -1 : 1;
  const stepCounts: Record<string, number> = {
    ...STEP_COUNTS,
    ArrowRight: rightStepCount,
    ArrowLeft: -rightStepCount,
  };
  const applyCommand = (command: string): boolean => {
    const stepCount = stepCounts[command];
    if (stepCount === undefined) return false;
    onCommit(Math.min(range.max, Math.max(range.min, value + stepCount * keyStep)));
    return true;
  };

  return {
    accessible: true,
    // role="slider" gives neither TalkBack nor VoiceOver the adjust gesture.
    accessibilityRole: 'adjustable',
    tabIndex: 0,
    'aria-label': label,
    // The native accessibility value holds integers.
    'aria-valuemin': Math.round(range.min),
    'aria-valuemax': Math.round(range.max),
    'aria-valuenow': Math.round(value),
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => applyCommand(nativeEvent.actionName),
    onKeyDown: (event) => {
      if (applyCommand(event.key)) event.preventDefault();
    },
  };
}
