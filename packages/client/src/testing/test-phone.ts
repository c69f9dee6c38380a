import type { NewVehicle } from '@companion/domain';
import { createApi, type Transport } from '../api/api.ts';
import { openAccount, type OpenAccount } from '../session/open-account.ts';
import { readToken } from '../session/session-state.ts';
import { memoryDevice, type MemoryDevice } from './memory-device.ts';
import { CANNED_VINS } from './stand-in/vehicles.ts';

export async function guestToken(transport: Transport): Promise<string> {
  return (await createApi(transport, { token: () => null }).startSession({ body: { guest: true } })).token;
}

/** The real client, signed in with `token`. Close it when the test ends. */
export function testPhone(transport: Transport, token: string, device: MemoryDevice = memoryDevice()): OpenAccount {
  return openAccount(
    readToken(token)?.accountId ?? '',
    createApi(transport, { token: () => token }),
    device,
    () => true,
  );
}

/** A 2016 Jeep at 29,700 mi, unless told otherwise. */
export function testVehicle(changes: Partial<NewVehicle> = {}): NewVehicle {
  const usual = { vin: CANNED_VINS.jeep2016, nickname: 'Daily', odometer: 29_700, odometerUnit: 'mi' } as const;
  return { id: crypto.randomUUID(), ...usual, ...changes };
}

export async function addTestVehicle(phone: OpenAccount, changes: Partial<NewVehicle> = {}): Promise<string> {
  return (await phone.online((api) => api.addVehicle({ body: testVehicle(changes) }))).id;
}
