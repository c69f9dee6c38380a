import {
  DECODED_DETAILS,
  editBetween,
  hasFile,
  judgeChange,
  judgeFields,
  limitRefusal,
  newVehicleFields,
  pickFields,
  rulesOf,
  SYNC_PROTOCOL,
  vehicleEntity,
  vinSchema,
  writableFields,
  type DecodedVin,
  type EntityName,
  type Fields,
  type FieldValues,
  type OfferedRow,
  type OfferOutcome,
  type RowChange,
  type SyncedRow,
  type Verdict,
} from '@companion/domain';
import type { ServerContext } from '../../feature.ts';
import { decodeVin } from '../vin/index.ts';
import type { AccountWriter } from './account-writer.ts';
import { mergeOffer, readOffer } from './merge-offer.ts';
import { readStamps, writeStamps } from './stamps.ts';
import { needsLaterServer } from './timeline.ts';

type Outcome = Omit<OfferOutcome, 'rowId'>;

const NOT_VALID = { refusal: { reason: 'invalid', detail: 'The server could not take this back.' } } as const;
const DEALERS_OWN = {
  refusal: {
    reason: 'readOnly',
    detail: 'The server no longer has this entry from a dealer. Ask the dealer about it.',
  },
} as const;

async function mergeInto(writer: AccountWriter, row: SyncedRow, offer: OfferedRow): Promise<Outcome> {
  const rules = rulesOf(row.entity);
  if (!rules || !row.fields || !offer.fields || rules.isReadOnly?.(row.fields)) return {};
  const merged = mergeOffer(rules, { ...row, fields: row.fields }, { ...offer, fields: offer.fields });
  if (!merged) return {};
  const { leftOut, ...content } = merged;
  const noRoom = await writer.stageIfRoom({ ...row, ...content });
  if (!noRoom) return { leftOut };
  return { leftOut: { ...noRoom, fields: { ...editBetween(rules, row.fields, merged.fields), ...leftOut?.fields } } };
}

async function addBack(writer: AccountWriter, offer: OfferedRow, verdict: Verdict): Promise<Outcome> {
  if (verdict.refusal) return verdict;
  const { fields } = verdict;
  const read = readOffer(rulesOf(offer.entity as EntityName), { ...offer, fields: offer.fields ?? {} });
  const stamps = writeStamps(read.stamps, fields ?? {});
  return { refusal: (await writer.stageIfRoom({ ...offer, fields, stamps })) ?? undefined };
}

/** What decoding gives for the details that a vehicle lacks, except those that its owner has emptied. */
export function undecidedDetails(
  vehicle: Fields<'vehicle'>,
  stamps: string | undefined,
  decoded: DecodedVin,
): FieldValues {
  const undecided = DECODED_DETAILS.filter((field) => vehicle[field] === null && !readStamps(stamps).byPath[field]);
  return pickFields(decoded, undecided);
}

/** The VIN is decoded again, so an offer gets in only what adding the vehicle would. */
async function takeVehicle(context: ServerContext, writer: AccountWriter, offer: OfferedRow): Promise<Outcome> {
  const claimed = vehicleEntity.schema.safeParse(offer.fields).data;
  const vin = vinSchema.safeParse(claimed?.vin).data;
  if (!claimed || !vin || offer.parentId !== null) return NOT_VALID;
  await writer.saveStaged();
  const garage = await writer.list('vehicle', null);
  const twin = await writer.find(garage.find((vehicle) => vehicle.vin === vin)?.id ?? null);
  if (twin) return { ...(await mergeInto(writer, twin, offer)), sameAs: twin.id };
  if (garage.length >= vehicleEntity.maxPerParent) return { refusal: limitRefusal(vehicleEntity) };

  const { profile, now } = context;
  const wanted = { ...claimed, id: offer.id, vin, odometer: 0 };
  const decoded = decodeVin(vin, profile, now());
  const made = newVehicleFields(wanted, decoded, profile, new Date(claimed.createdAt));
  if (made.refusal !== undefined) return { refusal: { reason: 'invalid', detail: made.refusal } };
  const { make, model } = made.vehicle;
  const edit = { ...writableFields(offer), ...undecidedDetails(claimed, offer.stamps, decoded), make, model };
  return addBack(writer, offer, judgeFields(vehicleEntity, edit, made.vehicle));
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
    const isOfLaterRelease = !rulesOf(row?.entity ?? offer.entity);
    if (isOfLaterRelease || !judgeChange(change('delete'), around).refusal) await writer.erase(offer);
    return {};
  }
  if (row) return row.entity === offer.entity ? mergeInto(writer, row, offer) : NOT_VALID;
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
  // An older phone hands back a later release's rows too, and this one would strip or refuse them.
  if (offers.some(({ stamps }) => readStamps(stamps).protocol > SYNC_PROTOCOL)) throw needsLaterServer();
  await writer.preload(offers.flatMap(({ id, parentId }) => [id, parentId]));
  const lacksBytes = new Set(await writer.withoutBytes(offers.filter(hasFile).map(({ id }) => id)));

  const outcomes: OfferOutcome[] = [];
  for (const offer of offers) {
    const outcome = await takeOffer(context, writer, offer);
    const wantsFile = lacksBytes.has(offer.id) && Boolean((await writer.find(offer.id))?.fields);
    outcomes.push({ rowId: offer.id, ...outcome, ...(wantsFile && { wantsFile }) });
  }
  return outcomes;
}
