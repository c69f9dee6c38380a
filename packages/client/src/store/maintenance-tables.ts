import { KM_PER_MILE } from '@companion/domain';

/** In `serviceLog` and `yearTotals`, the service type under which every record is listed. */
export const ANY_SERVICE = '';

/** The rows that carry an odometer figure. A query must repeat it to use the two indexes below. */
export const IS_ODOMETER_ENTRY = `entity in ('reading', 'record') and fields is not null`;

const LOG_RECORD = `insert into serviceLog
  select new.parentId, serviceType, new.fields ->> 'date',
    (new.fields ->> 'odometer') * iif(new.fields ->> 'odometerUnit' = 'mi', ${KM_PER_MILE}, 1),
    new.id, coalesce(new.fields ->> 'costCents', 0)
  from (select value collate nocase as serviceType from json_each(new.fields, '$.serviceTypes')
    union select '${ANY_SERVICE}')
  where new.fields is not null and new.parentId is not null;`;

const LOG_OVERRIDES = `insert into overriddenEntries
  select new.id, value ->> 'id', value ->> 'odometer' from json_each(new.fields, '$.overrides');`;

/** Triggers follow `rows` whoever writes it: an edit, sync, a rollback or a delete. */
export function following(entity: string, add: string, remove: string): string[] {
  return [
    `create trigger ${entity}Added after insert on rows when new.entity = '${entity}' begin ${add} end`,
    `create trigger ${entity}Changed after update on rows
      when new.entity = '${entity}' and new.fields is not old.fields begin ${remove} ${add} end`,
    `create trigger ${entity}Removed after delete on rows when old.entity = '${entity}' begin ${remove} end`,
  ];
}

const OLD_TOTAL = 'vehicleId = old.vehicleId and serviceType = old.serviceType and year = substr(old.date, 1, 4)';

/** Derived from `rows`, so that the odometer, the schedule and History cost the same for any number of records. */
export const MAINTENANCE_TABLES: string[] = [
  `create index entriesByFigure on rows (parentId, fields ->> 'odometerUnit', fields ->> 'odometer', fields ->> 'date')
    where ${IS_ODOMETER_ENTRY}`,
  `create index entriesByDate on rows (parentId, fields ->> 'date') where ${IS_ODOMETER_ENTRY}`,

  'create table overriddenEntries (readingId text not null, entryId text not null, odometer integer not null)',
  'create index overridesByReading on overriddenEntries (readingId)',
  'create index overridesByEntry on overriddenEntries (entryId, odometer)',
  ...following('reading', LOG_OVERRIDES, 'delete from overriddenEntries where readingId = old.id;'),

  `create table serviceLog (vehicleId text, serviceType text collate nocase, date text, km real, recordId text,
    cents integer not null, primary key (vehicleId, serviceType, date, km, recordId)) without rowid`,
  'create index serviceLogByRecord on serviceLog (recordId)',
  ...following('record', LOG_RECORD, 'delete from serviceLog where recordId = old.id;'),

  `create table yearTotals (vehicleId text, serviceType text collate nocase, year text, records integer not null,
    cents integer not null, primary key (vehicleId, serviceType, year)) without rowid`,
  `create trigger serviceLogged after insert on serviceLog begin
    insert into yearTotals values (new.vehicleId, new.serviceType, substr(new.date, 1, 4), 1, new.cents)
      on conflict do update set records = records + 1, cents = cents + new.cents; end`,
  `create trigger serviceUnlogged after delete on serviceLog begin
    update yearTotals set records = records - 1, cents = cents - old.cents where ${OLD_TOTAL};
    delete from yearTotals where ${OLD_TOTAL} and records = 0; end`,
];
