export type Palette = readonly [background: string, main: string, accent: string, light: string];

/** Returns SVG shapes for a view box of 100 by 100. */
type DrawMotif = (palette: Palette) => string;

function drawCircle(x: number, y: number, radius: number, color: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;
}

function drawPath(commands: string, color: string): string {
  return `<path d="${commands}" fill="${color}"/>`;
}

function drawLine(commands: string, width: number, color: string): string {
  const stroke = `stroke="${color}" stroke-width="${width}" stroke-linecap="round"`;
  return `<path d="${commands}" fill="none" ${stroke}/>`;
}

function drawEach<Item>(
  items: readonly Item[],
  draw: (item: Item, index: number) => string,
): string {
  return items.map(draw).join('');
}

export const MOTIFS = {
  sunset: ([background, main, , light]) =>
    drawCircle(50, 46, 27, main) +
    drawPath('M0 57H100V100H0Z', background) +
    drawEach([24, 17, 10, 4], (radius, index) =>
      drawLine(`M${50 - radius} ${63 + index * 7}h${2 * radius}`, 2.6, light),
    ),
  mountains: ([, main, accent, light]) =>
    drawCircle(75, 24, 9, light) +
    drawPath('M38 100L74 48L110 100Z', accent) +
    drawPath('M-6 100L38 28L82 100Z', main) +
    drawPath('M38 28L48.4 45L42 42L38 48L33 42L27.6 45Z', light),
  rings: ([background, main, accent, light]) =>
    drawEach(
      [light, accent, main, main],
      (color, index) =>
        drawCircle(26, 74, 66 - index * 15, color) +
        drawCircle(26, 74, 59 - index * 15, background),
    ) + drawCircle(26, 74, 6, light),
  waves: ([, main, accent, light]) =>
    drawCircle(74, 22, 7, light) +
    drawEach([main, accent, light], (color, index) =>
      drawPath(`M0 ${48 + index * 17}q25 -22 50 0t50 0V100H0Z`, color),
    ),
  blocks: ([, main, accent, light]) =>
    drawPath('M17 17h43v43H17Z', main) +
    drawCircle(61, 61, 22, accent) +
    drawPath('M60 60H39A22 22 0 0 1 60 39Z', light),
  arches: ([background, main, accent, light]) =>
    drawEach([main, accent, light, background], (color, index) => {
      const radius = 36 - index * 9;
      return drawPath(`M${50 - radius} 100V54a1 1 0 0 1 ${2 * radius} 0V100Z`, color);
    }),
  crescent: ([background, main, accent, light]) =>
    drawCircle(56, 36, 20, light) +
    drawCircle(65, 30, 17, background) +
    drawEach([18, 42, 26], (y, index) => drawCircle(14 + index * 6, y, 1.1, light)) +
    drawCircle(84, 128, 58, accent) +
    drawCircle(16, 138, 60, main),
  sailboat: ([, main, accent, light]) =>
    drawPath('M48 16V66H20Z', light) +
    drawPath('M53 28V66H78Z', accent) +
    drawPath(`M0 72${'q10 8 20 0'.repeat(5)}V100H0Z`, main),
  bars: ([, main, accent, light]) =>
    drawEach([12, 34, 58, 26, 46, 18], (height, index) =>
      drawLine(`M${20 + index * 12} ${50 - height / 2}v${height}`, 7.5, index % 2 ? accent : main),
    ) + drawCircle(80, 24, 3.75, light),
  leaves: ([, main, accent, light]) =>
    drawEach(
      [50, 70, 90],
      (y) =>
        drawPath(`M50 ${y}q-24 0 -26 -20q24 0 26 20`, main) +
        drawPath(`M50 ${y}q24 0 26 -20q-24 0 -26 20`, accent),
    ) +
    drawLine('M50 28V100', 1.6, light) +
    drawCircle(50, 21, 8, light),
  tiles: ([, main, accent, light]) =>
    drawPath('M0 50A50 50 0 0 1 50 0V50Z', main) +
    drawCircle(75, 25, 25, light) +
    drawPath('M0 50a1 1 0 0 0 50 0ZM0 75a1 1 0 0 0 50 0Z', accent) +
    drawPath('M50 50H100A50 50 0 0 1 50 100Z', main),
  stairs: ([, main, accent, light]) =>
    drawCircle(36, 36, 20, accent) +
    drawPath(`M0 100${'v-16h20'.repeat(5)}V100Z`, main) +
    drawPath(`M40 100${'v-16h20'.repeat(3)}V100Z`, light),
} satisfies Record<string, DrawMotif>;
