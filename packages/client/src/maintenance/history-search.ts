import { KM_PER_MILE, readCents, readWholeDistance, SERVICE_TYPE_LABELS } from '@companion/domain';
import { sql, type RawBuilder } from 'kysely';
import { fieldOf } from '../store/local-rows.ts';

type Condition = RawBuilder<unknown>;

const MOST_SEARCH_WORDS = 10;
const APOSTROPHES = ["'", '’', '‘'];
const ACCENTED = 'àáâãäåçèéêëìíîïñòóôõöùúûüý';
const MONTHS = 'january february march april may june july august september october november december'.split(' ');
const LABELS = JSON.stringify(SERVICE_TYPE_LABELS);

const bare = (letter: string): string => letter.normalize('NFD').charAt(0).toLowerCase();

/** SQLite knows only ASCII's cases, so each letter is given in every spelling. Brackets also keep `*` and `?` literal. */
function globFor(word: string): string {
  const spellings = (letter: string): string => {
    const plain = ACCENTED.includes(letter) ? bare(letter) : letter;
    const alike = plain + [...ACCENTED].filter((accented) => bare(accented) === plain).join('');
    return `[${alike}${alike.toUpperCase()}]`;
  };
  return `*${[...word].map((letter) => ('^]-'.includes(letter) ? letter : spellings(letter))).join('')}*`;
}

/** What a word shares with its plural or singular, so that "batteries" finds "Battery". */
function stemOf(word: string): string {
  return word.replace(/^(.{3,}[^aeiou])(?:ies|y)$|^(.{2,}(?:ch|sh|x|ss))es$|^(.{2,}[^s])s$/, '$1$2$3');
}

function inText(word: string): Condition {
  const services = sql`(select group_concat(coalesce(${LABELS} ->> ('$.' || json_quote(service.value)), service.value), ' ')
    from json_each(${fieldOf('record', 'serviceTypes')}) as service)`;
  const text = sql`coalesce(${fieldOf('record', 'notes')}, '') || ' ' || coalesce(${fieldOf('record', 'performedBy')}, '')
    || ' ' || ${services}`;
  const plain = APOSTROPHES.reduce((it, mark) => sql`replace(${it}, ${mark}, '')`, text);
  return sql`${plain} glob ${globFor(stemOf(word))}`;
}

/** A number may be a year, a mileage as History shows it, or a cost. "30k" and a whole dollar stand for their range. */
function inFigures(word: string, vehicleId: string): Condition[] {
  const unit = sql`(select ${fieldOf('vehicle', 'odometerUnit', 'vehicle')} from rows as vehicle where id = ${vehicleId})`;
  const shown = sql`round(km / iif(${unit} = 'mi', ${KM_PER_MILE}, 1))`;
  const thousands = /^(\d{1,3})k$/.exec(word)?.[1];
  const distance = readWholeDistance(word.replace(/(mi|km)$/, ''));
  const cents = readCents(word);
  const month = word.length >= 3 ? MONTHS.findIndex((name) => name.startsWith(word)) + 1 : 0;
  const cost = fieldOf('record', 'costCents');
  const conditions = [
    /^\d{4}$/.test(word) && sql`substr(date, 1, 4) = ${word}`,
    month > 0 && sql`cast(substr(date, 6, 2) as integer) = ${month}`,
    thousands !== undefined &&
      sql`${shown} between ${Number(thousands) * 1_000} and ${Number(thousands) * 1_000 + 999}`,
    distance !== null && sql`${shown} = ${distance}`,
    cents !== null && sql`${cost} between ${cents} and ${/[.,]\d\d$/.test(word) ? cents : cents + 99}`,
    word === 'free' && sql`${cost} = 0`,
  ];
  return conditions.filter((condition) => condition !== false);
}

/** One condition on `serviceLog` and its record for each word that was typed. */
export function searchConditions(vehicleId: string, search = ''): Condition[] {
  const typed = APOSTROPHES.reduce((text, mark) => text.replaceAll(mark, ''), search.normalize().toLowerCase());
  const words = typed
    .replace(/(\d)\s+(?:mi|miles|km)\b/g, '$1')
    .split(/\s+/)
    .filter(Boolean);
  return words
    .slice(0, MOST_SEARCH_WORDS)
    .map((word) => sql`(${sql.join([...inFigures(word, vehicleId), inText(word)], sql` or `)})`);
}
