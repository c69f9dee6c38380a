import { randomBytes } from 'node:crypto';
import type { AccountUsage } from '@companion/domain';
import { sql, type ColumnDefinitionBuilder } from 'kysely';
import type { SchemaChanges } from '../../db/migrate.ts';

declare module '../../db/tables.ts' {
  interface Tables {
    syncCounters: AccountUsage & { accountId: string; counter: number };
    /** Every owner entity, with its fields as JSON, or null once deleted. Ids only count within their account. */
    ownerRows: {
      accountId: string;
      id: string;
      entity: string;
      parentId: string | null;
      version: number;
      fields: string | null;
      stamps: string;
    };
    /** `place` numbers an account's receipts in order, so that the oldest can be dropped. */
    changeReceipts: { accountId: string; changeId: string; place: number; refusal: string | null };
    ownerFiles: { accountId: string; rowId: string; bytes: Uint8Array };
    /** A random name for each write, by the counter that it reached. */
    syncMarks: { accountId: string; version: number; mark: string };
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
      .addColumn('rowCount', 'bigint', required)
      .addColumn('textSize', 'bigint', required)
      .addColumn('photoBytes', 'bigint', required)
      .execute();
    await schema
      .createTable('ownerRows')
      .addColumn('accountId', 'text', goesWithAccount)
      .addColumn('id', 'text', required)
      .addColumn('entity', 'text', required)
      .addColumn('parentId', 'text')
      .addColumn('version', 'bigint', required)
      .addColumn('fields', 'text')
      .addColumn('stamps', 'text', required)
      .addPrimaryKeyConstraint('ownerRowsKey', ['accountId', 'id'])
      .execute();
    await schema.createIndex('ownerRowsByVersion').on('ownerRows').columns(['accountId', 'version']).execute();
    await schema
      .createIndex('ownerRowsByParent')
      .on('ownerRows')
      .columns(['accountId', 'parentId', 'entity'])
      .where(sql.ref('fields'), 'is not', null)
      .execute();
    await schema
      .createTable('changeReceipts')
      .addColumn('accountId', 'text', goesWithAccount)
      .addColumn('changeId', 'text', required)
      .addColumn('place', 'bigint', required)
      .addColumn('refusal', 'text')
      .addPrimaryKeyConstraint('changeReceiptsKey', ['accountId', 'changeId'])
      .execute();
    await schema.createIndex('changeReceiptsByPlace').on('changeReceipts').columns(['accountId', 'place']).execute();
    await schema
      .createTable('ownerFiles')
      .addColumn('accountId', 'text', goesWithAccount)
      .addColumn('rowId', 'text', required)
      .addColumn('bytes', types.bytes, required)
      .addPrimaryKeyConstraint('ownerFilesKey', ['accountId', 'rowId'])
      .execute();
  },
  '0010-sync-marks': async (db) => {
    await db.schema
      .createTable('syncMarks')
      .addColumn('accountId', 'text', goesWithAccount)
      .addColumn('version', 'bigint', required)
      .addColumn('mark', 'text', required)
      .addPrimaryKeyConstraint('syncMarksKey', ['accountId', 'version'])
      .execute();
    const name = sql.lit(`.${randomBytes(6).toString('hex')}`);
    await sql`insert into "syncMarks" select "accountId", counter, counter || ${name} from "syncCounters"`.execute(db);
  },
};
