import { nameKey, type DistanceUnit } from '@companion/domain';
import { quoted, Unreadable } from './entries.ts';

const DISTANCE = '(km|kms|kilomet(er|re)s|mi|miles)';
const MONEY = '(usd|cad|eur|gbp)?';

/** Each column's headings, as `headingKey` gives them. Where a file has several, the earlier pattern wins. */
const HEADINGS = {
  date: [
    '(service|repair|maintenance|work)date|date(of(service|repair|work|visit)|serviced|done|completed|performed)',
    'date(time)?|datum|fecha|data',
    '(invoice|visit|completion)date|when|day|completed(on)?|doneon|performedon',
  ],
  odometer: [
    `(odometer|odometro|odo|mileage|milage)(reading|atservice|in)?${DISTANCE}?|(service|vehicle|current)(mileage|odometer)`,
    `${DISTANCE}(reading|stand|atservice)?|kilometerstand|kilometr(age|aje)|millaje|reading`,
  ],
  unit: ['(odometer|distance|mileage)?units?'],
  service: [
    '(service|work|repair|job|maintenance|task)s?(types?|done|performed|completed|description|name|items?)?',
    'typeof(service|work|repair|maintenance)|description(of(service|work))?|what(wasdone)?|items?|title|costtitle',
    'servicio|servico|descripcion|arbeit(en)?|beschreibung|travaux|entretien',
  ],
  category: ['type|category'],
  cost: [
    `(grand)?total(cost|price|amount|paid)?${MONEY}|costtotal`,
    `(service|repair)?(costs?|price)${MONEY}|kosten|preis|costo|precio|cout|prix`,
    `(amount(paid)?|paid|charges?|spent|expense)${MONEY}|betrag`,
  ],
  costPart: ['(parts?|labou?r)(cost|price|total)|costof(parts|labou?r)'],
  notes: ['notes?|comments?|remarks?|details?|memo|notas|notizen'],
  shop: [
    '(performed|done|serviced)by|(repair)?shop(name)?|workshop|garage|dealer(ship)?|vendor|(service)?(provider|cent(er|re))',
    'mechanic|localservice|werkstatt|taller',
    'where|location|place',
  ],
  vehicle: ['vin', '(vehicle|car)(name)?|nickname', '(licen[sc]e)?plate|vehicleid', 'model', 'make'],
  estimates: ['estimatedvalues'],
};

export type Column = keyof typeof HEADINGS;

/** Columns whose cells are all read. Of any other kind, only the best one is. */
const GATHERED: Column[] = ['service', 'category', 'costPart', 'notes'];

const PATTERNS = Object.entries(HEADINGS).flatMap(([column, ranked]) =>
  ranked.map((pattern) => ({ column: column as Column, pattern: new RegExp(`^(?:${pattern})$`) })),
);

/** Digits and anything in brackets never matter. */
export function headingKey(heading: string): string {
  const text = heading.slice(0, 80).normalize('NFKD');
  return nameKey(text.replace(/[([].*?[)\]]|\d/g, '')).toLowerCase();
}

function columnOf(heading: string): Column | undefined {
  const key = headingKey(heading);
  return key ? PATTERNS.find(({ pattern }) => pattern.test(key))?.column : undefined;
}

const MAX_COLUMNS = 1_000;

export const NO_HEADER =
  'No header row with a date and a service was found. Name the columns Date, Odometer and Service.';

export function isHistoryHeader(cells: string[]): boolean {
  const columns = cells.slice(0, MAX_COLUMNS).map(columnOf);
  return (
    columns.includes('date') && (['service', 'category', 'notes'] as const).some((column) => columns.includes(column))
  );
}

/** The positions of each kind of column. */
export function placeColumns(headings: string[]): Partial<Record<Column, number[]>> {
  const keys = headings.slice(0, MAX_COLUMNS).map(headingKey);
  const places: Partial<Record<Column, number[]>> = {};
  for (const { column, pattern } of PATTERNS) {
    const found = keys.flatMap((key, index) => (pattern.test(key) ? [index] : []));
    if (found.length === 0) continue;
    if (GATHERED.includes(column)) places[column] = [...(places[column] ?? []), ...found];
    else if (!places[column]) {
      if (found.length > 1 && ['date', 'odometer', 'cost'].includes(column)) {
        const rivals = found.slice(0, 2).map((index) => quoted(headings[index] ?? ''));
        throw new Unreadable(`Both ${rivals.join(' and ')} could be the ${column}. Rename or remove one of them.`);
      }
      places[column] = found.slice(0, 1);
    }
  }
  return places;
}

/** The unit that a heading or a cell names. "Mileage" names none, since people use it for kilometers too. */
export function unitNamedIn(text: string): DistanceUnit | undefined {
  const words = text.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/[\d_]/g, ' ');
  const [isKm, isMiles] = [/\b(kms?|kilomet\w+)\b/i.test(words), /\b(mi|miles?)\b/i.test(words)];
  if (isKm === isMiles) return undefined;
  return isKm ? 'km' : 'mi';
}
