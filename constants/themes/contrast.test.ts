import { describe, expect, test } from 'vitest';

import { CLASSIC_DARK_PALETTE, CLASSIC_LIGHT_PALETTE } from './classic';
import { GLASS_PALETTE } from './glass';

const MIN_TEXT_CONTRAST = 4.5;

/** Each text role, with the surfaces beneath it from the lowest to the highest. */
const TEXT_PLACEMENTS = [
  ...['onSurface', 'onSurfaceVariant', 'primary', 'error'].flatMap((textRole) => [
    [textRole, []],
    [textRole, ['surface']],
    [textRole, ['surfaceHigh']],
  ]),
  ['onSurface', ['surface', 'surfaceHigh']],
  ['onPrimary', ['primary']],
  ['onPrimaryContainer', ['primaryContainer']],
  ['onPrimaryContainer', ['surface', 'primaryContainer']],
  ['onErrorContainer', ['errorContainer']],
  ['onInverseSurface', ['inverseSurface']],
];

const { artworkContrast, dimColor, gradientColors, saturation } = GLASS_PALETTE.glass;

/** The corners of the RGB cube. */
const ARTWORK_COLORS = ['00', 'ff'].flatMap((red) =>
  ['0000', '00ff', 'ff00', 'ffff'].map((greenAndBlue) => `#${red}${greenAndBlue}`),
);

const BACKDROPS = [
  ['Classic dark', CLASSIC_DARK_PALETTE, []],
  ['Classic light', CLASSIC_LIGHT_PALETTE, []],
  ...ARTWORK_COLORS.flatMap((color) => [
    [`Glass over artwork ${color}`, GLASS_PALETTE, [filterArtworkColor(color)]],
    [`Glass over artwork ${color} without filters`, GLASS_PALETTE, [color, dimColor]],
  ]),
  ...gradientColors.map((color) => [`Glass over gradient stop ${color}`, GLASS_PALETTE, [color]]),
];

function compositeLayers(hexColors) {
  return hexColors.reduce(
    (lowerChannels, hexColor) => {
      const channels = hexColor.match(/\w\w/g).map((digits) => parseInt(digits, 16) / 255);
      const alpha = channels[3] ?? 1;
      return lowerChannels.map((lower, index) => channels[index] * alpha + lower * (1 - alpha));
    },
    [0, 0, 0],
  );
}

function formatHexColor(channels) {
  const bytes = Uint8ClampedArray.from(channels, (channel) => channel * 255);
  return `#${Buffer.from(bytes).toString('hex')}`;
}

/** Applies Backdrop's layers, with the formulas of the Filter Effects specification. */
function filterArtworkColor(hexColor) {
  const artwork = compositeLayers([hexColor]).map((value) => (value - 0.5) * artworkContrast + 0.5);
  const [red, green, blue] = compositeLayers([formatHexColor(artwork), dimColor]);
  const luma = 0.213 * red + 0.715 * green + 0.072 * blue;
  return formatHexColor([red, green, blue].map((value) => luma + (value - luma) * saturation));
}

function getRelativeLuminance(layers) {
  const [red, green, blue] = compositeLayers(layers).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(textColor, layers) {
  const luminances = [layers, [...layers, textColor]].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('computes the WCAG contrast ratio', () => {
  expect(getContrastRatio('#000000', ['#ffffff'])).toBeCloseTo(21);
  expect(getContrastRatio('#767676', ['#ffffff'])).toBeCloseTo(4.54);
});

describe.each(BACKDROPS)('%s', (_name, { colors }, backdropLayers) => {
  test.each(TEXT_PLACEMENTS)('keeps %s on %j at 4.5:1', (textRole, surfaceRoles) => {
    const surfaceLayers = surfaceRoles.map((role) => colors[role]);
    const layers = [colors.background, ...backdropLayers, ...surfaceLayers];

    expect(getContrastRatio(colors[textRole], layers)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
