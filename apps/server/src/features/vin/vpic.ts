import { openReference } from '../../db/reference.ts';
import { ELEMENT, EXTRACT_PATH, OPEN_ENDED } from './extract-file.ts';

/** A prefix that goes unused for longer is taken to be retired. */
export const YEARS_TO_RETIRE = 10;

/**
 * Position 7 is a digit before 2010 and a letter since. 49 CFR 565 demands that of light vehicles, the makers of other
 * road vehicles mostly follow it, and those of motorcycles and trailers do not.
 */
export type PositionSeven = 'binding' | 'usual' | 'free';

export interface Prefix {
  wmi: string;
  positionSeven: PositionSeven;
}

/** A run of model years in which a make has patterns under a prefix. An open-ended run stops at its first year. */
export interface PrefixUse {
  make: string;
  from: number;
  to: number;
}

type Detail = Exclude<keyof typeof ELEMENT, 'model'>;

/** In vPIC's own words. */
export type Description = { make: string; model: string } & Record<Detail, string | null>;

const DETAILS = Object.entries(ELEMENT).filter(([name]) => name !== 'model');

export interface ModelYears {
  model: string;
  from: number;
  to: number;
}

export interface Vpic {
  /** The year in which the data was last changed. */
  year: number;
  prefixOf: (vin: string) => Prefix | undefined;
  /** Whether the prefix had been issued by that model year, and not yet retired. */
  isInUse: (prefix: Prefix, year: number) => boolean;
  describe: (vin: string, prefix: Prefix, year: number) => Description | undefined;
  /** Every make that vPIC lists for the prefix, whether or not one was built under it. */
  makesOf: (prefix: Prefix) => string[];
  usesOf: (prefix: Prefix) => PrefixUse[];
  modelsOf: (makeKey: string) => ModelYears[];
}

// SQLite plans a query again whenever a bare parameter of an index search is bound, which takes longer than the search.
const PATTERNS_OF_YEAR = `
  from prefix_schema link cross join pattern on pattern.schema = link.schema
  where link.wmi = :wmi || '' and :year + 0 between link.year_from and link.year_to and :keys glob pattern.keys`;

// The later schema wins, then the lower rank. With `max`, SQLite gives the winning row, or nulls, and sorts nothing.
const PRECEDENCE = '(year_from << 32) - rank';

function open(): Vpic {
  const db = openReference(EXTRACT_PATH, 'VIN');
  const prefix = db.prepare<[string], Prefix>('select wmi, position_seven as positionSeven from prefix where wmi = ?');
  const coverage = db.prepare('select 1 from prefix_schema where wmi = ? and ? between year_from and year_to + ?');
  const model = db.prepare<object, { make: string; model: string | null; schema: number }>(
    `select make, value as model, link.schema, max(${PRECEDENCE}) ${PATTERNS_OF_YEAR}
     and element = ${ELEMENT.model}`,
  );
  // A schema with other models' patterns says nothing about this model, however well its keys fit.
  const details = db
    .prepare<object, [element: number, value: string]>(
      `select element, value, max(((link.schema = :schema + 0) << 48) + ${PRECEDENCE}) ${PATTERNS_OF_YEAR}
       and (link.schema = :schema + 0 or not link.names_models) group by element`,
    )
    .raw();
  // A model's schema may name no fuel at all, and leave engines to the prefix's codes for position 8.
  const sharedEngine = db
    .prepare<object, [element: number, value: string]>(
      `select element, value, max(${PRECEDENCE}) ${PATTERNS_OF_YEAR}
       and element in (${ELEMENT.cylinders}, ${ELEMENT.liters}, ${ELEMENT.fuel}, ${ELEMENT.secondFuel})
       and pattern.keys like '????%'
       and not exists (select 1 from pattern own where own.schema = :schema + 0 and own.element = ${ELEMENT.fuel})
       group by element`,
    )
    .raw();
  const makes = db.prepare<[string], string>('select make from prefix_make where wmi = ?').pluck();
  const uses = db.prepare<[string], PrefixUse>(
    `select distinct make, year_from as "from", iif(year_to = ${OPEN_ENDED}, year_from, year_to) as "to"
     from prefix_schema cross join pattern using (schema) where wmi = ? and element = ${ELEMENT.model}`,
  );
  const models = db.prepare<[string], ModelYears>(
    'select model, year_from as "from", year_to as "to" from model_years where make_key = ?',
  );

  return {
    year: db.pragma('user_version', { simple: true }) as number,
    // A small maker's code has 9 in position 3 and goes on in positions 12 to 14.
    prefixOf: (vin) => prefix.get(vin.slice(0, 3) + (vin[2] === '9' ? vin.slice(11, 14) : '')),
    isInUse: ({ wmi }, year) => coverage.get(wmi, year, YEARS_TO_RETIRE) !== undefined,
    describe(vin, { wmi }, year) {
      const query = { wmi, year, keys: `${vin.slice(3, 8)}|${vin.slice(9)}` };
      const found = model.get(query);
      if (!found?.model) return undefined;
      const ofModel = { ...query, schema: found.schema };
      const own = new Map(details.all(ofModel));
      const saysEngine = own.has(ELEMENT.fuel) || own.has(ELEMENT.liters);
      const values = saysEngine ? own : new Map([...sharedEngine.all(ofModel), ...own]);
      const described = DETAILS.map(([name, element]) => [name, values.get(element) ?? null]);
      return { ...Object.fromEntries(described), make: found.make, model: found.model };
    },
    makesOf: ({ wmi }) => makes.all(wmi),
    usesOf: ({ wmi }) => uses.all(wmi),
    modelsOf: (makeKey) => models.all(makeKey),
  };
}

let opened: Vpic | undefined;

/** The extract, opened on first use. It stays on disk and is read through its indexes. */
export function vpic(): Vpic {
  return (opened ??= open());
}
