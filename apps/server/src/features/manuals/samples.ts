import { createHash } from 'node:crypto';
import { breakTextIntoLines, PDFDocument, rgb, StandardFonts, type PDFFont, type PDFPage } from 'pdf-lib';
import { SAMPLE_BOOKS, type SampleBook } from './sample-text.ts';

// A glovebox booklet, in points.
const [WIDTH, HEIGHT, MARGIN] = [396, 612, 36];
const BLUE = rgb(0.01, 0.41, 0.63);
const INK = rgb(0.06, 0.09, 0.16);
const GRAY = rgb(0.28, 0.33, 0.4);
const RULE = rgb(0.85, 0.88, 0.93);
const WHITE = rgb(1, 1, 1);

export interface SampleManual {
  title: string;
  sha256: string;
  sizeBytes: number;
  bytes: Uint8Array;
}

interface Fonts {
  regular: PDFFont;
  bold: PDFFont;
}

/** Gives the height at which the next line would stand. */
function paragraph(page: PDFPage, text: string, y: number, font: PDFFont, size: number, color = INK): number {
  const lines = breakTextIntoLines(text, [' '], WIDTH - 2 * MARGIN, (words) => font.widthOfTextAtSize(words, size));
  const lineHeight = size * 1.45;
  page.drawText(lines.join('\n'), { x: MARGIN, y, font, size, color, lineHeight });
  return y - lines.length * lineHeight;
}

function rule(page: PDFPage, y: number): void {
  page.drawLine({ start: { x: MARGIN, y }, end: { x: WIDTH - MARGIN, y }, thickness: 0.75, color: RULE });
}

function pageNumber(page: PDFPage, number: number, y: number, font: PDFFont, size: number): void {
  const x = WIDTH - MARGIN - font.widthOfTextAtSize(String(number), size);
  page.drawText(String(number), { x, y, font, size, color: GRAY });
}

function drawCover(page: PDFPage, book: SampleBook, { regular, bold }: Fonts): void {
  page.drawRectangle({ x: 0, y: 330, width: WIDTH, height: HEIGHT - 330, color: BLUE });
  paragraph(page, 'SAMPLE', 556, bold, 12, WHITE);
  paragraph(page, book.title, 412, bold, 34, WHITE);
  paragraph(
    page,
    "Made up to show how the app works. For your own vehicle, rely on its maker's.",
    382,
    regular,
    13,
    WHITE,
  );
  paragraph(page, 'CONTENTS', 282, bold, 11, BLUE);
  for (const [index, { title }] of book.chapters.entries()) {
    const y = 244 - index * 44;
    paragraph(page, title, y, regular, 15);
    pageNumber(page, index + 2, y, regular, 15);
    rule(page, y - 16);
  }
}

function drawChapter(page: PDFPage, book: SampleBook, index: number, { regular, bold }: Fonts): void {
  const { title, sections } = book.chapters[index]!;
  paragraph(page, `CHAPTER ${index + 1}`, 556, bold, 11, BLUE);
  let y = paragraph(page, title, 524, bold, 26) - 12;
  for (const [heading, text] of Object.entries(sections)) {
    y = paragraph(page, text, paragraph(page, heading, y, bold, 15), regular, 14, GRAY) - 20;
  }
  rule(page, 52);
  paragraph(page, `${book.title} · Sample, not for any real vehicle`, 34, regular, 10, GRAY);
  pageNumber(page, index + 2, 34, regular, 10);
}

async function drawBook(book: SampleBook): Promise<SampleManual> {
  // With no date in it, every instance draws the same bytes, and so gives the same id.
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(`${book.title} (sample)`);
  pdf.setLanguage('en-US');
  const fonts = {
    regular: pdf.embedStandardFont(StandardFonts.Helvetica),
    bold: pdf.embedStandardFont(StandardFonts.HelveticaBold),
  };
  drawCover(pdf.addPage([WIDTH, HEIGHT]), book, fonts);
  for (const index of book.chapters.keys()) drawChapter(pdf.addPage([WIDTH, HEIGHT]), book, index, fonts);
  const bytes = await pdf.save();
  return {
    title: book.title,
    sha256: createHash('sha256').update(bytes).digest('hex'),
    sizeBytes: bytes.length,
    bytes,
  };
}

export function drawSamples(): Promise<SampleManual[]> {
  return Promise.all(SAMPLE_BOOKS.map(drawBook));
}
