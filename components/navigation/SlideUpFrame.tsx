import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTransitionProgress } from '@/components/ui/useTransitionProgress';
import { DURATIONS_MS } from '@/constants/tokens';

/** Slides a transparent route up, and defers its removal until it has slid down again. */
export function SlideUpFrame({ children }: PropsWithChildren): ReactElement {
  const navigation = useNavigation();
  const [removalAction, setRemovalAction] = useState<NavigationAction | null>(null);
  const progress = useTransitionProgress(removalAction === null);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${(1 - progress.get()) * 100}%` }],
  }));

  usePreventRemove(true, ({ data }) => setRemovalAction((action) => action ?? data.action));
  useEffect(() => {
    if (removalAction === null) return undefined;
    const timeoutId = setTimeout(() => navigation.dispatch(removalAction), DURATIONS_MS.exit);
    return () => clearTimeout(timeoutId);
  }, [navigation, removalAction]);

  return (
    <View
      style={[styles.frame, removalAction && styles.closing]}
      inert={removalAction !== null}
      onAccessibilityEscape={navigation.goBack}
      onKeyDownCapture={({ key }) => key === 'Escape' && navigation.goBack()}
    >
      <Animated.View style={[styles.frame, slideStyle]}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  closing: { pointerEvents: 'none' },
});
