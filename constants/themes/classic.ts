import type { Palette } from './palette';

export const CLASSIC_DARK_PALETTE: Palette = {
  isDark: true,
  glass: null,
  colors: {
    background: '#14120e',
    surface: '#211e19',
    surfaceHigh: '#2e2a23',
    onSurface: '#ece5da',
    onSurfaceVariant: '#b3aa9c',
    primary: '#ffbb54',
    onPrimary: '#3f2700',
    primaryContainer: '#4a3512',
    onPrimaryContainer: '#ffddb0',
    error: '#ffb4ab',
    errorContainer: '#8c1d18',
    onErrorContainer: '#ffdad6',
    inverseSurface: '#ece5da',
    onInverseSurface: '#14120e',
    outline: '#453f36',
    pressed: '#ece5da24',
    scrim: '#00000099',
  },
};

export const CLASSIC_LIGHT_PALETTE: Palette = {
  isDark: false,
  glass: null,
  colors: {
    background: '#fffaf3',
    surface: '#f6eee2',
    surfaceHigh: '#eee3d3',
    onSurface: '#1f1b14',
    onSurfaceVariant: '#62594b',
    primary: '#835400',
    onPrimary: '#ffffff',
    primaryContainer: '#ffddb0',
    onPrimaryContainer: '#4a2f00',
    error: '#b3261e',
    errorContainer: '#ffdad6',
    onErrorContainer: '#410002',
    inverseSurface: '#2e2a23',
    onInverseSurface: '#fffaf3',
    outline: '#d3cbbf',
    pressed: '#1f1b141f',
    scrim: '#00000099',
  },
};
