const UNGROUPED = /^(\d*)(?:[.,](\d{0,2}))?$/;
const GROUPED = /^([1-9]\d{0,2}([.,\s'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d{0,2}))?$/;

/**
 * Reads a number as people type it, in hundredths. Neither money nor mileage has three decimals, so a mark before
 * three digits always groups thousands, whichever country's mark it is.
 */
function readHundredths(text: string): number | null {
  if (!/\d/.test(text)) return null;
  const plain = UNGROUPED.exec(text);
  if (plain) return toHundredths(plain[1], plain[2]);
  const grouped = GROUPED.exec(text);
  return grouped ? toHundredths(grouped[1], grouped[3]) : null;
}

function toHundredths(whole = '', fraction = ''): number {
  return Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0'));
}

/** Cents, or null when the text is no amount of money. */
export function readCents(text: string): number | null {
  return readHundredths(text.replace(/[$€£]/, '').trim());
}

/** Whole miles or kilometres, or null when the text is no distance. An odometer's tenths are dropped. */
export function readWholeDistance(text: string): number | null {
  const hundredths = readHundredths(text.trim());
  return hundredths === null ? null : Math.floor(hundredths / 100);
}

let dollars: Intl.NumberFormat | undefined;

export function formatCents(cents: number): string {
  dollars ??= new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });
  return dollars.format(cents / 100);
}
