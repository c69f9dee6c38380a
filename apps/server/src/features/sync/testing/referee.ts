import assert from 'node:assert/strict';
import type { NotSyncedItem } from '@companion/client';
import {
  isGroup,
  partsOf,
  pathsDownTo,
  stepsOf,
  valueAt,
  type OfferOutcome,
  type RowChange,
  type SyncedRow,
  type SyncReply,
} from '@companion/domain';

type Row = Omit<SyncedRow, 'version'>;

/** Every edit writes a text of its own, so a value names the edit that it came from. */
const isMark = (value: unknown): value is string => typeof value === 'string' && value.startsWith('#');

interface Edit {
  phone: number;
  rowId: string;
  path: string;
  /** Left out where a list member was removed. */
  mark?: string;
}

/** What a path was last given: a mark, a witness, or the removal of one. */
interface Applied {
  rowId: string;
  path: string;
  value: string | boolean;
}

const witnessOf = (path: string): string | undefined => /^witnesses\/\w+/.exec(path)?.[0];

function appliedAt(path: string, value: unknown): [string, Applied['value']][] {
  if (isMark(value)) return [[path, value]];
  const below = [...(partsOf(value) ?? [])].flatMap(([key, part]) => appliedAt(`${path}/${key}`, part));
  return witnessOf(path) === path ? [[path, isGroup(value)], ...below] : below;
}

/** Knows what one account's owners did and what the server answered, and from that alone what must be true. */
export class Referee {
  /** The changes that the database has met. A restore takes it back to the backup's. */
  receipts = new Set<string>();
  readonly #edits: Edit[] = [];
  readonly #appliedMarks = new Set<string>();
  readonly #lastApplied = new Map<string, Applied>();
  readonly #appliedThisEpoch = new Set<string>();
  readonly #erasedThisEpoch = new Set<string>();
  readonly #acknowledged = new Set<string>();
  /** Each id, alone and after the phone that deleted it. */
  readonly #removed = new Set<string>();
  /** From a row to its parents, and both ways between two vehicles that were merged. */
  readonly #goesWith = new Map<string, Set<string>>();
  readonly #merged = new Set<string>();

  edited(edit: Edit): void {
    this.#edits.push(edit);
  }

  acknowledged(rowId: string): void {
    this.#acknowledged.add(rowId);
  }

  removed(phone: number, rowId: string): void {
    this.#removed.add(rowId).add(`${phone} ${rowId}`);
  }

  link(rowId: string, otherId: string | null): void {
    if (otherId) this.#goesWith.set(rowId, new Set([...(this.#goesWith.get(rowId) ?? []), otherId]));
  }

  restored(receipts: Set<string>): void {
    this.receipts = new Set(receipts);
    this.#appliedThisEpoch.clear();
    this.#erasedThisEpoch.clear();
  }

  /** A call to add a vehicle that arrives again after a restore makes it anew, and so is the last to set its nickname. */
  sawVehicle({ id, nickname }: { id: string; nickname: string }): void {
    if (!isMark(nickname)) this.#lastApplied.delete(`${id} nickname`);
  }

  sawOffers(outcomes: OfferOutcome[]): void {
    for (const { rowId, sameAs } of outcomes) {
      if (!sameAs) continue;
      this.link(rowId, sameAs);
      this.link(sameAs, rowId);
      this.#merged.add(rowId).add(sameAs);
    }
  }

  sawSync(changes: RowChange[], { outcomes }: SyncReply): void {
    outcomes.forEach(({ changeId, refusal }, at) => {
      const { action, rowId, fields } = changes[at] as RowChange;
      if (this.receipts.has(changeId)) return;
      this.receipts.add(changeId);
      if (refusal) return;
      if (action === 'delete') this.#erasedThisEpoch.add(rowId);
      else this.acknowledged(rowId);
      for (const [changed, given] of Object.entries(fields)) {
        const isWhole = action === 'update' && !changed.includes('/') && partsOf(given);
        assert(!isWhole, `an edit carried all of ${changed}, with values that its owner did not change`);
        for (const [key, { rowId: id, path }] of this.#lastApplied) {
          if (id === rowId && pathsDownTo(path).includes(changed)) this.#lastApplied.delete(key);
        }
        for (const [path, value] of appliedAt(changed, given)) {
          if (isMark(value)) this.#appliedMarks.add(value);
          else if (action === 'create') continue;
          this.#lastApplied.set(`${rowId} ${path}`, { rowId, path, value });
          this.#appliedThisEpoch.add(`${rowId} ${path}`);
        }
      }
    });
  }

