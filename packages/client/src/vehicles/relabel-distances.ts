import type { DistanceUnit } from '@companion/domain';
import { sql } from 'kysely';
import { fieldOf } from '../store/local-rows.ts';
import type { RowEditor } from '../store/row-editor.ts';

/** For figures that were right but entered under the wrong unit. A dealer's records carry their own, and stay. */
export async function relabelDistances(editor: RowEditor, vehicleId: string, unit: DistanceUnit): Promise<void> {
  const { rows } = await sql<{ id: string; entity: 'reading' | 'record' }>`
    select id, entity from rows
    where parentId = ${vehicleId} and entity in ('reading', 'record') and fields is not null
      and ${fieldOf('record', 'source')} is not 'dealer'`.execute(editor.db);
  for (const { id, entity } of rows) await editor.update(entity, id, { odometerUnit: unit });
}
