import type { EntityName } from '@companion/domain';
import { sql } from 'kysely';
import type { LocalStore } from '../store/local-store.ts';

export type VehicleContents = Partial<Record<EntityName, number>>;

/** How many rows of each entity would go with a vehicle. */
export async function countVehicleContents(store: LocalStore, vehicleId: string): Promise<VehicleContents> {
  const { rows } = await sql<{ entity: EntityName; count: number }>`
    with recursive family(id, entity) as (
      select ${vehicleId}, 'vehicle'
      union all select rows.id, rows.entity from family join rows on rows.parentId = family.id where fields is not null
    ) select entity, count(*) as count from family group by entity`.execute(await store.db());
  return Object.fromEntries(rows.map(({ entity, count }) => [entity, count]));
}
