import type { DevicePorts } from '../ports.ts';

/** A version 8 UUID that every phone derives alike from `name`, so two that make the row offline end with one. */
export async function derivedRowId(device: Pick<DevicePorts, 'sha256Hex'>, name: string): Promise<string> {
  const hex = await device.sha256Hex(new TextEncoder().encode(name));
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20, 32)}`;
}
