import { judgeChange, type Refusal, type RowChange, type SyncReply } from '@companion/domain';
import type { AccountWriter } from './account-writer.ts';

/** Counts each group of siblings once per batch, so a long import takes time in proportion to its length. */
type SiblingCounts = Map<string, number>;

async function applyChange(writer: AccountWriter, change: RowChange, counts: SiblingCounts): Promise<Refusal | null> {
  const { rowId: id, entity } = change;
  const found = await writer.byIds(change.parentId ? [id, change.parentId] : [id]);
  const row = found.find((candidate) => candidate.id === id);
  const parent = found.find((candidate) => candidate.id === change.parentId);
  const isNew = !row && change.action === 'create';
  const siblings = `${entity} ${change.parentId}`;
  const siblingCount = isNew ? (counts.get(siblings) ?? (await writer.count(entity, change.parentId))) : 0;

  const verdict = judgeChange(change, { row, parent, siblingCount });
  if (isNew) counts.set(siblings, siblingCount + (verdict.refusal ? 0 : 1));
  if (verdict.refusal) return verdict.refusal;
  const key = { id, entity, parentId: row ? row.parentId : change.parentId };
  if (verdict.fields) {
    await writer.put({ ...key, fields: verdict.fields });
  } else if (row?.fields !== null) {
    await writer.erase(key);
    counts.clear();
  }
  return null;
}

/** A receipt commits with each change's effect, so a repeat gets the same outcome and does nothing. */
export async function applyChanges(writer: AccountWriter, changes: RowChange[]): Promise<SyncReply['outcomes']> {
  const { db, accountId } = writer;
  const changeIds = changes.map(({ id }) => id);
  const stored = await db
    .selectFrom('changeReceipts')
    .select(['changeId', 'refusal'])
    .where('accountId', '=', accountId)
    .where('changeId', 'in', changeIds)
    .execute();
  const receipts = new Map<string, Refusal | null>(
    stored.map(({ changeId, refusal }) => [changeId, JSON.parse(refusal ?? 'null')]),
  );
  const counts: SiblingCounts = new Map();
  const issued = [];
  for (const change of changes) {
    if (receipts.has(change.id)) continue;
    const refusal = await applyChange(writer, change, counts);
    receipts.set(change.id, refusal);
    issued.push({ accountId, changeId: change.id, refusal: refusal && JSON.stringify(refusal) });
  }
  if (issued.length > 0) await db.insertInto('changeReceipts').values(issued).execute();
  return changeIds.map((changeId) => ({ changeId, refusal: receipts.get(changeId) ?? null }));
}
