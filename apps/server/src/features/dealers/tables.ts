import type { SchemaChanges } from '../../db/migrate.ts';
import type { Dataset } from '../../imports/index.ts';

declare module '../../db/tables.ts' {
  interface Tables {
    /** `listing` is a `DealerListing` as JSON. */
    dealers: { generation: number; id: string; listing: string };
  }
}

export interface DealerFacts {
  withoutHours: number;
  placedByZip: number;
  certified: number;
}

export const dealerDataset: Dataset<DealerFacts> = { kind: 'dealers', tables: ['dealers'] };

export const dealerMigrations: SchemaChanges = {
  '0006-dealers': (db) =>
    db.schema
      .createTable('dealers')
      .addColumn('generation', 'integer', (column) => column.notNull())
      .addColumn('id', 'text', (column) => column.notNull())
      .addColumn('listing', 'text', (column) => column.notNull())
      .addPrimaryKeyConstraint('dealersKey', ['generation', 'id'])
      .execute(),
};
