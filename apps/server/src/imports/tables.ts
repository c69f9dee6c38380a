import type { SchemaChanges } from '../db/migrate.ts';

declare module '../db/tables.ts' {
  interface Tables {
    /** One row for each kind of file. Until an import of it has finished, only `kind` and `latest` are set. */
    imports: {
      kind: string;
      /** The generation of the import that started last, which alone may go live. */
      latest: number;
      live: number | null;
      /** A `LoadedData` as JSON. */
      summary: string | null;
    };
  }
}

export const importMigrations: SchemaChanges = {
  '0004-imports': (db) =>
    db.schema
      .createTable('imports')
      .addColumn('kind', 'text', (column) => column.primaryKey())
      .addColumn('latest', 'integer', (column) => column.notNull())
      .addColumn('live', 'integer')
      .addColumn('summary', 'text')
      .execute(),
};
