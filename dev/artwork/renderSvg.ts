import { readFile } from 'node:fs/promises';

import { initWasm, Resvg } from '@resvg/resvg-wasm';

/** initWasm throws when it is called a second time in one process. */
let wasmInitialization: Promise<void> | undefined;

/** Resolves to a PNG image. */
export async function renderSvg(svg: string, widthPx: number): Promise<Buffer> {
  wasmInitialization ??= initWasm(readFile(require.resolve('@resvg/resvg-wasm/index_bg.wasm')));
  await wasmInitialization;
  return Buffer.from(new Resvg(svg, { fitTo: { mode: 'width', value: widthPx } }).render().asPng());
}
