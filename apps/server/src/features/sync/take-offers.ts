import {
  judgeChange,
  judgeFields,
  limitRefusal,
  newVehicleFields,
  pickFields,
  rulesOf,
  vehicleEntity,
  vinSchema,
  withCompanionFields,
  writableFields,
  type OfferedRow,
  type OfferOutcome,
  type RowChange,
  type SyncedRow,
  type Verdict,
} from '@companion/domain';
import type { ServerContext } from '../../feature.ts';
import { decodeVin } from '../vin/index.ts';
import type { AccountWriter } from './account-writer.ts';
import { readStamps } from './epochs.ts';

type Outcome = Omit<OfferOutcome, 'rowId'>;

const NOT_VALID = { refusal: { reason: 'invalid', detail: 'The server could not take this back.' } } as const;
const DEALERS_OWN = {
  refusal: {
    reason: 'readOnly',
    detail: 'The server no longer has this entry from a dealer. Ask the dealer about it.',
  },
} as const;

/** The stamps of those fields that the offer has and the owner may write. */
function offeredStamps(offer: OfferedRow): [string, number][] {
  const writable = writableFields(offer);
  return Object.entries(readStamps(offer.stamps)).filter(([name]) => Object.hasOwn(writable, name));
}

/** Takes each field that was edited later than the server's, so the order in which phones return does not matter. */
async function mergeInto(writer: AccountWriter, row: SyncedRow, offer: OfferedRow): Promise<void> {
  const rules = rulesOf(row.entity);
  const stamps = readStamps(row.stamps);
  const newer = offeredStamps(offer).filter(([name, stamp]) => stamp > (stamps[name] ?? 0));
  if (!rules || !row.fields || rules.isReadOnly?.(row.fields) || newer.length === 0) return;
  const later = Object.fromEntries(newer);
  const taken = pickFields(offer.fields, withCompanionFields(rules, Object.keys(later)));
  const verdict = judgeFields(rules, taken, row.fields);
  if (verdict.refusal) return;
  await writer.stageIfRoom({ ...row, fields: verdict.fields, stamps: JSON.stringify({ ...stamps, ...later }) });
}

async function addBack(writer: AccountWriter, offer: OfferedRow, verdict: Verdict): Promise<Outcome> {
  if (verdict.refusal) return verdict;
  const stamps = JSON.stringify(Object.fromEntries(offeredStamps(offer)));
  return { refusal: (await writer.stageIfRoom({ ...offer, fields: verdict.fields, stamps })) ?? undefined };
}

/** The VIN is decoded again, so an offer gets in only what adding the vehicle would. */
async function takeVehicle(context: ServerContext, writer: AccountWriter, offer: OfferedRow): Promise<Outcome> {
  const claimed = vehicleEntity.schema.safeParse(offer.fields).data;
  const vin = vinSchema.safeParse(claimed?.vin).data;
  if (!claimed || !vin || offer.parentId !== null) return NOT_VALID;
  await writer.saveStaged();
  const garage = await writer.list('vehicle', null);
  const twin = await writer.find(garage.find((vehicle) => vehicle.vin === vin)?.id ?? null);
  if (twin) return mergeInto(writer, twin, offer).then(() => ({ sameAs: twin.id }));
  if (garage.length >= vehicleEntity.maxPerParent) return { refusal: limitRefusal(vehicleEntity) };

  const { profile, now } = context;
  const wanted = { ...claimed, id: offer.id, vin, odometer: 0 };
  const made = newVehicleFields(wanted, decodeVin(vin, profile, now()), profile, new Date(claimed.createdAt));
  if (made.refusal !== undefined) return { refusal: { reason: 'invalid', detail: made.refusal } };
  return addBack(writer, offer, judgeFields(vehicleEntity, writableFields(offer), made.vehicle));
}

async function takeOffer(context: ServerContext, writer: AccountWriter, offer: OfferedRow): Promise<Outcome> {
  const around = await writer.surroundings(offer);
  const { row, parent } = around;
  const change = (action: RowChange['action']): RowChange => ({
    ...offer,
    action,
    rowId: offer.id,
    fields: writableFields(offer),
  });
  // A delete wins, whether it came before the restore or after.
  if (!offer.fields || (!row && parent?.fields === null)) {
    if (!judgeChange(change('delete'), around).refusal) await writer.erase(offer);
    return {};
  }
  if (row) return row.entity === offer.entity ? mergeInto(writer, row, offer).then(() => ({})) : NOT_VALID;
  if (offer.entity === 'vehicle') return takeVehicle(context, writer, offer);
  const rules = rulesOf(offer.entity);
  const claimed = rules?.schema.safeParse(offer.fields).data;
  if (claimed && rules?.isReadOnly?.(claimed)) return DEALERS_OWN;
  return addBack(writer, offer, judgeChange(change('create'), around));
}

/** Merges a phone's copy of its rows into a restored account. Repeating it changes nothing, so it needs no receipts. */
export async function takeOffers(
  context: ServerContext,
  writer: AccountWriter,
  offers: OfferedRow[],
): Promise<OfferOutcome[]> {
  await writer.preload(offers.flatMap(({ id, parentId }) => [id, parentId]));
  const photoIds = offers.filter(({ entity }) => rulesOf(entity)?.hasFile).map(({ id }) => id);
  const files = writer.db.selectFrom('ownerFiles').select('rowId').where('accountId', '=', writer.accountId);
  const stored = photoIds.length > 0 ? await files.where('rowId', 'in', photoIds).execute() : [];
  const lacksBytes = new Set(photoIds).difference(new Set(stored.map(({ rowId }) => rowId)));

  const outcomes: OfferOutcome[] = [];
  for (const offer of offers) {
    const outcome = await takeOffer(context, writer, offer);
    const wantsFile = lacksBytes.has(offer.id) && Boolean((await writer.find(offer.id))?.fields);
    outcomes.push({ rowId: offer.id, ...outcome, ...(wantsFile && { wantsFile }) });
  }
  return outcomes;
}
