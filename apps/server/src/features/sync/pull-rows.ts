import type { SyncedRow, SyncReply, SyncRequest } from '@companion/domain';
import type { AccountRows } from './account-rows.ts';

async function withParents(account: AccountRows, page: SyncedRow[], alsoIds: (string | null)[]): Promise<SyncedRow[]> {
  const rows = [...page];
  const asked = new Set<string | null>([null, ...page.map(({ id }) => id)]);
  let wanted = [...alsoIds, ...page.map(({ parentId }) => parentId)];
  while (wanted.length > 0) {
    const missing = [...new Set(wanted)].filter((id): id is string => !asked.has(id));
    for (const id of missing) asked.add(id);
    const found = await account.byIds(missing);
    rows.push(...found);
    wanted = found.map(({ parentId }) => parentId);
  }
  return rows;
}

/**
 * Takes no lock. The counter was read first: whatever is numbered up to it is committed, and a row that changes
 * meanwhile moves past it, to a later page.
 */
export async function pullRows(
  account: AccountRows,
  { cursor, changes }: SyncRequest,
  counter: number,
): Promise<Pick<SyncReply, 'cursor' | 'rows'>> {
  const { rows, reached } = counter > cursor ? await account.page(cursor, counter) : { rows: [], reached: counter };
  const named = changes.flatMap(({ rowId, parentId }) => [rowId, parentId]);
  return { cursor: reached, rows: await withParents(account, rows, named) };
}
