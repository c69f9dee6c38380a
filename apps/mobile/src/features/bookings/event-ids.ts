import { WHOLE_ACCOUNT, type OpenAccount } from '@companion/client';
import { z } from 'zod';
import { preferences } from '@/device/preferences';
import { calendarKeyOf } from '@/shared/calendar-key';

const eventIdsSchema = z.record(z.string(), z.string());

/** The calendar's id for each booking's event. */
export type EventIds = z.infer<typeof eventIdsSchema>;

/** Where release 0.1.0 kept them, in the account's database. */
const KEPT_KEY = 'calendar events';

/** They are kept outside the account's database, since the events outlast a sign-out. */
export function saveEventIds(accountId: string, eventIds: EventIds): Promise<void> {
  const key = calendarKeyOf(accountId);
  return Object.keys(eventIds).length > 0 ? preferences.write(key, JSON.stringify(eventIds)) : preferences.remove(key);
}

export async function savedEventIds(accountId: string): Promise<EventIds> {
  return eventIdsSchema.parse(JSON.parse((await preferences.read(calendarKeyOf(accountId))) ?? '{}'));
}

/** Also takes over any that are still in the account's database. */
export async function readEventIds({ id, store }: OpenAccount): Promise<EventIds> {
  const [saved, kept] = await Promise.all([savedEventIds(id), store.kept(WHOLE_ACCOUNT, KEPT_KEY, eventIdsSchema)]);
  if (!kept) return saved;
  const eventIds = { ...kept.value, ...saved };
  await saveEventIds(id, eventIds);
  await store.keep(WHOLE_ACCOUNT, KEPT_KEY, undefined);
  return eventIds;
}
