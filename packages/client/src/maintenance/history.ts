import { toOwnerRows, type OverrideMark, type OwnerRow } from '@companion/domain';
import { sql, type RawBuilder } from 'kysely';
import { STILL_COUNTS } from '../garage/odometer.ts';
import { fieldOf } from '../store/local-rows.ts';
import type { LocalStore } from '../store/local-store.ts';
import { ANY_SERVICE } from '../store/maintenance-tables.ts';
import { searchConditions } from './history-search.ts';

export const HISTORY_PAGE = 50;

const SHOPS_FROM_RECORDS = 100;

export interface HistoryFilter {
  /** Each word must be in the record's services, shop or notes, or be its year, month, mileage or cost. */
  search?: string;
  serviceType?: string;
}

export type HistoryRecord = OwnerRow<'record'> & OverrideMark & { receipts: number };

export type HistoryCursor = [date: string, km: number, recordId: string];

export interface HistoryPage {
  records: HistoryRecord[];
  next: HistoryCursor | null;
}

export interface YearTotal {
  year: string;
  records: number;
  cents: number;
}

function matchingRecords(vehicleId: string, filter: HistoryFilter): RawBuilder<unknown> {
  const holdsWords = searchConditions(vehicleId, filter.search).map((condition) => sql`and ${condition}`);
  return sql`serviceLog cross join rows on rows.id = recordId
    where vehicleId = ${vehicleId} and serviceType = ${filter.serviceType ?? ANY_SERVICE} ${sql.join(holdsWords, sql` `)}`;
}

/** Newest first. */
export async function readHistoryPage(
  store: LocalStore,
  vehicleId: string,
  filter: HistoryFilter = {},
  after: HistoryCursor | null = null,
): Promise<HistoryPage> {
  const { rows } = await sql<{
    id: string;
    fields: string;
    date: string;
    km: number;
    receipts: number;
    counts: number;
  }>`
    select id, fields, date, km, ${STILL_COUNTS} as counts, (select count(*) from rows as photo
      where photo.parentId = recordId and photo.entity = 'receiptPhoto' and photo.fields is not null) as receipts
    from ${matchingRecords(vehicleId, filter)} ${after ? sql`and (date, km, recordId) < (${sql.join(after)})` : sql``}
    order by date desc, km desc, recordId desc limit ${HISTORY_PAGE}`.execute(await store.db());
  const last = rows[HISTORY_PAGE - 1];
  return {
    records: rows.flatMap(({ id, fields, receipts, counts }) => {
      const stored = { id, entity: 'record', parentId: vehicleId, fields: JSON.parse(fields) };
      return toOwnerRows('record', [stored]).map((record) => ({ ...record, receipts, isOverridden: !counts }));
    }),
    next: last ? [last.date, last.km, last.id] : null,
  };
}

/** Newest first, and only the years that have a record. */
export async function readYearTotals(
  store: LocalStore,
  vehicleId: string,
  filter: HistoryFilter = {},
): Promise<YearTotal[]> {
  const totals =
    searchConditions(vehicleId, filter.search).length === 0
      ? sql`select year, records, cents from yearTotals
          where vehicleId = ${vehicleId} and serviceType = ${filter.serviceType ?? ANY_SERVICE}`
      : sql`select substr(date, 1, 4) as year, count(*) as records, sum(cents) as cents
          from ${matchingRecords(vehicleId, filter)} group by year`;
  return (await sql<YearTotal>`${totals} order by year desc`.execute(await store.db())).rows;
}

/** The services in a vehicle's records, commonest first. */
export async function readRecordedServices(store: LocalStore, vehicleId: string): Promise<string[]> {
  const { rows } = await sql<{ serviceType: string }>`
    select serviceType from yearTotals where vehicleId = ${vehicleId} and serviceType != ${ANY_SERVICE}
    group by serviceType order by sum(records) desc, serviceType`.execute(await store.db());
  return rows.map(({ serviceType }) => serviceType);
}

/** Where the owner has lately had work done on any vehicle, latest first. */
export async function readRecentShops(store: LocalStore): Promise<string[]> {
  const { rows } = await sql<{ shop: string }>`
    select ${fieldOf('record', 'performedBy', 'record')} as shop,
      max(${fieldOf('record', 'date', 'record')}) as visited
    from rows as vehicle cross join rows as record on record.id in (select recordId from serviceLog
      where vehicleId = vehicle.id and serviceType = ${ANY_SERVICE} order by date desc limit ${SHOPS_FROM_RECORDS})
    where vehicle.entity = 'vehicle' and vehicle.fields is not null and shop != ''
    group by shop collate nocase order by visited desc`.execute(await store.db());
  return rows.map(({ shop }) => shop);
}
