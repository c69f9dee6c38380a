import type { ColumnDefinitionBuilder } from 'kysely';
import type { SchemaChanges } from '../../db/migrate.ts';

declare module '../../db/tables.ts' {
  interface Tables {
    syncCounters: { accountId: string; counter: number };
    /** Every owner entity, with its fields as JSON, or null once deleted. Ids only count within their account. */
    ownerRows: {
      accountId: string;
      id: string;
      entity: string;
      parentId: string | null;
      version: number;
      fields: string | null;
    };
    changeReceipts: { accountId: string; changeId: string; refusal: string | null };
    ownerFiles: { accountId: string; rowId: string; bytes: Uint8Array };
  }
}

const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();
const goesWithAccount = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull().references('users.id').onDelete('cascade');

export const syncMigrations: SchemaChanges = {
  '0003-sync': async ({ schema }, types) => {
    await schema
      .createTable('syncCounters')
      .addColumn('accountId', 'text', (column) => goesWithAccount(column).primaryKey())
      .addColumn('counter', 'bigint', required)
      .execute();
    await schema
      .createTable('ownerRows')
      .addColumn('accountId', 'text', goesWithAccount)
      .addColumn('id', 'text', required)
      .addColumn('entity', 'text', required)
      .addColumn('parentId', 'text')
      .addColumn('version', 'bigint', required)
      .addColumn('fields', 'text')
      .addPrimaryKeyConstraint('ownerRowsKey', ['accountId', 'id'])
      .execute();
    await schema.createIndex('ownerRowsByVersion').on('ownerRows').columns(['accountId', 'version']).execute();
    await schema
      .createIndex('ownerRowsByParent')
      .on('ownerRows')
      .columns(['accountId', 'parentId', 'entity'])
      .execute();
    await schema
      .createTable('changeReceipts')
      .addColumn('accountId', 'text', goesWithAccount)
      .addColumn('changeId', 'text', required)
      .addColumn('refusal', 'text')
      .addPrimaryKeyConstraint('changeReceiptsKey', ['accountId', 'changeId'])
      .execute();
    await schema
      .createTable('ownerFiles')
      .addColumn('accountId', 'text', goesWithAccount)
      .addColumn('rowId', 'text', required)
      .addColumn('bytes', types.bytes, required)
      .addPrimaryKeyConstraint('ownerFilesKey', ['accountId', 'rowId'])
      .execute();
  },
};
