import { GENERAL_SCHEDULE, type OwnerRow, type ScheduleTemplate } from '@companion/domain';
import type { Db } from '../../db/tables.ts';
import { findLoaded } from '../../imports/dataset.ts';
import { EVERY_MODEL, exactModelKey } from '../vin/index.ts';
import { scheduleList } from './tables.ts';

/** The model's own rows for its year, or else those for every model of its make, or else general guidance. */
export async function findTemplate(
  db: Db,
  { make, model, year }: Pick<OwnerRow<'vehicle'>, 'make' | 'model' | 'year'>,
): Promise<ScheduleTemplate> {
  const loaded = await findLoaded(db, scheduleList);
  if (!loaded) return GENERAL_SCHEDULE;
  for (const key of [exactModelKey(make, model), EVERY_MODEL]) {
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
