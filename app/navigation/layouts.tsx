import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomBars } from '@/components/navigation/BottomBars';
import { ScreenFrame } from '@/components/navigation/ScreenFrame';
import { SlideUpFrame } from '@/components/navigation/SlideUpFrame';
import { Backdrop } from '@/components/ui/Backdrop';

/** A route with bars stays visible beneath Now Playing, where it must not take the focus. */
function BarsBackdrop({ children }: PropsWithChildren): ReactElement {
  return <Backdrop inert={!useIsFocused()}>{children}</Backdrop>;
}

/** `visibility` keeps a hidden tab's layout, so returning to it lays out and renders no row. */
function TabScene({ children }: PropsWithChildren): ReactElement {
  return <View style={[styles.scene, !useIsFocused() && styles.hidden]}>{children}</View>;
}

export function renderScreen({ children }: PropsWithChildren): ReactElement {
  return <ScreenFrame>{children}</ScreenFrame>;
}

export function renderScreenAboveBars({ children }: PropsWithChildren): ReactElement {
  return <ScreenFrame isAboveBars>{children}</ScreenFrame>;
}

export function renderTabs({ children }: PropsWithChildren): ReactElement {
  return <BarsBackdrop>{children}</BarsBackdrop>;
}

export function renderTab({ children }: PropsWithChildren): ReactElement {
  return <TabScene>{children}</TabScene>;
}

export function renderStackWithMiniPlayer({ children }: PropsWithChildren): ReactElement {
  return (
    <BarsBackdrop>
      {children}
      <BottomBars />
    </BarsBackdrop>
  );
}

export function renderScreenWithMiniPlayer(props: PropsWithChildren): ReactElement {
  return renderStackWithMiniPlayer({ children: renderScreenAboveBars(props) });
}

export function renderSlidingScreen({ children }: PropsWithChildren): ReactElement {
  return <SlideUpFrame>{children}</SlideUpFrame>;
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  hidden: { visibility: 'hidden' },
});
