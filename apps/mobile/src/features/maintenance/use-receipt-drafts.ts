import type { Fields, OwnerRow } from '@companion/domain';
import { useState } from 'react';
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

const BYTES_PER_CALL = 8_192;

function dataUriOf(jpeg: Uint8Array): string {
  let binary = '';
  for (let at = 0; at < jpeg.length; at += BYTES_PER_CALL) {
    binary += String.fromCharCode(...jpeg.subarray(at, at + BYTES_PER_CALL));
  }
  return `data:image/jpeg;base64,${btoa(binary)}`;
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
      const draft = { id: newId(), bytes, uri: dataUriOf(bytes), fields };
      setDrafts((earlier) => [...earlier, draft]);
    },
    remove: async (id) => setRemovedIds((earlier) => [...earlier, id]),
  };
}
