import { accountMigrations } from '../features/accounts/tables.ts';
import { bookingMigrations } from '../features/bookings/tables.ts';
import { dealerMigrations } from '../features/dealers/tables.ts';
import { manualMigrations } from '../features/manuals/tables.ts';
import { recallMigrations } from '../features/recalls/tables.ts';
import { scheduleMigrations } from '../features/schedules/tables.ts';
import { syncMigrations } from '../features/sync/tables.ts';
import { importMigrations } from '../imports/tables.ts';
import type { SchemaChanges } from './migrate.ts';

/** Every migration. A released one never changes. */
export const schema: SchemaChanges = {
  '0001-installation': (db) =>
    db.schema
      .createTable('installation')
      .addColumn('key', 'text', (column) => column.primaryKey())
      .addColumn('value', 'text', (column) => column.notNull())
      .execute(),
  ...accountMigrations,
  ...syncMigrations,
  ...importMigrations,
  ...recallMigrations,
  ...scheduleMigrations,
  ...dealerMigrations,
  ...bookingMigrations,
  ...manualMigrations,
};
