import type { CalendarDay } from '@companion/domain';
import type { Db, Tables } from '../db/tables.ts';

/** A table that imports fill. Its indexes start with `generation`. */
export type GenerationTable = {
  [Name in keyof Tables]: Tables[Name] extends { generation: number } ? Name : never;
}[keyof Tables];

/** One kind of file, and the tables that belong to it alone. */
export interface Dataset<Facts = unknown> {
  /** As it is written after `import`. */
  kind: string;
  tables: GenerationTable[];
  /** Carries the type only. */
  facts?: Facts;
}

/** What a reader found in its file. */
export interface FileSummary<Facts> {
  rowCount: number;
  /** The day that the contents date from, which may be long before the import. Null where it does not matter. */
  asOf: CalendarDay | null;
  facts: Facts;
}

export interface LoadedData<Facts = unknown> extends FileSummary<Facts> {
  kind: string;
  /** Readers select their rows by this. It outlives the switch to the next one, so no query sees half of it. */
  generation: number;
  fileName: string;
  importedAt: string;
}

export async function findLoaded<Facts>(db: Db, { kind }: Dataset<Facts>): Promise<LoadedData<Facts> | undefined> {
  const row = await db.selectFrom('imports').select('summary').where('kind', '=', kind).executeTakeFirst();
  return row?.summary ? (JSON.parse(row.summary) as LoadedData<Facts>) : undefined;
}

export async function listLoaded(db: Db): Promise<LoadedData[]> {
  const rows = await db.selectFrom('imports').select('summary').orderBy('kind').execute();
  return rows.flatMap(({ summary }) => (summary ? [JSON.parse(summary) as LoadedData] : []));
}
