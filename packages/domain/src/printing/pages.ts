import { html } from '../basics/html.ts';
import { PICTURE_HEIGHT, PRINT, type PrintBlock } from './blocks.ts';

const STYLE = `
@page { size: letter; margin: 0 }
* { box-sizing: border-box; margin: 0 }
body { color: #101828; font: ${PRINT.fontSize}pt/${PRINT.line}pt Helvetica, Arial, Roboto, sans-serif; -webkit-text-size-adjust: none }
section { width: ${PRINT.width}pt; margin: 0 auto; padding-top: 48pt }
section + section { break-before: page; page-break-before: always }
main { min-height: ${PRINT.bodyHeight}pt }
footer { display: flex; gap: 12pt; padding-top: 14pt; font-size: 8pt; color: #475467; white-space: nowrap }
footer span:first-child { flex: 1; overflow: hidden; text-overflow: ellipsis }
h1 { font-size: 22pt; line-height: 30pt }
h2 { margin: 16pt 0 3pt; border-bottom: 1pt solid #0369A1; color: #0369A1; font-size: 12pt; line-height: 18pt }
p { white-space: pre-wrap; overflow-wrap: anywhere; word-wrap: break-word }
main > p { padding: 3pt 0 }
.row { display: flex; justify-content: space-between; padding: 3pt 0; border-bottom: 0.5pt solid #D8E1EE }
.quiet { color: #475467 }
.strong { font-weight: bold }
.figure { text-align: right }
figure { padding-top: 10pt }
img { display: block; width: 100%; height: ${PICTURE_HEIGHT}pt; margin-bottom: 4pt; object-fit: contain; object-position: left }`;

export function paginate(blocks: PrintBlock[]): PrintBlock[][] {
  const pages: PrintBlock[][] = [];
  const waiting = [...blocks].reverse();
  let page: PrintBlock[] = [];
  let room = PRINT.bodyHeight;
  for (let block = waiting.pop(); block; block = waiting.pop()) {
    const isOnlyContent = page.every(({ leadsNext }) => leadsNext);
    const halves = block.height > room ? block.split?.(room) : null;
    if (halves) {
      waiting.push(halves[1], halves[0]);
    } else if (block.height <= room || isOnlyContent) {
      page.push(block);
      room -= block.height;
    } else {
      const headings: PrintBlock[] = [];
      while (page.at(-1)?.leadsNext) headings.unshift(...page.splice(-1));
      pages.push(page);
      page = headings.length === 0 && block.header ? [block.header] : headings;
      room = page.reduce((left, { height }) => left - height, PRINT.bodyHeight);
      waiting.push(block);
    }
  }
  return [...pages, page];
}

/** Phones' print engines number and break pages differently, so the pages are laid out here. */
export function printedDocument(title: string, blocks: PrintBlock[]): string {
  const sections = paginate(blocks).map((page, index, { length }) => {
    const footer = html`<footer><span>${title}</span><span>${`Page ${index + 1} of ${length}`}</span></footer>`;
    return html`<section>
      <main>${page.map(({ markup }) => markup)}</main>
      ${footer}
    </section>`;
  });
  const head = html`<meta charset="utf-8" /><title>${title}</title>`;
  return `<!doctype html><html lang="en"><head>${head.markup}<style>${STYLE}</style></head><body>${html`${sections}`.markup}</body></html>`;
}
