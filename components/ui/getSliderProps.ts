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

/** The direction on screen in which the value increases. */
type SliderDirection = 'up' | 'down' | 'left' | 'right';

/** Returns the step count of each key and of each accessibility action. */
function getStepCounts(direction: SliderDirection): Record<string, number> {
  const rightSign = direction === 'left' ? -1 : 1;
  const upSign = direction === 'down' ? -1 : 1;
  return {
    increment: 1,
    decrement: -1,
    ArrowRight: rightSign,
    ArrowLeft: -rightSign,
    ArrowUp: upSign,
    ArrowDown: -upSign,
    PageUp: 5 * upSign,
    PageDown: -5 * upSign,
    End: Infinity,
    Home: -Infinity,
  };
}

/** Returns the props that make a View a slider for screen readers and keyboards. */
export function getSliderProps(
  { label, value, valueText, range, keyStep = 1, onCommit }: SliderValue,
  direction: SliderDirection = 'up',
): ViewProps {
  const applyCommand = (command: string): boolean => {
    const stepCount = getStepCounts(direction)[command];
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
    'aria-orientation': direction === 'up' || direction === 'down' ? 'vertical' : 'horizontal',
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
