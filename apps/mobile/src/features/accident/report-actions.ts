import { stillMissing } from '@companion/domain';
import { askToChoose, askToConfirm, showToast } from '@companion/ui';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAccount } from '@/shared/app-state';
import { askForVehicle } from '@/shared/choose-vehicle';
import { UNCOUNTED_NOTE, usePullBeforeAsking } from '@/shared/freshness';
import { goBack } from '@/shared/routes';
import { counted } from '@/shared/wording';
import { shareReportPdf, shareReportPhotos } from './export-report';
import { readPhotos } from './queries';
import type { Draft } from './use-draft';

export type ReportAction = 'share' | 'complete' | 'attach' | 'delete';

/** What the owner can do with a report as a whole. Each asks first, and their failures show in one place. */
export function useReportActions(draft: Draft): UseMutationResult<void, Error, ReportAction> {
  const account = useAccount();
  const { store } = account;
  const { id } = draft.report;
  const pullFirst = usePullBeforeAsking();

  async function share(): Promise<void> {
    const options = [
      { value: shareReportPdf, label: 'The report as a PDF', detail: 'For your insurer, photos included' },
      { value: shareReportPhotos, label: 'Only the photos', detail: 'Full size, in a zip file' },
    ];
    const hasPhotos = (await readPhotos(store, id)).length > 0;
    const send = hasPhotos ? await askToChoose({ title: 'What do you want to share?', options }) : shareReportPdf;
    await send?.(account, draft);
  }

  async function complete(): Promise<void> {
    const missing = stillMissing(draft.report, (await readPhotos(store, id)).length, draft.vehicle !== undefined);
    const question = {
      title: 'Some things are missing',
      text: `An insurer may ask for:\n${missing.map((name) => `• ${name}`).join('\n')}`,
      confirmLabel: 'Complete anyway',
      cancelLabel: 'Keep editing',
    };
    if (missing.length > 0 && !(await askToConfirm(question))) return;
    draft.change({ status: 'complete' });
    await draft.save();
    showToast('Report complete. Share it with your insurer when you are ready.');
  }

  async function attach(): Promise<void> {
    const vehicle = await askForVehicle(await store.list('vehicle'), 'Which vehicle was it?');
    if (!vehicle) return;
    await draft.save();
    await store.edit((editor) => editor.attach(id, vehicle.id));
    showToast('Report saved with the vehicle');
  }

  async function remove(): Promise<void> {
    // A report with no vehicle is on no other phone.
    const pull = draft.vehicle && (await pullFirst());
    if (pull === 'left') return;
    const photos = (await readPhotos(store, id)).length;
    const text = `It goes from all your devices${photos > 0 ? `, with ${counted(photos, 'photo')}` : ''}. It can't be undone.`;
    const question = { title: 'Delete this report?', text: pull === 'failed' ? `${text} ${UNCOUNTED_NOTE}` : text };
    if (!(await askToConfirm({ ...question, confirmLabel: 'Delete report', destructive: true }))) return;
    await store.edit((editor) => editor.remove(id));
    goBack();
    showToast('Report deleted');
  }

  return useMutation({ mutationFn: (action) => ({ share, complete, attach, delete: remove })[action]() });
}
