import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { watchLocation } from '@/device/location';
import { useAccount } from '@/shared/app-state';
import { useOwnedVehicles, type OwnedVehicle } from '@/shared/queries';
import type { Report, ReportFields } from './draft-store';
import { DraftWriter } from './draft-writer';
import { useStoredReport, type OpenedReport } from './queries';

export interface Draft {
  report: Report;
  vehicle: OwnedVehicle | undefined;
  isSaved: boolean;
  /** Deleted on another phone while it was open here. */
  isGone: boolean;
  locating: 'idle' | 'searching' | 'unavailable';
  locate(): void;
  failure: unknown;
  change(changed: Partial<ReportFields>): void;
  save(): Promise<void>;
}

export function useDraft({ report: opened, isNew }: OpenedReport): Draft {
  const { store } = useAccount();
  const [report, setReport] = useState(opened);
  const [failure, setFailure] = useState<unknown>(null);
  const [writer] = useState(
    () =>
      new DraftWriter(store, opened, !isNew, {
        onCreated: () => router.setParams({ reportId: opened.id, fresh: undefined }),
        onFailure: setFailure,
      }),
  );
  useEffect(() => () => writer.close(), [writer]);

  // Only a report begun just now was made where the phone is, and an old fix may be from miles back.
  const [wantsPosition, setWantsPosition] = useState(isNew);
  const [canLocate, setCanLocate] = useState(true);
  useEffect(() => {
    if (!wantsPosition) return undefined;
    return watchLocation(({ status, fix }) => {
      if (status === 'slow' || status === 'last-known') return;
      setWantsPosition(false);
      setCanLocate(status === 'found');
      if (!fix) return;
      setReport((before) => ({ ...before, lat: fix.lat, lng: fix.lng }));
      writer.prefill({ lat: fix.lat, lng: fix.lng });
    });
  }, [wantsPosition, writer]);

  const stored = useStoredReport(opened.id).data;
  const [wasSaved, setWasSaved] = useState(false);
  if (stored && !wasSaved) setWasSaved(true);
  const parentId = stored ? stored.parentId : opened.parentId;
  return {
    report,
    vehicle: useOwnedVehicles().data?.find(({ id }) => id === parentId),
    isSaved: Boolean(stored),
    isGone: wasSaved && stored === null,
    locating: wantsPosition ? 'searching' : canLocate ? 'idle' : 'unavailable',
    locate: () => setWantsPosition(true),
    failure,
    change(changed) {
      setReport((before) => ({ ...before, ...changed }));
      writer.change(changed);
    },
    save: () => writer.save(),
  };
}