  /** Holds after every call. */
  checkServer(rows: Row[], fieldKeys: Iterable<string> = this.#appliedThisEpoch): void {
    const byId = new Map(rows.map((row) => [row.id, row]));
    for (const { id, parentId, fields } of rows) {
      if (!fields) this.#erasedThisEpoch.add(id);
      else assert(!this.#erasedThisEpoch.has(id), 'a deleted row returned');
      if (fields && parentId) assert(byId.get(parentId)?.fields, 'a row outlived its parent');
    }
    const vins = rows.flatMap(({ fields }) => fields?.vin ?? []);
    assert.equal(new Set(vins).size, vins.length, 'a VIN is in the account twice');
    for (const key of fieldKeys) {
      const applied = this.#lastApplied.get(key);
      const fields = applied && !this.#merged.has(applied.rowId) && byId.get(applied.rowId)?.fields;
      if (!applied || !fields) continue;
      const { rowId, path, value } = applied;
      const witness = witnessOf(path);
      // A removal beats an edit, also one that came after a restore had undone it for a while.
      if (witness && witness !== path && this.#lastApplied.get(`${rowId} ${witness}`)?.value === false) continue;
      const found = valueAt(fields, stepsOf(path));
      assert.equal(witness === path ? isGroup(found) : found, value, `the last edit to arrive at ${path} did not win`);
    }
  }

  /** Holds once every phone has synced. `held` has all that was ever in a "Not synced" list. */
  checkEnd(rows: Row[], held: NotSyncedItem[]): void {
    const heldIds = new Set(held.flatMap((item) => (item.action === 'create' ? item.rows.map(({ id }) => id) : [])));
    // A row that the owner put back from the list carries the values that it was held with.
    const heldPaths = new Set(
      held.flatMap(({ rowId, fields }) => Object.keys(fields).map((path) => `${rowId} ${path}`)),
    );
    const isHeld = ({ rowId, path }: Applied): boolean =>
      heldIds.has(rowId) || pathsDownTo(path).some((above) => heldPaths.has(`${rowId} ${above}`));
    this.checkServer(
      rows,
      [...this.#lastApplied].flatMap(([key, applied]) => (isHeld(applied) ? [] : key)),
    );
    const live = new Set(rows.filter(({ fields }) => fields).map(({ id }) => id));
    for (const id of this.#removed) assert(!live.has(id), 'a delete was lost');
    for (const id of this.#acknowledged) {
      const isKept = [...this.#relatives(id)].some((other) => this.#removed.has(other)) || heldIds.has(id);
      const twins = this.#merged.has(id) ? this.#relatives(id) : [id];
      assert(isKept || [...twins].some((twin) => live.has(twin)), 'an acknowledged row was lost');
    }
    const shown = JSON.stringify(held);
    this.#edits.forEach(({ phone, rowId, path, mark }, at) => {
      if (!mark || this.#appliedMarks.has(mark) || shown.includes(`"${mark}"`)) return;
      const later = this.#edits.slice(at + 1).filter((edit) => edit.phone === phone);
      const isOverwritten = later.some(
        (edit) => this.#relatives(rowId).has(edit.rowId) && pathsDownTo(path).includes(edit.path),
      );
      const isWithdrawn = [...this.#relatives(rowId)].some((id) => this.#removed.has(`${phone} ${id}`));
      assert(isOverwritten || isWithdrawn, `edit ${mark} was neither applied nor visibly refused`);
    });
  }

  #relatives(id: string): Set<string> {
    const found = new Set([id]);
    for (const next of found) for (const other of this.#goesWith.get(next) ?? []) found.add(other);
    return found;
  }
}
