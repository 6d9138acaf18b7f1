import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  View,
  type BrowserKeyEvent,
  type GestureResponderEvent,
  type NativeTouchEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import type { SurfaceTone } from '@/constants/themes/palette';
import { DISABLED_OPACITY } from '@/constants/tokens';

import { createThemedStyles } from './createThemedStyles';
import { useToneStyles } from './Surface';

export interface PressableSurfaceProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress'
> {
  /** Omitted: transparent until pressed. */
  tone?: SurfaceTone;
  radius?: number;
  /** Draws the surface this much shorter, above and below, than its touch target. */
  verticalInset?: number;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const MAX_PRESS_DISTANCE = 24;

/** A surface that follows a swipe stays under the pointer, and a browser reports that as a click. */
function isSwipe(start: NativeTouchEvent, end: NativeTouchEvent): boolean {
  return Math.hypot(end.pageX - start.pageX, end.pageY - start.pageY) > MAX_PRESS_DISTANCE;
}

export function PressableSurface({
  tone,
  radius,
  verticalInset = 0,
  role = 'button',
  onPress,
  onPressIn,
  style,
  children,
  ...pressableProps
}: PressableSurfaceProps): ReactElement {
  const styles = useStyles();
  const toneStyles = useToneStyles();
  const pressOrigin = useRef<NativeTouchEvent>(null);
  const layerStyle = { top: verticalInset, bottom: verticalInset, borderRadius: radius };

  const handlePressIn = (event: GestureResponderEvent): void => {
    // A key press has no position.
    pressOrigin.current = 'pageX' in event.nativeEvent ? event.nativeEvent : null;
    onPressIn?.(event);
  };
  const handlePress = (event: GestureResponderEvent): void => {
    const origin = pressOrigin.current;
    pressOrigin.current = null;
    if (!origin || !isSwipe(origin, event.nativeEvent)) onPress?.();
  };
  // react-native-web binds the space bar for buttons only, not for switches, radios or tabs.
  const handleKeyDown = (event: BrowserKeyEvent): void => {
    if (event.key !== ' ' || pressableProps.disabled) return;
    event.preventDefault();
    onPress?.();
  };

  return (
    <Pressable
      role={role}
      onKeyDown={role === 'button' ? undefined : handleKeyDown}
      {...pressableProps}
      onPressIn={handlePressIn}
      onPress={handlePress}
      style={[
        styles.focusRing,
        tone === 'primary' && styles.outerFocusRing,
        radius !== undefined && { borderRadius: radius },
        pressableProps.disabled && styles.disabled,
        style,
      ]}
    >
      {({ pressed }) => (
        <>
          {tone && <View style={[styles.layer, styles.toneLayer, toneStyles[tone], layerStyle]} />}
          {children}
          {pressed && <View style={[styles.layer, styles.pressed, layerStyle]} />}
        </>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  focusRing: { outlineColor: colors.primary, outlineOffset: -2 },
  outerFocusRing: { outlineOffset: 2 },
  disabled: { opacity: DISABLED_OPACITY },
  layer: { position: 'absolute', start: 0, end: 0, pointerEvents: 'none' },
  // At the default z-index, it would cover the focus ring.
  toneLayer: { zIndex: -1 },
  pressed: { backgroundColor: colors.pressed },
}));
