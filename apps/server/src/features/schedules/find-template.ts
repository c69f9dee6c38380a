import {
  mayNeed,
  powertrainSchema,
  serviceKey,
  templateFor,
  type OwnerRow,
  type Powertrain,
  type ScheduleTemplate,
  type TemplateItem,
} from '@companion/domain';
import type { Db } from '../../db/tables.ts';
import { findLoaded } from '../../imports/dataset.ts';
import { EVERY_MODEL, exactModelKey } from '../vin/index.ts';
import { scheduleList } from './tables.ts';

type Vehicle = Pick<OwnerRow<'vehicle'>, 'make' | 'model' | 'year' | 'powertrain' | 'drive'>;
type MakerRow = TemplateItem & { powertrain: Powertrain | null };

const isOilChange = ({ serviceType }: TemplateItem): boolean => serviceType === 'oil_change';

/** Of several rows for a service, the one nearest to the powertrain. A hybrid has a gasoline engine. */
function itemsFor(powertrain: Powertrain, rows: MakerRow[]): TemplateItem[] {
  const build = { powertrain, drive: null };
  const nearestLast = [null, ...(powertrain === 'hybrid' ? ['gasoline'] : []), powertrain];
  const nearest = new Map(
    nearestLast.flatMap((wanted) =>
      rows.filter((row) => row.powertrain === wanted).map((row) => [serviceKey(row.serviceType), row] as const),
    ),
  );
  const items = rows.filter(
    (row) => nearest.get(serviceKey(row.serviceType)) === row && mayNeed(build, row.serviceType),
  );
  // Rows that change only other engines' oil were not written for this one.
  const losesOilChange = mayNeed(build, 'oil_change') && rows.some(isOilChange) && !items.some(isOilChange);
  return losesOilChange ? [] : items.map(({ powertrain: _powertrain, ...item }) => item);
}

/** The model's own rows for its year and powertrain, or else those for every model of its make, or else general guidance. */
export async function findTemplate(db: Db, vehicle: Vehicle): Promise<ScheduleTemplate> {
  const loaded = await findLoaded(db, scheduleList);
  if (!loaded) return templateFor(vehicle);
  const { make, model, year } = vehicle;
  const rowsOf = (key: string): Promise<MakerRow[]> =>
    db
      .selectFrom('schedule_items')
      .select(['serviceType', 'intervalMiles', 'intervalMonths', 'powertrain'])
      .where((row) => row.and({ generation: loaded.generation, make, model: key }))
      .where('firstYear', '<=', year)
      .where('lastYear', '>=', year)
      .orderBy('line')
      .execute();
  const sets = [await rowsOf(exactModelKey(make, model)), await rowsOf(EVERY_MODEL)];
  const makerItemsByPowertrain = Object.fromEntries(
    powertrainSchema.options.map((powertrain) => [
      powertrain,
      sets.map((rows) => itemsFor(powertrain, rows)).find((items) => items.length > 0) ?? [],
    ]),
  );
  return { ...templateFor(vehicle, { makerItemsByPowertrain }), makerItemsByPowertrain };
}
