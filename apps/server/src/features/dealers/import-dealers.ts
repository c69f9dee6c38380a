import { formatCount, kmBetween, weekOf, type Coordinates, type WeekHours } from '@companion/domain';
import type { ServerContext } from '../../feature.ts';
import { findLoaded, readCsv, replaceDataset, type ImportFile } from '../../imports/index.ts';
import { OperatorError } from '../../operator-error.ts';
import { remember } from '../../remember.ts';
import { dealerLayout, type DealerRow } from './dealer-row.ts';
import { DEFAULT_SLOT_CAPACITY, type DealerListing } from './listing.ts';
import { joinHours, readDayHours } from './read-hours.ts';
import { dealerDataset, type DealerFacts } from './tables.ts';
import { zips } from './zips.ts';

/** Every instance holds the list in memory. */
const MAX_DEALERS = 200_000;
/** Wider than any ZIP area, and narrower than a lost minus sign or swapped columns. */
const MAX_KM_FROM_ZIP = 500;
/** How a spreadsheet saves a long number. */
const SHORTENED_NUMBER = /^\d(?:[.,]\d+)?E\+\d+$/i;

const shiftsOf = remember(readDayHours);

function readWeek(row: DealerRow): WeekHours | null {
  const week = weekOf((day) => {
    const text = row[day] || joinHours(row[`${day}Open`], row[`${day}Close`]);
    try {
      return shiftsOf(text);
    } catch (error) {
      throw new OperatorError(`${day} ${JSON.stringify(text)}: ${(error as Error).message}`);
    }
  });
  return Object.values(week).some((shifts) => shifts.length > 0) ? week : null;
}

function givenPosition({ lat, lng }: DealerRow): Coordinates | null {
  // Geocoders write 0, 0 for an address that they could not find.
  if (!lat && !lng) return null;
  if (lat === null || lng === null) throw new OperatorError('Give both lat and lng, or neither.');
  return { lat, lng };
}

function locate(row: DealerRow): Coordinates & { timeZone: string } {
  const given = givenPosition(row);
  const area = zips().find(row.zip);
  const position = given ?? area;
  if (!position) throw new OperatorError(`The ZIP code ${row.zip} is unknown. Correct it, or give lat and lng.`);
  const { lat, lng } = position;
  if (area && kmBetween(area, position) > MAX_KM_FROM_ZIP) {
    throw new OperatorError(
      `The position ${lat}, ${lng} is far from the ZIP code ${row.zip}, which is at ${area.lat}, ${area.lng}. ` +
        'Check the minus signs and the order of the columns.',
    );
  }
  const timeZone = row.timeZone ?? (area ?? zips().nearest(position))?.timeZone;
  if (!timeZone) throw new OperatorError(`No ZIP code is known near ${lat}, ${lng}. Correct it, or give timeZone.`);
  return { lat, lng, timeZone };
}

function toListing(row: DealerRow): DealerListing {
  return {
    id: row.id,
    name: row.name,
    address: `${row.address}, ${row.city}, ${row.state} ${row.zip}`,
    ...locate(row),
    phone: row.phone,
    hours: readWeek(row),
    certifiedRepair: row.certifiedRepair ?? false,
    slotCapacity: row.slotCapacity ?? DEFAULT_SLOT_CAPACITY,
    sample: false,
  };
}

async function liveIds({ db }: ServerContext): Promise<string[]> {
  const generation = (await findLoaded(db, dealerDataset))?.generation ?? 0;
  const rows = await db.selectFrom('dealers').select('id').where('generation', '=', generation).orderBy('id').execute();
  return rows.map(({ id }) => id);
}

export interface DealerImport extends DealerFacts {
  rowCount: number;
  /** The ids that the earlier list had and this one lacks. */
  left: string[];
}

export async function importDealers(context: ServerContext, file: ImportFile): Promise<DealerImport> {
  const before = await liveIds(context);
  const lineOfId = new Map<string, number>();
  const { rowCount, facts } = await replaceDataset(context, dealerDataset, file, async (add) => {
    const tally: DealerFacts = { withoutHours: 0, placedByZip: 0, certified: 0 };
    for await (const { line, row } of readCsv(file, dealerLayout)) {
      if (lineOfId.size === MAX_DEALERS) throw new OperatorError(`It has over ${formatCount(MAX_DEALERS)} dealers.`);
      let listing: DealerListing;
      try {
        if (lineOfId.has(row.id)) throw new OperatorError(`The id ${row.id} is also on line ${lineOfId.get(row.id)}.`);
        lineOfId.set(row.id, line);
        listing = toListing(row);
      } catch (error) {
        if (!(error instanceof OperatorError)) throw error;
        file.reject(line, error.message);
        continue;
      }
      if (SHORTENED_NUMBER.test(row.id))
        file.log(`Line ${line}: The id ${row.id} is kept as written. Check that a spreadsheet has not shortened it.`);
      tally.withoutHours += Number(!listing.hours);
      tally.placedByZip += Number(!givenPosition(row));
      tally.certified += Number(listing.certifiedRepair);
      await add('dealers', { id: listing.id, listing: JSON.stringify(listing) });
    }
    return { rowCount: lineOfId.size, asOf: null, facts: tally };
  });
  return { ...facts, rowCount, left: before.filter((id) => !lineOfId.has(id)) };
}
