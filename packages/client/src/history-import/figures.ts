import { DIGITS_LOST, readCents, readWholeDistance, withoutExponent } from '@companion/domain';
import { quoted, Unreadable, type Entry } from './entries.ts';

const NO_VALUE = /^(|[-–—?]+|n\/?a|none|null|unknown|\$ ?-)$/i;
const FREE = /^(free|no charge|n\/c)$/i;
const CURRENCY = /\b(usd|cad|eur|gbp)\b|\b(us|ca?)(?=\$)|[$€£]/gi;
/** More decimals than any thousands group, as a formula leaves. */
const LONG_FRACTION = /^(\d+[.,]\d{4,}|(0|\d{4,})[.,]\d{3})$/;

/** Null where a spreadsheet has rounded it to fewer than `decimals`. */
function plainFigure(text: string, label: RegExp, decimals: number): string | null {
  const typed = text.slice(0, 80).normalize('NFKC').replace(label, '').trim();
  const figure = withoutExponent(typed, decimals);
  if (figure === null) return null;
  return figure !== typed || LONG_FRACTION.test(figure) ? Number(figure.replace(',', '.')).toFixed(2) : figure;
}

/** Null when the cell gives none. */
export function readOdometerCell(text: string): number | null {
  if (NO_VALUE.test(text.trim())) return null;
  const figure = plainFigure(text, /(kms?|kilomet(er|re)s|mi|miles)\.?$/i, 0);
  if (figure === null) throw new Unreadable(`The odometer is ${quoted(text)}. ${DIGITS_LOST}`);
  const odometer = readWholeDistance(figure);
  if (odometer === null) throw new Unreadable(`The odometer ${quoted(text)} is not a number such as 41,200.`);
  return odometer;
}

/** Reads an entry's costs as their sum in cents, or null if it has none. */
export function costReader(entries: Entry[]): (entry: Entry) => number | null {
  const figures = entries.flatMap(({ costs }) => costs.map((cost) => plainFigure(cost, CURRENCY, 2) ?? ''));
  const decimalMarks = new Set(figures.map((figure) => /([.,])\d\d$/.exec(figure)?.[1]));

  function toCents(text: string): number {
    if (FREE.test(text)) return 0;
    const figure = plainFigure(text, CURRENCY, 2);
    if (figure === null) throw new Unreadable(`The cost is ${quoted(text)}. ${DIGITS_LOST}`);
    const cents = readCents(figure);
    if (cents === null) throw new Unreadable(`The cost ${quoted(text)} is not an amount such as 64.99.`);
    const groupMark = /^\d+([.,])\d{3}$/.exec(figure)?.[1];
    if (groupMark && decimalMarks.has(groupMark)) {
      throw new Unreadable(`The cost ${quoted(text)} could be thousands or decimals. Write it with two decimals.`);
    }
    return cents;
  }

  return ({ costs }) => {
    const given = costs.filter((cost) => !NO_VALUE.test(cost));
    return given.length > 0 ? given.reduce((sum, cost) => sum + toCents(cost), 0) : null;
  };
}
