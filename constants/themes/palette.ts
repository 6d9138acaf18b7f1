export const THEME_IDS = ['classic', 'glass'] as const;

/** The roles with which a Surface can be filled. */
export const SURFACE_TONES = [
  'surface',
  'surfaceHigh',
  'primary',
  'primaryContainer',
  'errorContainer',
  'inverseSurface',
] as const;

export type SurfaceTone = (typeof SURFACE_TONES)[number];

export type ColorRole =
  | SurfaceTone
  | 'background'
  | 'onSurface'
  | 'onSurfaceVariant'
  | 'onPrimary'
  | 'onPrimaryContainer'
  | 'brand'
  | 'onBrand'
  | 'error'
  | 'onErrorContainer'
  | 'onInverseSurface'
  | 'outline'
  | 'pressed'
  | 'scrim';

export type Colors = Readonly<Record<ColorRole, string>>;

export interface GlassMaterial {
  /** Fills the backdrop while there is no artwork. */
  gradientColors: readonly [string, string, ...string[]];
  /** A `contrast()` filter on the blurred artwork. Below 1, it lightens dark artwork. */
  artworkContrast: number;
  /** Drawn over the blurred artwork. */
  dimColor: string;
  /** A `saturate()` filter on the dimmed artwork. It restores color, and leaves white dimmed. */
  saturation: number;
  hairlineColor: string;
}

export interface Palette {
  isDark: boolean;
  colors: Colors;
  /** Read by Surface and Backdrop alone. null draws flat, opaque fills. */
  glass: GlassMaterial | null;
}
