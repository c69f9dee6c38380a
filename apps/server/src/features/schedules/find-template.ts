import { GENERAL_SCHEDULE, type OwnerRow, type ScheduleTemplate } from '@companion/domain';
import type { Db } from '../../db/tables.ts';
import { findLoaded } from '../../imports/index.ts';
import { nameKey } from '../vin/index.ts';
import { scheduleList } from './tables.ts';

export const EVERY_MODEL = '';

/**
 * The same for every spelling of one model: "Ram 1500" and "1500", "Town and Country" and "Town & Country". Unlike a
 * recall, a schedule never goes to a similar model: a 500e has no oil to change.
 */
export function scheduleModelKey(make: string, model: string): string {
  const key = nameKey(model.replace(/\band\b/gi, ''));
  if (/^ALL(MODELS)?$/.test(key)) return EVERY_MODEL;
  return key.startsWith(nameKey(make)) ? key.slice(nameKey(make).length) : key;
}

/** The model's own rows for its year, or else those for every model of its make, or else general guidance. */
export async function findTemplate(
  db: Db,
  { make, model, year }: Pick<OwnerRow<'vehicle'>, 'make' | 'model' | 'year'>,
): Promise<ScheduleTemplate> {
  const loaded = await findLoaded(db, scheduleList);
  if (!loaded) return GENERAL_SCHEDULE;
  for (const key of [scheduleModelKey(make, model), EVERY_MODEL]) {
    const items = await db
      .selectFrom('schedule_items')
      .select(['serviceType', 'intervalMiles', 'intervalMonths'])
      .where((row) => row.and({ generation: loaded.generation, make, model: key }))
      .where('firstYear', '<=', year)
      .where('lastYear', '>=', year)
      .orderBy('line')
      .execute();
    if (items.length > 0) return { source: 'maker', items };
  }
  return GENERAL_SCHEDULE;
}
