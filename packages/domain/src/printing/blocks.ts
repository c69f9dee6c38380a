import { html, type Html } from '../basics/html.ts';
import { wrapLines } from './wrap-lines.ts';

/** All in points. `pages.ts` builds its styles from these. */
export const PRINT = { width: 516, bodyHeight: 660, fontSize: 10, line: 14, labelWidth: 120, rowSpace: 7, gap: 10 };

export interface PrintBlock {
  markup: Html;
  /** At least what it will take. */
  height: number;
  /** A heading, which never ends a page. */
  leadsNext?: boolean;
  /** A table's header, which is repeated when this block starts a page. */
  header?: PrintBlock;
  /** Two blocks, of which the first fits in `room`. Null if too little would. */
  split?(room: number): [PrintBlock, PrintBlock] | null;
}

function linesOf(text: string, width: number, fontSize = PRINT.fontSize): string[] {
  return wrapLines(text, width / fontSize);
}

export function printTitle(title: string, subtitle: string): PrintBlock {
  const height = 38 + PRINT.line * linesOf(subtitle, PRINT.width).length;
  return {
    markup: html`<h1>${title}</h1>
      <p class="quiet">${subtitle}</p>`,
    height,
  };
}

export function printHeading(text: string): PrintBlock {
  return { markup: html`<h2>${text}</h2>`, height: 38, leadsNext: true };
}

/** It may run over several pages. */
export function printParagraph(text: string): PrintBlock {
  const lines = linesOf(text, PRINT.width);
  return {
    markup: html`<p>${text}</p>`,
    height: lines.length * PRINT.line + PRINT.rowSpace,
    split(room) {
      const fitting = Math.floor((room - PRINT.rowSpace) / PRINT.line);
      if (fitting < 3) return null;
      return [printParagraph(lines.slice(0, fitting).join('')), printParagraph(lines.slice(fitting).join(''))];
    },
  };
}

export interface PrintCell {
  text: string;
  /** Without it, the cell takes the rest of the row. */
  width?: number;
  look?: 'quiet' | 'strong' | 'figure';
  /** Quieter text under the first. */
  note?: string;
}

export function printRow(cells: PrintCell[], header?: PrintBlock): PrintBlock {
  const rest = PRINT.width - cells.reduce((sum, { width = 0 }) => sum + width + PRINT.gap, 0);
  // Bold type is wider.
  const lineCounts = cells.map(
    ({ text, note = '', width = rest, look }) =>
      linesOf(text, look === 'strong' ? width * 0.92 : width).length + linesOf(note, width).length,
  );
  const markups = cells.map(({ text, note, width = rest, look = '' }) => {
    const under = note ? html`<p class="quiet">${note}</p>` : undefined;
    return html`<div style="width: ${String(width)}pt">
      <p class="${look}">${text}</p>
      ${under}
    </div>`;
  });
  const height = Math.max(1, ...lineCounts) * PRINT.line + PRINT.rowSpace;
  return { markup: html`<div class="row">${markups}</div>`, height, header };
}

/** A heading over labelled values. Empty values are left out, and with none the heading is too. */
export function printFacts(heading: string, facts: Record<string, string | null | undefined>): PrintBlock[] {
  const rows = Object.entries(facts).flatMap(([label, text]) =>
    text?.trim() ? [printRow([{ text: label, width: PRINT.labelWidth, look: 'quiet' }, { text }])] : [],
  );
  return rows.length > 0 ? [printHeading(heading), ...rows] : [];
}

export const PICTURE_HEIGHT = 254;

export function printPicture(dataUri: string | null, caption: string): PrintBlock {
  const picture = dataUri ? html`<img src="${dataUri}" alt="" />` : undefined;
  return {
    markup: html`<figure>
      ${picture}
      <p>${caption}</p>
    </figure>`,
    height: (picture ? PICTURE_HEIGHT + 4 : 0) + linesOf(caption, PRINT.width).length * PRINT.line + 10,
  };
}
