import type { LocalStore } from '@companion/client';
import { accidentReportEntity, sceneTime, SHOTS, type OwnerRow } from '@companion/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useId } from 'react';
import { useAccount } from '@/shared/app-state';
import type { OwnedVehicle } from '@/shared/queries';
import { routes } from '@/shared/routes';
import type { StatusLine } from '@/shared/status-line';
import { useLocalQuery } from '@/shared/use-local-query';
import { counted } from '@/shared/wording';
import { inTurn, settleTyping, withTyping, type Report } from './draft-store';

export type ReportPhoto = OwnerRow<'accidentPhoto'>;

export interface WantedReport {
  vehicleId?: string;
  reportId?: string;
  /** Start another, even if one is unfinished. */
  fresh?: string;
}

export interface OpenedReport {
  report: Report;
  isNew: boolean;
  /** An unfinished one that the owner did not ask for by name. */
  isResumed: boolean;
}

// An older draft is about another accident, and a shaken driver would type over it.
const RESUMED_WITHIN_MS = 24 * 60 * 60_000;

function newestFirst(reports: Report[]): Report[] {
  return reports.sort((a, b) => Date.parse(b.occurredAt) - Date.parse(a.occurredAt));
}

async function openReport(store: LocalStore, { vehicleId, reportId, fresh }: WantedReport): Promise<OpenedReport> {
  const named = reportId ? await store.get('accidentReport', reportId) : null;
  const vehicles = await store.list('vehicle');
  const vehicle = vehicles.length === 1 ? vehicles[0] : vehicles.find(({ id }) => id === vehicleId);
  const earlier = fresh || reportId ? [] : newestFirst(await store.list('accidentReport', vehicle?.id ?? null));
  const isRecentDraft = ({ status, occurredAt }: Report): boolean =>
    status === 'draft' && Date.now() - Date.parse(occurredAt) < RESUMED_WITHIN_MS;
  const found = named ?? earlier.find(isRecentDraft);
  if (found) return { report: await withTyping(store, found), isNew: false, isResumed: !named };

  const fields = accidentReportEntity.schema.parse(sceneTime(new Date()));
  return {
    report: { ...fields, id: store.device.newId(), parentId: vehicle?.id ?? null },
    isNew: true,
    isResumed: false,
  };
}

/** Read once for each visit. */
export function useOpenedReport(wanted: WantedReport): UseQueryResult<OpenedReport> {
  return useLocalQuery({
    key: ['opened report', useId()],
    watch: [],
    read: (store) => inTurn(store, () => openReport(store, wanted)),
  });
}

export function useStoredReport(id: string): UseQueryResult<Report | null> {
  return useLocalQuery({
    key: ['report', id],
    watch: ['accidentReport'],
    read: (store) => store.get('accidentReport', id),
  });
}

/** Null gives those that have no vehicle. */
export function useReports(vehicleId: string | null): UseQueryResult<Report[]> {
  return useLocalQuery({
    key: ['reports', vehicleId],
    watch: ['accidentReport'],
    read: async (store) => newestFirst(await store.list('accidentReport', vehicleId)),
  });
}

/** In the order of the guided shots, then of time. */
export async function readPhotos(store: LocalStore, reportId: string): Promise<ReportPhoto[]> {
  const photos = await store.list('accidentPhoto', reportId);
  return photos.sort((a, b) => SHOTS.indexOf(a.shot) - SHOTS.indexOf(b.shot) || a.takenAt.localeCompare(b.takenAt));
}

export function useReportPhotos(reportId: string): UseQueryResult<ReportPhoto[]> {
  return useLocalQuery({
    key: ['report photos', reportId],
    watch: ['accidentPhoto'],
    read: (store) => readPhotos(store, reportId),
  });
}

export function usePolicyOf(vehicle: OwnedVehicle | undefined): UseQueryResult<OwnerRow<'insurancePolicy'> | null> {
  return useLocalQuery({
    key: ['policy', vehicle?.id],
    watch: ['insurancePolicy'],
    read: vehicle && (async (store) => (await store.list('insurancePolicy', vehicle.id))[0] ?? null),
  });
}

export function useAccidentStatus(vehicle: OwnedVehicle): StatusLine | undefined {
  const reports = useReports(vehicle.id).data;
  if (!reports) return undefined;
  const draft = reports.find(({ status }) => status === 'draft');
  if (!draft) {
    return { text: reports.length > 0 ? counted(reports.length, 'report') : 'Record what happened' };
  }
  return {
    text: 'Unfinished report',
    headline: 'Unfinished accident report',
    tone: 'caution',
    concern: 'accidentDraft',
    to: routes.accident({ reportId: draft.id }),
  };
}

/** Renders nothing. What was typed just before the app ended joins its report, and so gets synced. */
export function AccidentBackground(): null {
  const { store } = useAccount();
  useEffect(() => {
    // On failure it stays kept, and the report shows it when it is opened.
    inTurn(store, async () => {
      for (const { id } of await store.list('accidentReport')) await settleTyping(store, id);
    }).catch(() => undefined);
  }, [store]);
  return null;
}
