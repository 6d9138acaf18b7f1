import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomBars } from '@/components/navigation/BottomBars';
import { ScreenFrame } from '@/components/navigation/ScreenFrame';
import { SlideUpFrame } from '@/components/navigation/SlideUpFrame';
import { Backdrop } from '@/components/ui/Backdrop';
import { FocusScope } from '@/components/ui/FocusScope';

function RouteFocusScope({ children }: PropsWithChildren): ReactElement {
  return <FocusScope isActive={useIsFocused()}>{children}</FocusScope>;
}

/** A route with bars stays visible beneath Now Playing, where it must not take the focus. */
function BarsBackdrop({ children }: PropsWithChildren): ReactElement {
  return (
    <Backdrop inert={!useIsFocused()}>
      <RouteFocusScope>{children}</RouteFocusScope>
    </Backdrop>
  );
}

/** A browser keeps a hidden tab's styles and layout, and skips it when it recalculates either. */
function TabScene({ children }: PropsWithChildren): ReactElement {
  return <View style={[styles.scene, !useIsFocused() && styles.hidden]}>{children}</View>;
}

export function renderScreen({ children }: PropsWithChildren): ReactElement {
  return (
    <ScreenFrame>
      <RouteFocusScope>{children}</RouteFocusScope>
    </ScreenFrame>
  );
}

export function renderScreenAboveBars({ children }: PropsWithChildren): ReactElement {
  return (
    <ScreenFrame isAboveBars>
      <RouteFocusScope>{children}</RouteFocusScope>
    </ScreenFrame>
  );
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
  return (
    <SlideUpFrame>
      <RouteFocusScope>{children}</RouteFocusScope>
    </SlideUpFrame>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  hidden: { contentVisibility: 'hidden' },
});
