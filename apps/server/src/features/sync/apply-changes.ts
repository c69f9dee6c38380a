import {
  judgeChange,
  rulesOf,
  SYNC_PROTOCOL,
  type Refusal,
  type RowChange,
  type SyncReply,
  type SyncRequest,
} from '@companion/domain';
import type { AccountWriter } from './account-writer.ts';
import { readStamps } from './stamps.ts';
import { needsLaterServer } from './timeline.ts';
import { pathsSetBy, sparingUnseen } from './whole-values.ts';

/** A repeat is recognised until the account has made this many later changes. */
export const RECEIPTS_KEPT = 50_000;

type Receipts = Map<string, Refusal | null>;

async function applyChange(
  writer: AccountWriter,
  sent: RowChange,
  epoch: string,
  hasChangedUnseen: boolean,
): Promise<Refusal | null> {
  const key = { id: sent.rowId, entity: sent.entity, parentId: sent.parentId };
  const around = await writer.surroundings(key);
  const { fields: stored = null, stamps: earlier } = around.row ?? {};
  const rules = rulesOf(sent.entity);
  const row = stored && { fields: stored, stamps: earlier };
  const isBlind = hasChangedUnseen || sent.action === 'create';
  const change = rules && row && isBlind ? { ...sent, fields: sparingUnseen(rules, sent, row) } : sent;
  const verdict = judgeChange(change, around);
  // What this release takes for a fault may be sound to the later one that wrote the row.
  if (verdict.refusal?.reason === 'invalid' && readStamps(earlier).protocol > SYNC_PROTOCOL) throw needsLaterServer();
  if (verdict.refusal) return verdict.refusal;
  if (!verdict.fields) return writer.erase(key).then(() => null);
  const stamps = writer.stamped(
    earlier,
    pathsSetBy(change.fields, row ?? { fields: null }, verdict.fields),
    verdict.fields,
    epoch,
  );
  return writer.stageIfRoom({ ...key, fields: verdict.fields, stamps });
}

async function findReceipts({ db, accountId }: AccountWriter, changeIds: string[]): Promise<Receipts> {
  const stored = await db
    .selectFrom('changeReceipts')
    .select(['changeId', 'refusal'])
    .where('accountId', '=', accountId)
    .where('changeId', 'in', changeIds)
    .execute();
  return new Map(stored.map(({ changeId, refusal }) => [changeId, JSON.parse(refusal ?? 'null')]));
}

async function keepReceipts({ db, accountId }: AccountWriter, issued: Receipts): Promise<void> {
  const places = db.selectFrom('changeReceipts').select('place').where('accountId', '=', accountId);
  let place = (await places.orderBy('place', 'desc').limit(1).executeTakeFirst())?.place ?? 0;
  const receipts = [...issued].map(([changeId, refusal]) => ({
    accountId,
    changeId,
    place: ++place,
    refusal: refusal && JSON.stringify(refusal),
  }));
  await db.insertInto('changeReceipts').values(receipts).execute();
  if (place <= RECEIPTS_KEPT) return;
  const own = db.deleteFrom('changeReceipts').where('accountId', '=', accountId);
  await own.where('place', '<=', place - RECEIPTS_KEPT).execute();
}

/** A receipt commits with each change's effect, so a repeat gets the same outcome and does nothing. */
export async function applyChanges(
  writer: AccountWriter,
  { changes, cursor }: SyncRequest,
  epoch: string,
): Promise<SyncReply['outcomes']> {
  const changeIds = changes.map(({ id }) => id);
  const earlier = await findReceipts(writer, changeIds);
  await writer.preload(changes.flatMap(({ rowId, parentId }) => [rowId, parentId]));
  const unseen = new Set<string>();
  for (const { rowId } of changes) if (((await writer.find(rowId))?.version ?? 0) > cursor) unseen.add(rowId);
  const issued: Receipts = new Map();
  for (const change of changes) {
    if (earlier.has(change.id) || issued.has(change.id)) continue;
    issued.set(change.id, await applyChange(writer, change, epoch, unseen.has(change.rowId)));
  }
  if (issued.size > 0) await keepReceipts(writer, issued);
  return changeIds.map((changeId) => ({ changeId, refusal: earlier.get(changeId) ?? issued.get(changeId) ?? null }));
}
