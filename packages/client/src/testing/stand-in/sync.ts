import { judgeChange, SYNC_PROTOCOL, type Refusal, type RowChange, type syncEndpoints } from '@companion/domain';
import type { StandInCalls } from './calls.ts';
import { refuse, type StandInAccount } from './world.ts';

function apply(account: StandInAccount, change: RowChange): Refusal | null {
  const { rowId: id, entity, parentId } = change;
  const row = account.rows.get(id);
  const siblingCount = account.liveUnder(parentId).filter((sibling) => sibling.entity === entity).length;
  const verdict = judgeChange(change, { row, parent: account.rows.get(parentId ?? ''), siblingCount });
  if (verdict.refusal) return verdict.refusal;
  account.put({ id, entity, parentId, ...row, fields: verdict.fields });
  return null;
}

export const syncCalls: StandInCalls<typeof syncEndpoints> = {
  sync({ account, body }) {
    const outcomes = body.changes.map((change) => {
      if (!account.receipts.has(change.id)) account.receipts.set(change.id, apply(account, change));
      return { changeId: change.id, refusal: account.receipts.get(change.id) ?? null };
    });
    const all = [...account.rows.values()];
    const wanted = new Set([
      ...all.filter(({ version }) => version > body.cursor).map(({ id }) => id),
      ...body.changes.flatMap(({ rowId, parentId }) => [rowId, parentId]),
    ]);
    // A set's iterator reaches what is added along the way, so this takes in grandparents too.
    for (const id of wanted) wanted.add(account.rows.get(id ?? '')?.parentId ?? null);
    const rows = all.filter(({ id }) => wanted.has(id));
    const lackedFiles = body.movedFiles.filter((id) => !account.files.has(id));
    const standing = { protocol: SYNC_PROTOCOL, epoch: 'first', mark: 'first', restored: false };
    return { ...standing, cursor: account.counter, latest: account.counter, outcomes, rows, lackedFiles };
  },
  offerRows: () => refuse(409, 'The stand-in API has no backups, so it asks for no rows.'),
  uploadFile({ account, params, body }) {
    if (!account.rows.get(params.id)?.fields) refuse(404, 'This photo was not found.');
    account.files.set(params.id, body);
  },
  downloadFile: ({ account, params }) => account.files.get(params.id) ?? refuse(404, 'This photo was not found.'),
};
