import type { OwnerRow } from '@companion/domain';
import type { Db } from '../../db/tables.ts';
import type { ServerFeature } from '../../feature.ts';
import { HttpProblem } from '../../http/problem.ts';
import { AccountRows } from '../sync/index.ts';

/** Another account's vehicle answers 404, like one that does not exist. */
export async function requireVehicle(db: Db, accountId: string, id: string): Promise<OwnerRow<'vehicle'>> {
  const vehicle = await new AccountRows(db, accountId).get('vehicle', id);
  if (!vehicle) throw new HttpProblem(404, 'This vehicle was not found.');
  return vehicle;
}

export const vehiclesFeature: ServerFeature = {};
