import { endpoints, type OwnerRow } from '@companion/domain';
import type { Db } from '../../db/tables.ts';
import type { ServerFeature } from '../../feature.ts';
import { HttpProblem } from '../../http/problem.ts';
import { serveEndpoint } from '../../http/serve-endpoint.ts';
import { AccountRows } from '../sync/index.ts';
import { addVehicle } from './add-vehicle.ts';
import { completeStoredVehicles } from './complete-stored.ts';

/** Another account's vehicle answers 404, like one that does not exist. */
export async function requireVehicle(db: Db, accountId: string, id: string): Promise<OwnerRow<'vehicle'>> {
  const vehicle = await new AccountRows(db, accountId).get('vehicle', id);
  if (!vehicle) throw new HttpProblem(404, 'This vehicle was not found.');
  return vehicle;
}

export const vehiclesFeature: ServerFeature = {
  async routes(app, context): Promise<void> {
    await completeStoredVehicles(context);
    serveEndpoint(app, endpoints.addVehicle, async ({ accountId, body, reply }) => {
      const { vehicle, isNew } = await addVehicle(context, accountId, body);
      reply.code(isNew ? 201 : 200);
      return vehicle;
    });
  },
};
