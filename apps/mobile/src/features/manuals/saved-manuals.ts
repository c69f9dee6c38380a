import type { LocalStore, OpenAccount } from '@companion/client';
import { manualListSchema, manualSchema, type Manual } from '@companion/domain';

const LIST_KEY = 'manuals';

export interface SavedManual extends Manual {
  /** Its name among the account's files, once it is downloaded. */
  localPath?: string;
  downloadedAt?: string;
  /** The server no longer lists it, so the download cannot be repeated. */
  withdrawn?: boolean;
}

/** What is named after the vehicle is deleted with it. */
export function namePrefix(vehicleId: string): string {
  return `${vehicleId}.manual-`;
}

/** Also the key under which a download's details are kept. */
export function fileNameOf({ vehicleId, id }: Manual): string {
  return `${namePrefix(vehicleId)}${id}.pdf`;
}

async function readDownloads(store: LocalStore, vehicleId: string): Promise<SavedManual[]> {
  const downloads: SavedManual[] = [];
  for (const localPath of await store.files.list()) {
    const kept = localPath.startsWith(namePrefix(vehicleId)) && (await store.kept(vehicleId, localPath, manualSchema));
    if (kept) downloads.push({ ...kept.value, localPath, downloadedAt: kept.savedAt });
  }
  return downloads;
}

/** The last list that the server gave, then any download that it lacks. Null until there has been a list. */
export async function readSavedManuals(store: LocalStore, vehicleId: string): Promise<SavedManual[] | null> {
  const listed = (await store.kept(vehicleId, LIST_KEY, manualListSchema))?.value.manuals;
  if (!listed) return null;
  const downloads = await readDownloads(store, vehicleId);
  const withdrawn = downloads.filter(({ id }) => !listed.some((manual) => manual.id === id));
  return [
    ...listed.map((manual) => ({ ...downloads.find(({ id }) => id === manual.id), ...manual })),
    ...withdrawn.map((manual) => ({ ...manual, withdrawn: true })),
  ];
}

export async function refreshManuals({ api, store }: OpenAccount, vehicleId: string): Promise<void> {
  await store.keep(vehicleId, LIST_KEY, await api.listManuals({ params: { id: vehicleId } }));
}

export async function removeDownload(store: LocalStore, manual: Manual): Promise<void> {
  await store.files.remove(fileNameOf(manual));
  await store.keep(manual.vehicleId, fileNameOf(manual), undefined);
}
