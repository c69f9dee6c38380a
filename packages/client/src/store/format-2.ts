import { KM_PER_MILE } from '@companion/domain';
import { ANY_SERVICE, following } from './maintenance-tables.ts';

/** A later release may store an entry without one of these, or in a new unit. Such a row counts for nothing here. */
const IS_READABLE = `new.fields ->> 'date' glob '????-??-??' and typeof(new.fields ->> 'odometer') = 'integer'
  and new.fields ->> 'odometerUnit' in ('mi', 'km')`;

const LOG_RECORD = `insert into serviceLog
  select new.parentId, serviceType, new.fields ->> 'date',
    (new.fields ->> 'odometer') * iif(new.fields ->> 'odometerUnit' = 'mi', ${KM_PER_MILE}, 1),
    new.id, coalesce(new.fields ->> 'costCents', 0)
  from (select value collate nocase as serviceType from json_each(new.fields, '$.serviceTypes') where type = 'text'
    union select '${ANY_SERVICE}')
  where new.parentId is not null and ${IS_READABLE};`;

const LOG_OVERRIDES = `insert into overriddenEntries
  select new.id, value ->> 'id', value ->> 'odometer' from json_each(new.fields, '$.overrides')
  where iif(type = 'object', value ->> 'id' is not null and value ->> 'odometer' is not null, 0);`;

export const FORMAT_2: string[] = [
  'alter table syncState add column mark text',
  'alter table syncState add column refusedProtocol integer',
  // Without a mark, nothing shows that the server still has what this phone saw. No server knows this epoch, so the
  // phone offers its rows and pulls again.
  `update syncState set epoch = '' where epoch is not null`,
  'alter table rows add column neededProtocol integer',
  'create index rowsOfLaterReleases on rows (neededProtocol) where neededProtocol > 0 and fields is not null',
  'alter table notSynced add column vehicleName text',
  // Format 1 fetched only the photos of entities that its release knew. One that is here already is not fetched again.
  `insert or ignore into fileQueue select id, 'download' from rows
    where version is not null and fields ->> 'sha256' is not null`,
  ...['record', 'reading'].flatMap((entity) =>
    ['Added', 'Changed', 'Removed'].map((it) => `drop trigger ${entity}${it}`),
  ),
  ...following('record', LOG_RECORD, 'delete from serviceLog where recordId = old.id;'),
  ...following('reading', LOG_OVERRIDES, 'delete from overriddenEntries where readingId = old.id;'),
];
