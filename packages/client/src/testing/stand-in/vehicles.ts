import {
  currentOdometer,
  newVehicleFields,
  sampleProfile,
  UNKNOWN_VIN,
  type DecodedVin,
  type Powertrain,
  type vehicleEndpoints,
} from '@companion/domain';
import type { StandInCalls } from './calls.ts';
import { refuse } from './world.ts';

export const CANNED_VINS = {
  jeep2016: '1C4RJFBGXGC300123',
  ram2011: '1D7RB1GP5BS500100',
  electricFiat: '3C3CFFGE4FT500100',
  dieselRam: '3C6UR5DL9JG200100',
  hybridJeep: '1C4JJXP68MW700100',
  dodge2009: '1B3LC56B99N561809',
  newerThanData: '1C4ZZZZZ1VC300123',
};

function known(
  year: number,
  make: string,
  model: string,
  powertrain: Powertrain,
  engine: string | null,
  body: string,
): DecodedVin {
  return { ...UNKNOWN_VIN, year, make, model, powertrain, engine, body, supported: true };
}

const DECODED: Record<string, Partial<DecodedVin>> = {
  [CANNED_VINS.jeep2016]: {
    ...known(2016, 'Jeep', 'Grand Cherokee', 'gasoline', '3.6L 6-cylinder', 'SUV'),
    trim: 'Limited',
  },
  [CANNED_VINS.ram2011]: known(2011, 'Ram', '1500', 'gasoline', '4.7L 8-cylinder', 'Pickup'),
  [CANNED_VINS.electricFiat]: known(2015, 'Fiat', '500e', 'electric', null, 'Hatchback'),
  [CANNED_VINS.dieselRam]: known(2018, 'Ram', '2500', 'diesel', '6.7L 6-cylinder', 'Pickup'),
  [CANNED_VINS.hybridJeep]: known(2021, 'Jeep', 'Wrangler', 'hybrid', '2.0L 4-cylinder', 'SUV'),
  [CANNED_VINS.dodge2009]: { year: 2009, make: 'Dodge', model: 'Avenger' },
  [CANNED_VINS.newerThanData]: { year: 2027, supported: true, possibleMakes: ['Chrysler', 'Dodge', 'Jeep'] },
};

const decode = (vin: string): DecodedVin => ({ ...UNKNOWN_VIN, ...DECODED[vin] });

export const vehicleCalls: StandInCalls<typeof vehicleEndpoints> = {
  decodeVin: ({ params }) => decode(params.vin),
  listSampleVins: () => ({
    vins: [{ vin: CANNED_VINS.ram2011, vehicle: '2011 Ram 1500', shows: 'Parts not yet available' }],
  }),
  addVehicle({ world, account, body }) {
    const existing = account.list('vehicle', null).find(({ vin }) => vin === body.vin);
    if (existing) {
      const entries = [...account.list('reading', existing.id), ...account.list('record', existing.id)];
      return { ...existing, odometer: currentOdometer(entries, existing.odometerUnit).value };
    }
    const made = newVehicleFields(body, decode(body.vin), sampleProfile, world.now());
    if (made.refusal !== undefined) return refuse(422, made.refusal);
    account.put({ id: body.id, entity: 'vehicle', parentId: null, fields: made.vehicle });
    account.put({ id: crypto.randomUUID(), entity: 'reading', parentId: body.id, fields: made.reading });
    return { ...made.vehicle, id: body.id, odometer: body.odometer };
  },
};
