import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SURFACE_TONES, type SurfaceTone } from '@/constants/themes/palette';
import { useTheme } from '@/contexts/ThemeContext';

import { Backdrop } from './Backdrop';
import { createThemedStyles } from './createThemedStyles';

interface SurfaceProps extends ViewProps {
  tone?: SurfaceTone;
  radius?: number;
  /** For bars and dragged rows: a translucent tone blurs what lies beneath. */
  isFloating?: boolean;
  /**
   * For sheets and dialogs: a translucent tone gets a backdrop of its own. Blurring the screen
   * instead would lose the text contrast over a bright album grid.
   */
  isOpaque?: boolean;
}

const BLUR_INTENSITY = 30;

export const useToneStyles = createThemedStyles(({ colors, glass }) => {
  // An inset shadow, unlike a border, leaves the layout the same in every theme.
  const hairline = glass && { boxShadow: `inset 0 0 0 1px ${glass.hairlineColor}` };
  return Object.fromEntries(
    SURFACE_TONES.map((tone) => [tone, { backgroundColor: colors[tone], ...hairline }]),
  );
});

export function Surface({
  tone = 'surface',
  radius,
  isFloating = false,
  isOpaque = false,
  style,
  children,
  ...viewProps
}: SurfaceProps): ReactElement {
  const isLayered = useTheme().glass !== null && (isFloating || isOpaque);
  const toneStyle = useToneStyles()[tone];
  const shapeStyle = radius !== undefined && { borderRadius: radius };
  const layerStyle = [styles.layer, shapeStyle];

  return (
    <View {...viewProps} style={[!isLayered && toneStyle, shapeStyle, style]}>
      {isLayered && (
        <>
          {isOpaque ? (
            <Backdrop style={layerStyle} />
          ) : (
            <BlurView tint="dark" intensity={BLUR_INTENSITY} style={layerStyle} />
          )}
          <View style={[layerStyle, toneStyle]} />
        </>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
