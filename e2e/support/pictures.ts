import type { Locator, Page } from '@playwright/test';

/** A JPEG with a camera's grain, which compresses as badly as a real photo does. */
export async function grainyJpeg(page: Page, width: number, height: number): Promise<Buffer> {
  const base64 = await page.evaluate(
    ([across, down]) => {
      const canvas = Object.assign(document.createElement('canvas'), { width: across, height: down });
      const context = canvas.getContext('2d')!;
      for (let patch = 0; patch < 1_000; patch += 1) {
        const size = (across! / 8) * Math.random() ** 6 + 6;
        context.fillStyle = `hsl(${Math.random() * 360} 35% ${20 + Math.random() * 60}%)`;
        context.fillRect(Math.random() * across! - 50, Math.random() * down! - 50, size * 2, size);
      }
      const grain = new OffscreenCanvas(512, 512);
      const speckles = new ImageData(
        new Uint8ClampedArray(512 * 512 * 4).map(() => Math.random() * 256),
        512,
      );
      grain.getContext('2d')!.putImageData(speckles, 0, 0);
      context.globalAlpha = 0.5;
      context.scale(4, 4);
      context.fillStyle = context.createPattern(grain, 'repeat')!;
      context.fillRect(0, 0, across!, down!);
      return canvas.toDataURL('image/jpeg', 0.9).split(',')[1]!;
    },
    [width, height],
  );
  return Buffer.from(base64, 'base64');
}

export async function choosePictures(opener: Locator, pictures: Buffer[]): Promise<void> {
  const chooser = opener.page().waitForEvent('filechooser');
  await opener.click();
  await (
    await chooser
  ).setFiles(pictures.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })));
}
