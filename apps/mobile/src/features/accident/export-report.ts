import { readPolicy, type OpenAccount } from '@companion/client';
import { accidentReportHtml, DRIVER_ROW_ID, formatSceneTime, SHOT_TITLES } from '@companion/domain';
import { zipSync } from 'fflate';
import { accountFileUri } from '@/device/files';
import { sharePdf } from '@/device/pdf';
import { scaledPhoto } from '@/device/photos';
import { shareFile } from '@/device/share';
import type { Draft } from './use-draft';
import { readPhotos } from './queries';

// Sharp at half a page, and small enough for twenty to go by email.
const PRINTED_LONG_EDGE = 1100;

function fileName({ report }: Draft): string {
  return `Accident ${formatSceneTime(report).replace(/,| at .*/g, '')}`;
}

export async function shareReportPdf({ id: accountId, store }: OpenAccount, draft: Draft): Promise<void> {
  const { report, vehicle } = draft;
  const photos = [];
  for (const photo of await readPhotos(store, report.id)) {
    const uri = await accountFileUri(accountId, photo.id);
    photos.push({ ...photo, dataUri: uri && (await scaledPhoto(uri, PRINTED_LONG_EDGE)).dataUri });
  }
  const driver = (await store.get('driver', DRIVER_ROW_ID)) ?? undefined;
  const policy = (vehicle && (await readPolicy(store, vehicle.id))) ?? undefined;
  await sharePdf({ name: fileName(draft), html: accidentReportHtml({ report, vehicle, driver, policy, photos }) });
}

/** At full size, in one zip file, since a share sheet takes one file. */
export async function shareReportPhotos({ store }: OpenAccount, draft: Draft): Promise<void> {
  const files: Record<string, Uint8Array> = {};
  for (const [index, { id, shot }] of (await readPhotos(store, draft.report.id)).entries()) {
    const bytes = await store.files.read(id);
    if (!bytes) throw new Error("Some photos haven't reached this phone yet. Try again with a signal.");
    files[`${String(index + 1).padStart(2, '0')} ${SHOT_TITLES[shot]}.jpg`] = bytes;
  }
  await shareFile({
    name: `${fileName(draft)} photos.zip`,
    type: 'application/zip',
    bytes: zipSync(files, { level: 0 }),
  });
}
