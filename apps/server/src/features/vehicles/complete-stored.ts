import { readFields, vehicleEntity, type DecodedVin, type Fields, type SyncedRow } from '@companion/domain';
import type { ServerContext } from '../../feature.ts';
import { AccountRows, undecidedDetails, writeAccount } from '../sync/index.ts';
import { decodeVin } from '../vin/index.ts';

const DONE = { key: 'vehicleDetails', value: 'decoded' };
const ACCOUNTS_AT_ONCE = 500;

/** A decoded model follows the data, as when an electric 500 becomes a 500e. A typed one stays the owner's. */
function naming(vehicle: Fields<'vehicle'>, { make, model, possibleMakes }: DecodedVin): Partial<Fields<'vehicle'>> {
  if (vehicle.modelFromOwner) return { possibleMakes };
  return model && make === vehicle.make ? { model } : {};
}

/** Those of an account's vehicles that decoding adds to, as they should be. */
async function completedRows({ profile, now }: ServerContext, account: AccountRows): Promise<SyncedRow[]> {
  const ids = (await account.list('vehicle', null)).map(({ id }) => id);
  return (await account.byIds(ids)).flatMap((row) => {
    const vehicle = readFields(vehicleEntity, row.fields);
    if (!vehicle) return [];
    const decoded = decodeVin(vehicle.vin, profile, now());
    const added = { ...naming(vehicle, decoded), ...undecidedDetails(vehicle, row.stamps, decoded) };
    const isNews = JSON.stringify({ ...vehicle, ...added }) !== JSON.stringify(vehicle);
    return isNews ? { ...row, fields: { ...row.fields, ...added } } : [];
  });
}

/**
 * Once for a database, decodes again the vehicles that were stored without their details. It is no migration, since it
 * needs the VIN data and goes through sync, which brings the rows to every phone. A run that is cut off can be repeated.
 */
export async function completeStoredVehicles(context: ServerContext): Promise<void> {
  const { db } = context;
  if (await db.selectFrom('installation').select('value').where('key', '=', DONE.key).executeTakeFirst()) return;
  const accounts = db.selectFrom('syncCounters').select('accountId').orderBy('accountId').limit(ACCOUNTS_AT_ONCE);
  for (let last: string | undefined = ''; last !== undefined;) {
    const page: { accountId: string }[] = await accounts.where('accountId', '>', last).execute();
    for (const { accountId } of page) {
      if ((await completedRows(context, new AccountRows(db, accountId))).length === 0) continue;
      // Read again under the account's lock, since another instance may be serving.
      await writeAccount(context, accountId, async (writer) => {
        for (const row of await completedRows(context, writer)) await writer.put(row);
      });
    }
    last = page.at(-1)?.accountId;
  }
  await db
    .insertInto('installation')
    .values(DONE)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
