import type { CalendarDay, Recall } from '@companion/domain';
import type { CreateTableBuilder, Kysely } from 'kysely';
import type { SchemaChanges } from '../../db/migrate.ts';
import type { Dataset } from '../../imports/index.ts';

/** NHTSA's model year for "unknown". */
export const UNKNOWN_YEAR = 9999;

// `campaign` is always a `campaignKey`.
declare module '../../db/tables.ts' {
  interface Tables {
    recall_campaigns: {
      generation: number;
      campaign: string;
      code: string;
      /** The maker's own codes for it, as keys with spaces between. */
      makerCodes: string;
      reportedOn: CalendarDay | null;
      defect: string;
      risk: string;
      remedy: string;
    };
    /** One row for each vehicle and component of a campaign. The model is spelled as NHTSA has it. */
    recall_vehicles: {
      generation: number;
      campaign: string;
      year: number;
      make: string;
      model: string;
      component: string;
      doNotDrive: number;
      parkOutside: number;
    };
    recall_statuses: {
      generation: number;
      vin: string;
      campaign: string;
      code: string;
      status: Recall['status'];
      partsAvailable: number | null;
    };
  }
}

export const campaignList: Dataset<{ makes: string[] }> = {
  kind: 'recalls',
  tables: ['recall_campaigns', 'recall_vehicles'],
};

/** For a complete campaign, the file lists every vehicle that it applies to. */
export const statusList: Dataset<{ completeCampaigns: string[] }> = {
  kind: 'recall-status',
  tables: ['recall_statuses'],
};

function campaignTable(
  db: Kysely<unknown>,
  name: string,
  required: { text: string[]; integer?: string[] },
): CreateTableBuilder<string, string> {
  let table: CreateTableBuilder<string, string> = db.schema.createTable(name);
  for (const column of ['generation', ...(required.integer ?? [])]) {
    table = table.addColumn(column, 'integer', (definition) => definition.notNull());
  }
  for (const column of ['campaign', ...required.text]) {
    table = table.addColumn(column, 'text', (definition) => definition.notNull());
  }
  return table;
}

async function createRecallTables(db: Kysely<unknown>): Promise<void> {
  await campaignTable(db, 'recall_campaigns', { text: ['code', 'makerCodes', 'defect', 'risk', 'remedy'] })
    .addColumn('reportedOn', 'text')
    .addPrimaryKeyConstraint('recall_campaigns_key', ['generation', 'campaign'])
    .execute();
  await campaignTable(db, 'recall_vehicles', {
    text: ['make', 'model', 'component'],
    integer: ['year', 'doNotDrive', 'parkOutside'],
  }).execute();
  await campaignTable(db, 'recall_statuses', { text: ['vin', 'code', 'status'] })
    .addColumn('partsAvailable', 'integer')
    .execute();

  const indexes: [table: string, ...columns: string[]][] = [
    ['recall_vehicles', 'year', 'make', 'model'],
    ['recall_vehicles', 'campaign'],
    ['recall_statuses', 'vin'],
  ];
  for (const [table, ...columns] of indexes) {
    await db.schema
      .createIndex(`${table}_by_${columns[0]}`)
      .on(table)
      .columns(['generation', ...columns])
      .execute();
  }
}

export const recallMigrations: SchemaChanges = { '0004-recalls': createRecallTables };
