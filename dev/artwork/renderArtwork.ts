import { MOTIFS, type Palette } from './motifs';
import { renderSvg } from './renderSvg';

export interface ArtworkDesign {
  motif: keyof typeof MOTIFS;
  palette: Palette;
}

export const DEFAULT_ARTWORK_DESIGN: ArtworkDesign = {
  motif: 'sunset',
  palette: ['#12355b', '#f4845f', '#f7b267', '#ffd9a0'],
};

/** Resolves to a square PNG image. */
export function renderArtwork({ motif, palette }: ArtworkDesign, widthPx: number): Promise<Buffer> {
  const shapes = `<rect width="100" height="100" fill="${palette[0]}"/>${MOTIFS[motif](palette)}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${shapes}</svg>`;
  return renderSvg(svg, widthPx);
}
