import { unreadableFailure, type Api } from '@companion/client';
import type { Manual } from '@companion/domain';

export async function fetchPart(
  api: Api,
  { id, sizeBytes }: Manual,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  const bytes = await api.readManual({ params: { id }, query: { offset, length } });
  // A Wi-Fi login page answers 200 to anything.
  if (bytes.length !== Math.min(length, sizeBytes - offset)) throw unreadableFailure(200);
  return bytes;
}
