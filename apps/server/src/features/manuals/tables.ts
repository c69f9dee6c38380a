import type { ColumnDefinitionBuilder } from 'kysely';
import type { SchemaChanges } from '../../db/migrate.ts';
import type { Dataset } from '../../imports/index.ts';
import type { ModelRow } from '../vin/index.ts';

/** Small, because an import writes and deletes 500 rows at a time. */
export const PIECE_BYTES = 16 * 1024;

declare module '../../db/tables.ts' {
  interface Tables {
    manuals: ModelRow & {
      title: string;
      /** Numbers the PDFs of one import. Rows that name the same PDF share its pieces. */
      pdf: number;
      sha256: string;
      sizeBytes: number;
    };
    /** `start` is the piece's offset in its PDF. */
    manual_pieces: { generation: number; pdf: number; start: number; bytes: Uint8Array };
  }
}

export const manualLibrary: Dataset<null> = { kind: 'manuals', tables: ['manuals', 'manual_pieces'] };

const notNull = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();

export const manualMigrations: SchemaChanges = {
  '0008-manuals': async ({ schema }, types) => {
    await schema
      .createTable('manuals')
      .addColumn('generation', 'integer', notNull)
      .addColumn('make', 'text', notNull)
      .addColumn('model', 'text', notNull)
      .addColumn('firstYear', 'integer', notNull)
      .addColumn('lastYear', 'integer', notNull)
      .addColumn('line', 'integer', notNull)
      .addColumn('title', 'text', notNull)
      .addColumn('pdf', 'integer', notNull)
      .addColumn('sha256', 'text', notNull)
      .addColumn('sizeBytes', 'integer', notNull)
      .addPrimaryKeyConstraint('manuals_key', ['generation', 'make', 'model', 'line'])
      .execute();
    await schema.createIndex('manuals_by_sha256').on('manuals').columns(['generation', 'sha256']).execute();
    await schema
      .createTable('manual_pieces')
      .addColumn('generation', 'integer', notNull)
      .addColumn('pdf', 'integer', notNull)
      .addColumn('start', 'integer', notNull)
      .addColumn('bytes', types.bytes, notNull)
      .addPrimaryKeyConstraint('manual_pieces_key', ['generation', 'pdf', 'start'])
      .execute();
  },
};
