import type { Fields, OwnerRow } from '@companion/domain';
import { useState } from 'react';
import { toBase64 } from '@/device/base64';
import { newId, sha256Hex } from '@/device/ids';
import type { PreparedPhoto } from '@/device/photos';

interface ReceiptDraft {
  id: string;
  bytes: Uint8Array;
  uri: string;
  fields: Fields<'receiptPhoto'>;
}

export interface ReceiptChanges {
  added: ReceiptDraft[];
  removedIds: string[];
}

export interface ReceiptDrafts extends ReceiptChanges {
  shown: { id: string; width: number; height: number; uri?: string }[];
  add(photo: PreparedPhoto): Promise<void>;
  remove(id: string): Promise<void>;
}

/** Receipts wait for Save like the rest of the form, so closing it leaves the record as it was. */
export function useReceiptDrafts(saved: OwnerRow<'receiptPhoto'>[]): ReceiptDrafts {
  const [drafts, setDrafts] = useState<ReceiptDraft[]>([]);
  const [removedIds, setRemovedIds] = useState<string[]>([]);
  const isKept = ({ id }: { id: string }): boolean => !removedIds.includes(id);
  const added = drafts.filter(isKept);
  return {
    added,
    removedIds,
    shown: [...saved.filter(isKept), ...added.map(({ id, uri, fields }) => ({ id, uri, ...fields }))],
    async add({ bytes, width, height }) {
      const file = { sha256: await sha256Hex(bytes), sizeBytes: bytes.length };
      const fields = { ...file, width, height, takenAt: new Date().toISOString() };
      const draft = { id: newId(), bytes, uri: `data:image/jpeg;base64,${toBase64(bytes)}`, fields };
      setDrafts((earlier) => [...earlier, draft]);
    },
    remove: async (id) => setRemovedIds((earlier) => [...earlier, id]),
  };
}
