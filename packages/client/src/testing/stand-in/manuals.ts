import { manualUrl, type manualEndpoints } from '@companion/domain';
import type { StandInCalls } from './calls.ts';
import { refuse } from './world.ts';

const SIGNATURE = '%PDF-';
const MANUALS = [
  { id: 'a'.repeat(64), title: "Owner's manual", sizeBytes: 1_200_000 },
  { id: 'b'.repeat(64), title: 'Warranty guide', sizeBytes: 40_000 },
];

/** No real PDF, but a part that is lost or out of place shows. */
function byteAt(place: number): number {
  return place < SIGNATURE.length ? SIGNATURE.charCodeAt(place) : place % 251;
}

export const manualCalls: StandInCalls<typeof manualEndpoints> = {
  listManuals({ account, params }) {
    const vehicleId = account.vehicle(params.id).id;
    return { manuals: MANUALS.map((manual) => ({ ...manual, vehicleId, url: manualUrl(manual.id), sample: true })) };
  },
  readManual({ params, query: { offset, length } }) {
    const { sizeBytes } = MANUALS.find(({ id }) => id === params.id) ?? refuse(404, 'This manual was not found.');
    if (offset >= sizeBytes) refuse(416, 'The offset is past the end of the manual.');
    return new Uint8Array(Math.min(length, sizeBytes - offset)).map((_, index) => byteAt(offset + index));
  },
};
