export const SPACING = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const RADIUS = { artwork: 8, tile: 12, card: 16, group: 24, sheet: 28, full: 999 } as const;

export const SIZES = {
  touchTarget: 48,
  /** At a font scale of 1. `useTheme().rowHeight` follows the font scale. */
  row: 64,
  rowArtwork: 48,
  /** Between a row's artwork and its text. */
  rowGap: 14,
  header: 64,
  icon: 24,
  smallIcon: 20,
  /** Sheets, forms and prose stop growing at this width on a tablet. */
  maxContentWidth: 640,
} as const;

/** A centered column of at most maxContentWidth. */
export const CONTENT_COLUMN_STYLE = {
  width: '100%',
  maxWidth: SIZES.maxContentWidth,
  alignSelf: 'center',
} as const;

export const DURATIONS_MS = { short: 150, enter: 280, exit: 200 } as const;

export const DISABLED_OPACITY = 0.38;

export const MAX_FONT_SCALE = 2;
/** For text in a bar of fixed height, which is large already or labels an icon. */
export const MAX_BAR_FONT_SCALE = 1.25;

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const { regular, medium, semiBold, bold } = FONT_FAMILIES;

export const TYPOGRAPHY = {
  screenTitle: { fontFamily: bold, fontSize: 32, lineHeight: 42, letterSpacing: -0.5 },
  headline: { fontFamily: semiBold, fontSize: 24, lineHeight: 32, letterSpacing: -0.2 },
  detailTitle: { fontFamily: semiBold, fontSize: 22, lineHeight: 30, letterSpacing: -0.2 },
  rowTitle: { fontFamily: medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 24 },
  secondary: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  button: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;
