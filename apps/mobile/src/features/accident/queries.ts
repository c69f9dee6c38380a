import { readPolicy, type LocalStore } from '@companion/client';
import { SHOTS, type OwnerRow } from '@companion/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import type { OwnedVehicle } from '@/shared/queries';
import { routes } from '@/shared/routes';
import type { StatusLine } from '@/shared/status-line';
import { useLocalQuery } from '@/shared/use-local-query';
import { counted } from '@/shared/wording';
import type { Report } from './draft-store';

export type ReportPhoto = OwnerRow<'accidentPhoto'>;

/** Newest first. Null gives those that have no vehicle. */
export async function readReports(store: LocalStore, vehicleId: string | null): Promise<Report[]> {
  const reports = await store.list('accidentReport', vehicleId);
  return reports.sort((a, b) => Date.parse(b.occurredAt) - Date.parse(a.occurredAt));
}

export function useStoredReport(id: string): UseQueryResult<Report | null> {
  return useLocalQuery({
    key: ['report', id],
    watch: ['accidentReport'],
    read: (store) => store.get('accidentReport', id),
  });
}

export function useReports(vehicleId: string | null): UseQueryResult<Report[]> {
  return useLocalQuery({
    key: ['reports', vehicleId],
    watch: ['accidentReport'],
    read: (store) => readReports(store, vehicleId),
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
    read: vehicle && ((store) => readPolicy(store, vehicle.id)),
  });
}

export function useAccidentStatus(vehicle: OwnedVehicle): StatusLine | undefined {
  const reports = useReports(vehicle.id).data;
  if (!reports) return undefined;
  const draft = reports.find(({ status }) => status === 'draft');
  if (!draft) {
    return { text: reports.length > 0 ? counted(reports.length, 'report') : 'Make a report' };
  }
  return {
    text: 'Unfinished report',
    headline: 'Unfinished accident report',
    tone: 'caution',
    concern: 'accidentDraft',
    to: routes.accident({ reportId: draft.id }),
  };
}
