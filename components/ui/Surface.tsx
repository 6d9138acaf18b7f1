import { BlurView } from 'expo-blur';
import { useContext, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SURFACE_TONES, type SurfaceTone } from '@/constants/themes/palette';
import { BlurTargetContext } from '@/contexts/BlurTargetContext';
import { useTheme } from '@/contexts/ThemeContext';

import { createThemedStyles } from './createThemedStyles';

interface SurfaceProps extends ViewProps {
  tone?: SurfaceTone;
  radius?: number;
  /** For bars, sheets and whatever else floats: a translucent tone blurs what lies beneath. */
  isFloating?: boolean;
}

/** A bar lies on the backdrop; an overlay has to make the text beneath it illegible. */
const BLUR_INTENSITIES = { bar: 40, overlay: 90 };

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
  style,
  children,
  ...viewProps
}: SurfaceProps): ReactElement {
  const isBlurred = useTheme().glass !== null && isFloating;
  const blurTarget = useContext(BlurTargetContext);
  const toneStyle = useToneStyles()[tone];
  const shapeStyle = { borderRadius: radius };

  return (
    <View {...viewProps} style={[isBlurred ? styles.clipped : toneStyle, shapeStyle, style]}>
      {isBlurred && (
        <BlurView
          tint="dark"
          intensity={blurTarget ? BLUR_INTENSITIES.overlay : BLUR_INTENSITIES.bar}
          blurTarget={blurTarget}
          blurMethod={blurTarget ? 'dimezisBlurViewSdk31Plus' : 'none'}
          style={[styles.layer, shapeStyle]}
        >
          <View style={[styles.layer, toneStyle, shapeStyle]} />
        </BlurView>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  layer: { position: 'absolute', inset: 0, zIndex: -1, pointerEvents: 'none' },
});
