import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import type { GlassMaterial } from '@/constants/themes/palette';
import { DURATIONS_MS } from '@/constants/tokens';
import { BackdropContext } from '@/contexts/BackdropContext';
import { useTheme } from '@/contexts/ThemeContext';

import { createThemedStyles } from './createThemedStyles';

const ARTWORK_BLUR_RADIUS = 80;

/** The opaque ground of a screen, so that no screen beneath shows through it. */
export function Backdrop({ style, children, ...viewProps }: ViewProps): ReactElement {
  const { glass } = useTheme();
  const styles = useStyles();

  return (
    <View {...viewProps} style={[styles.backdrop, style]}>
      {glass && <GlassLayers glass={glass} />}
      {children}
    </View>
  );
}

function GlassLayers({ glass }: { glass: GlassMaterial }): ReactElement {
  const artworkUri = useContext(BackdropContext);
  // The height of the app, not of the screen, so that nested backdrops line up.
  const { height } = useWindowDimensions();
  const styles = useStyles();

  if (artworkUri === null) {
    return (
      <LinearGradient
        colors={glass.gradientColors}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={[styles.layers, { height }]}
      />
    );
  }
  // iOS ignores both filters, so dimColor alone keeps the text contrast.
  return (
    <View aria-hidden style={[styles.layers, { height, filter: `saturate(${glass.saturation})` }]}>
      <View style={[styles.artwork, { filter: `contrast(${glass.artworkContrast})` }]}>
        <Image
          source={artworkUri}
          blurRadius={ARTWORK_BLUR_RADIUS}
          transition={DURATIONS_MS.enter}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: glass.dimColor }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  layers: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  // Oversized because a blur fades out at its edges.
  artwork: { position: 'absolute', inset: -ARTWORK_BLUR_RADIUS },
}));
