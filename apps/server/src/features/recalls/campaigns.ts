import type { Recall } from '@companion/domain';
import type { Db } from '../../db/tables.ts';
import { reachesVehicle, type NamedVehicle } from './model-names.ts';
import { UNKNOWN_YEAR } from './tables.ts';
import { recallTitle } from './title.ts';

/** A campaign with no model year cannot be about vehicles built after it was reported. */
const MODEL_YEARS_AHEAD = 1;

export interface Campaign {
  key: string;
  makerCodes: string[];
  /** It covers the vehicle's model and year. */
  matchesModel: boolean;
  details: Pick<
    Recall,
    'campaignCode' | 'title' | 'reportedOn' | 'defect' | 'risk' | 'remedy' | 'doNotDrive' | 'parkOutside'
  >;
}

/** The campaigns that cover a vehicle's model and year, and those that `keys` names. */
export async function findCampaigns(
  db: Db,
  generation: number,
  vehicle: NamedVehicle,
  keys: string[],
): Promise<Campaign[]> {
  const vehicles = db.selectFrom('recall_vehicles').where('recall_vehicles.generation', '=', generation);
  const ofYear = vehicles.where('year', 'in', [vehicle.year, UNKNOWN_YEAR]);
  const names = await ofYear.select(['make', 'model']).distinct().execute();
  const reaching = names.filter((name) => reachesVehicle({ ...name, year: vehicle.year }, vehicle));

  const columns = ['campaign', 'year', 'component', 'doNotDrive', 'parkOutside'] as const;
  const byModel = await Promise.all(
    reaching.map(({ make, model }) =>
      ofYear.where('make', '=', make).where('model', '=', model).select(columns).execute(),
    ),
  );
  const modelRows = Map.groupBy(byModel.flat(), (row) => row.campaign);
  const otherKeys = keys.filter((key) => !modelRows.has(key));
  const byKey = otherKeys.length > 0 ? await vehicles.where('campaign', 'in', otherKeys).select(columns).execute() : [];
  const rowsOf = new Map([...modelRows, ...Map.groupBy(byKey, (row) => row.campaign)]);
  if (rowsOf.size === 0) return [];

  const campaigns = await db
    .selectFrom('recall_campaigns')
    .selectAll()
    .where('generation', '=', generation)
    .where('campaign', 'in', [...rowsOf.keys()])
    .execute();
  return campaigns.map(({ campaign, code, makerCodes, reportedOn, defect, risk, remedy }) => {
    const rows = rowsOf.get(campaign) ?? [];
    const existedThen = !reportedOn || vehicle.year <= Number(reportedOn.slice(0, 4)) + MODEL_YEARS_AHEAD;
    return {
      key: campaign,
      makerCodes: makerCodes.split(' ').filter(Boolean),
      matchesModel: modelRows.has(campaign) && (existedThen || rows.some(({ year }) => year === vehicle.year)),
      details: {
        campaignCode: code,
        title: recallTitle(rows.map(({ component }) => component)),
        reportedOn,
        defect,
        risk,
        remedy,
        doNotDrive: rows.some((row) => row.doNotDrive),
        parkOutside: rows.some((row) => row.parkOutside),
      },
    };
  });
}
