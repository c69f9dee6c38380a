import type { Powertrain } from '@companion/domain';
import type { Kysely } from 'kysely';
import type { SchemaChanges } from '../../db/migrate.ts';
import type { Dataset } from '../../imports/index.ts';
import type { ModelRow } from '../vin/index.ts';

declare module '../../db/tables.ts' {
  interface Tables {
    schedule_items: ModelRow & {
      /** Null is every powertrain. */
      powertrain: Powertrain | null;
      serviceType: string;
      intervalMiles: number | null;
      intervalMonths: number | null;
    };
  }
}

export const scheduleList: Dataset<null> = { kind: 'schedules', tables: ['schedule_items'] };

async function createScheduleTable(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('schedule_items')
    .addColumn('generation', 'integer', (column) => column.notNull())
    .addColumn('make', 'text', (column) => column.notNull())
    .addColumn('model', 'text', (column) => column.notNull())
    .addColumn('firstYear', 'integer', (column) => column.notNull())
    .addColumn('lastYear', 'integer', (column) => column.notNull())
    .addColumn('line', 'integer', (column) => column.notNull())
    .addColumn('serviceType', 'text', (column) => column.notNull())
    .addColumn('intervalMiles', 'integer')
    .addColumn('intervalMonths', 'integer')
    .addPrimaryKeyConstraint('schedule_items_key', ['generation', 'make', 'model', 'line'])
    .execute();
}

export const scheduleMigrations: SchemaChanges = {
  '0005-schedules': createScheduleTable,
  '0012-schedule-powertrains': (db) => db.schema.alterTable('schedule_items').addColumn('powertrain', 'text').execute(),
};
