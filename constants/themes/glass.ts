import type { Palette } from './palette';

export const GLASS_PALETTE: Palette = {
  isDark: true,
  glass: {
    gradientColors: ['#04244a', '#3c2658', '#70260e', '#08223f'],
    artworkContrast: 0.8,
    // The lightest dimming that keeps secondary text on surfaceHigh at 4.5:1 over a white cover.
    dimColor: '#020106c2',
    // The highest that keeps the same ratio over a pure green cover.
    saturation: 2.6,
    hairlineColor: '#ffffff29',
  },
  colors: {
    background: '#0b1626',
    surface: '#ffffff1a',
    surfaceHigh: '#ffffff29',
    onSurface: '#ffffff',
    onSurfaceVariant: '#ffffffc2',
    primary: '#ffd9a0',
    onPrimary: '#2b1a00',
    primaryContainer: '#ffffff2e',
    onPrimaryContainer: '#ffffff',
    brand: '#ffbb54',
    onBrand: '#3f2700',
    error: '#ffd2cc',
    errorContainer: '#8c1d18',
    onErrorContainer: '#ffdad6',
    inverseSurface: '#f4f1ec',
    onInverseSurface: '#14120e',
    outline: '#ffffff3d',
    pressed: '#ffffff29',
    scrim: '#00000099',
  },
};
