import type { LocalStore } from '@companion/client';
import { accidentReportEntity, sceneTime } from '@companion/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import { useLocalQuery } from '@/shared/use-local-query';
import { inTurn, readTyping, type Report, type Typing } from './draft-store';
import { readReports } from './queries';

export interface WantedReport {
  vehicleId?: string;
  reportId?: string;
  /** Start another, even if one is unfinished. */
  fresh?: string;
}

export interface OpenedReport {
  report: Report;
  /** Typed just before the app last ended, and not yet in the report. */
  typed: Typing;
  isNew: boolean;
  /** An unfinished one that the owner did not ask for by name. */
  isResumed: boolean;
}

// An older draft is about another accident, and a shaken driver would type over it.
const RESUMED_WITHIN_MS = 24 * 60 * 60_000;

async function openReport(store: LocalStore, { vehicleId, reportId, fresh }: WantedReport): Promise<OpenedReport> {
  const named = reportId ? await store.get('accidentReport', reportId) : null;
  const vehicles = await store.list('vehicle');
  const vehicle = vehicles.length === 1 ? vehicles[0] : vehicles.find(({ id }) => id === vehicleId);
  const earlier = fresh || reportId ? [] : await readReports(store, vehicle?.id ?? null);
  const isRecentDraft = ({ status, occurredAt }: Report): boolean =>
    status === 'draft' && Date.now() - Date.parse(occurredAt) < RESUMED_WITHIN_MS;
  const found = named ?? earlier.find(isRecentDraft);
  if (found)
    return { report: found, typed: (await readTyping(store, found.id)) ?? {}, isNew: false, isResumed: !named };

  const fields = accidentReportEntity.schema.parse(sceneTime(new Date()));
  return {
    report: { ...fields, id: store.device.newId(), parentId: vehicle?.id ?? null },
    typed: {},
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
