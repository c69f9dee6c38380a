import {
  currentOdometer,
  newVehicleFields,
  sampleProfile,
  type DecodedVin,
  type vehicleEndpoints,
} from '@companion/domain';
import type { StandInCalls } from './calls.ts';
import { refuse } from './world.ts';

export const CANNED_VINS = {
  jeep2016: '1C4RJFBGXGC300123',
  ram2011: '1D7RB1GP5BS500100',
  dodge2009: '1B3LC56B99N561809',
  newerThanData: '1C4ZZZZZ1VC300123',
};

const UNKNOWN: DecodedVin = { year: null, make: null, model: null, trim: null, supported: false, possibleMakes: [] };

const DECODED: Record<string, Partial<DecodedVin>> = {
  [CANNED_VINS.jeep2016]: { year: 2016, make: 'Jeep', model: 'Grand Cherokee', trim: 'Limited', supported: true },
  [CANNED_VINS.ram2011]: { year: 2011, make: 'Ram', model: '1500', supported: true },
  [CANNED_VINS.dodge2009]: { year: 2009, make: 'Dodge', model: 'Avenger' },
  [CANNED_VINS.newerThanData]: { year: 2027, supported: true, possibleMakes: ['Chrysler', 'Dodge', 'Jeep'] },
};

const decode = (vin: string): DecodedVin => ({ ...UNKNOWN, ...DECODED[vin] });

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
