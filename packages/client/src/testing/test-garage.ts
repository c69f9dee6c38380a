import type { NewFields, NewVehicle, OwnerRow } from '@companion/domain';
import type { OpenAccount } from '../session/open-account.ts';
import { memoryDevice, type MemoryDevice } from './memory-device.ts';
import { createStandIn, type StandIn } from './stand-in/stand-in.ts';
import { addTestVehicle, guestToken, testPhone } from './test-phone.ts';

export interface TestGarage {
  backend: StandIn;
  token: string;
  device: MemoryDevice;
  phone: OpenAccount;
  vehicle: OwnerRow<'vehicle'>;
  /** An oil change on 1 March, unless told otherwise. */
  addRecord(odometer: number, more?: Partial<NewFields<'record'>>): Promise<string>;
}

export const TEST_DAY = '2026-03-02';

/** One vehicle on a phone that has since gone offline. */
export async function offlineGarage(changes: Partial<NewVehicle> = {}): Promise<TestGarage> {
  const now = (): Date => new Date(`${TEST_DAY}T12:00:00`);
  const backend = createStandIn(now);
  const device = memoryDevice(now);
  const token = await guestToken(backend.transport);
  const phone = testPhone(backend.transport, token, device);
  const vehicle = await phone.store.get('vehicle', await addTestVehicle(phone, changes));
  if (!vehicle) throw new Error('The vehicle was not added.');
  backend.behave('offline');
  const usual = { date: '2026-03-01', odometerUnit: vehicle.odometerUnit, serviceTypes: ['oil_change'] };
  const addRecord: TestGarage['addRecord'] = (odometer, more) =>
    phone.store.edit((editor) => editor.create('record', vehicle.id, { ...usual, odometer, ...more }));
  return { backend, token, device, phone, vehicle, addRecord };
}
