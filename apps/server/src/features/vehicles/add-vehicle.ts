import { randomUUID } from 'node:crypto';
import {
  currentOdometer,
  DECODED_DETAILS,
  limitRefusal,
  newVehicleFields,
  vehicleEntity,
  type EndpointReply,
  type Endpoints,
  type NewVehicle,
} from '@companion/domain';
import type { ServerContext } from '../../feature.ts';
import { HttpProblem } from '../../http/problem.ts';
import { currentEpoch, writeAccount } from '../sync/index.ts';
import { decodeVin } from '../vin/index.ts';

const OWNERS_WORD = ['make', 'model', 'drive', ...DECODED_DETAILS] as const;

interface Added {
  vehicle: EndpointReply<Endpoints['addVehicle']>;
  isNew: boolean;
}

/** The account's lock makes "one VIN per account" hold for simultaneous calls too. */
export function addVehicle(context: ServerContext, accountId: string, wanted: NewVehicle): Promise<Added> {
  const { id, vin, odometer } = wanted;
  const now = context.now();
  const decoded = decodeVin(vin, context.profile, now);
  const made = newVehicleFields(wanted, decoded, context.profile, now);
  return writeAccount(context, accountId, async (writer) => {
    const garage = await writer.list('vehicle', null);
    const existing = garage.find((vehicle) => vehicle.vin === vin);
    if (existing) {
      const entries = [...(await writer.list('reading', existing.id)), ...(await writer.list('record', existing.id))];
      return {
        vehicle: { ...existing, odometer: currentOdometer(entries, existing.odometerUnit).value },
        isNew: false,
      };
    }
    if (made.refusal !== undefined) throw new HttpProblem(422, made.refusal);
    if (garage.length >= vehicleEntity.maxPerParent) throw new HttpProblem(409, limitRefusal(vehicleEntity).detail);
    if ((await writer.byIds([id])).length > 0) {
      throw new HttpProblem(409, 'This vehicle was deleted or changed meanwhile. Start again to add it.');
    }
    // Only what the owner said gets a stamp, so what was merely decoded never outranks a correction after a restore.
    const found = { ...decoded, drive: null };
    const corrected = OWNERS_WORD.filter((field) => made.vehicle[field] !== found[field]);
    const stamps = writer.stamped(
      undefined,
      ['nickname', 'odometerUnit', ...corrected],
      made.vehicle,
      await currentEpoch(writer.db),
    );
    const noRoom = await writer.stageIfRoom({ id, entity: 'vehicle', parentId: null, fields: made.vehicle, stamps });
    if (noRoom) throw new HttpProblem(409, noRoom.detail);
    await writer.put({ id: randomUUID(), entity: 'reading', parentId: id, fields: made.reading });
    return { vehicle: { ...made.vehicle, id, odometer }, isNew: true };
  });
}
