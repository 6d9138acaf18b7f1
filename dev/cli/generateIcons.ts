import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

import { runCommand } from './runCommand';
import { renderSvg } from '../artwork/renderSvg';

interface IconVariant {
  outputPath: string;
  sizePx: number;
  /** Width of the logo as a fraction of the image. */
  logoScale: number;
  logoFill?: string;
  backgroundFill?: string;
}

const LOGO_PATH = 'assets/icons/logo.svg';
const ANDROID_RESOURCE_DIRECTORY = 'modules/system-bridge/android/src/main/res';
/** Keeps the logo within the central circle that every launcher mask leaves visible. */
const ADAPTIVE_LOGO_SCALE = 0.42;

const ICON_VARIANTS: IconVariant[] = [
  { outputPath: 'assets/icons/icon.png', sizePx: 1024, logoScale: 0.62, backgroundFill: '#14120e' },
  { outputPath: 'assets/icons/adaptive.png', sizePx: 1024, logoScale: ADAPTIVE_LOGO_SCALE },
  {
    outputPath: 'assets/icons/monochrome.png',
    sizePx: 1024,
    logoScale: ADAPTIVE_LOGO_SCALE,
    logoFill: 'white',
  },
  {
    outputPath: `${ANDROID_RESOURCE_DIRECTORY}/drawable-xxxhdpi/trackfold_notification.png`,
    sizePx: 96,
    logoScale: 0.88,
    logoFill: 'white',
  },
];

function composeIconSvg(logoSvg: string, variant: IconVariant): string {
  const { logoScale, logoFill, backgroundFill = 'none' } = variant;
  const margin = 50 * (1 - logoScale);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    ${logoFill ? `<style>path { fill: ${logoFill} }</style>` : ''}
    <rect width="100" height="100" fill="${backgroundFill}" />
    <g transform="translate(${margin} ${margin}) scale(${logoScale})">${logoSvg}</g>
  </svg>`;
}

runCommand(async () => {
  const logoSvg = await readFile(LOGO_PATH, 'utf8');
  for (const variant of ICON_VARIANTS) {
    const png = await renderSvg(composeIconSvg(logoSvg, variant), variant.sizePx);
    await mkdir(dirname(variant.outputPath), { recursive: true });
    await writeFile(variant.outputPath, png);
    console.log(variant.outputPath);
  }
});
