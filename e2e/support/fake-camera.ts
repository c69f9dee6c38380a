import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { prepareZXingModule, writeBarcode, type WriterOptions } from 'zxing-wasm/writer';

const [WIDTH, HEIGHT] = [1280, 720];
const [WHITE, NO_COLOR] = [255, 128];

/** One frame that shows a barcode, as a Y4M video for Chromium's `--use-file-for-fake-video-capture`. */
export async function barcodeVideo(text: string, format: WriterOptions['format']): Promise<Buffer> {
  const wasm = await readFile(createRequire(import.meta.url).resolve('zxing-wasm/writer/zxing_writer.wasm'));
  prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });
  const { symbol } = await writeBarcode(text, { format });
  const scale = Math.floor(
    Math.min((0.8 * WIDTH) / symbol.width, (0.6 * HEIGHT) / Math.min(symbol.height, symbol.width)),
  );
  const rowHeight = Math.max(scale, Math.floor(200 / symbol.height));
  const [left, top] = [(WIDTH - symbol.width * scale) / 2, (HEIGHT - symbol.height * rowHeight) / 2];
  const brightness = Buffer.alloc(WIDTH * HEIGHT).map((_zero, pixel) => {
    const x = Math.floor(((pixel % WIDTH) - left) / scale);
    const y = Math.floor((Math.floor(pixel / WIDTH) - top) / rowHeight);
    return x < 0 || x >= symbol.width ? WHITE : (symbol.data[y * symbol.width + x] ?? WHITE);
  });
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`);
  return Buffer.concat([header, brightness, Buffer.alloc((WIDTH * HEIGHT) / 2, NO_COLOR)]);
}
