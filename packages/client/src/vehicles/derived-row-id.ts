import { rulesOf, type EntityName, type Fields } from '@companion/domain';
import type { DevicePorts } from '../ports.ts';

/** A version 8 UUID that every phone derives alike from `name`, so two that make the row offline end with one. */
export async function derivedRowId(device: Pick<DevicePorts, 'sha256Hex'>, name: string): Promise<string> {
  const hex = await device.sha256Hex(new TextEncoder().encode(name));
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20, 32)}`;
}

/** The id of the one row under a parent that has these fields' subject, for an entity that has subjects. */
export function subjectRowId<Name extends EntityName>(
  device: Pick<DevicePorts, 'sha256Hex'>,
  entity: Name,
  parentId: string | null,
  fields: Partial<Fields<Name>>,
): Promise<string> {
  return derivedRowId(device, `${parentId} ${rulesOf(entity).subjectOf?.(fields)}`);
}
