import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, type Page } from '@playwright/test';

export interface PrintedPdf {
  bytes: number;
  /** The text of each page. */
  pages: string[];
}

/** Prints what the app last handed to the print dialog, and checks that its own page numbers hold on paper. */
export async function printPdf(page: Page, name: string): Promise<PrintedPdf> {
  const html = await page.locator('#print-frame').getAttribute('srcdoc', { timeout: 120_000 });
  const printer = await page.context().newPage();
  await printer.setContent(html ?? '');
  const pdf = await printer.pdf({ format: 'Letter' });
  await printer.close();
  if (process.env.SCREENSHOTS === '1')
    await writeFile(path.join(import.meta.dirname, `../screenshots/${name}.pdf`), pdf);
  const pages = execFileSync('pdftotext', ['-layout', '-', '-'], { input: pdf }).toString().split('\f').slice(0, -1);
  for (const [index, text] of pages.entries()) expect(text).toContain(`Page ${index + 1} of ${pages.length}`);
  return { bytes: pdf.length, pages };
}
