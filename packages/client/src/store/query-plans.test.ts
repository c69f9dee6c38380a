import { expect, it, vi } from 'vitest';
import { readOdometerLog } from '../garage/odometer-log.ts';
import { isOverridden, readDoubtContext, readOdometer, saveReading } from '../garage/odometer.ts';
import { readHistoryPage, readRecentShops, readRecordedServices, readYearTotals } from '../maintenance/history.ts';
import { readSchedule } from '../maintenance/schedule.ts';
import { readSyncProgress } from '../sync/sync-progress.ts';
import { addTestVehicle, createStandIn, guestToken, memoryDevice, testPhone } from '../testing/index.ts';

const RECORD = { date: '2026-03-01', odometer: 30_100, odometerUnit: 'mi', serviceTypes: ['oil_change'] };
const PHOTO = { width: 4, height: 3, takenAt: '2026-03-01T10:00:00Z' };

/** They grow with the owner's history. The others hold only what waits to be sent or seen. */
const LARGE_TABLES = ['rows', 'serviceLog', 'yearTotals', 'overriddenEntries', 'deviceValues'];

it("no statement of a phone's ordinary life walks a large table", async () => {
  const { transport } = createStandIn();
  const token = await guestToken(transport);
  const device = memoryDevice();
  const [phone, other] = [testPhone(transport, token, device), testPhone(transport, token)];
  const { store } = phone;
  await store.db();
  const [database] = device.databases.values();
  const prepare = vi.spyOn(database, 'prepare');

  const vehicle = await store.get('vehicle', await addTestVehicle(phone));
  const recordId = await store.edit((editor) => editor.create('record', vehicle.id, RECORD));
  await store.addPhoto('receiptPhoto', recordId, Uint8Array.of(1), PHOTO);
  await store.edit((editor) => editor.update('record', recordId, { notes: 'Synthetic' }));
  await store.edit((editor) => saveReading(editor, vehicle, 100, new Date()));
  await store.keep(vehicle.id, 'key', 'value');
  await phone.syncRows();
  await Promise.all([
    store.list('vehicle'),
    store.list('record', vehicle.id),
    readOdometer(store, vehicle, recordId),
    readOdometerLog(await store.db(), vehicle.id),
    readOdometerLog(await store.db(), vehicle.id, 'km'),
    readDoubtContext(store, vehicle, [RECORD, RECORD], RECORD.date),
    isOverridden(await store.db(), { ...RECORD, id: recordId }),
    readSchedule(store, vehicle, RECORD.date),
    readHistoryPage(store, vehicle.id, { search: 'synthetic' }),
    readYearTotals(store, vehicle.id, { search: 'synthetic' }),
    readRecordedServices(store, vehicle.id),
    readRecentShops(store),
    readSyncProgress(store),
    store.sweepFiles(),
  ]);
  await other.syncRows();
  await other.store.edit((editor) => editor.remove(recordId));
  await other.syncRows();
  await store.edit((editor) => editor.update('record', recordId, { notes: 'Too late' }));
  await phone.syncRows();
  await store.edit((editor) => editor.remove(vehicle.id));
  await phone.syncRows();
  await Promise.all([phone.close(), other.close()]);

  const statements = [...new Set(prepare.mock.calls.map(([text]) => text))];
  const scansOf = (text) =>
    database
      .prepare(`explain query plan ${text}`)
      .all()
      .map(({ detail }) => detail)
      .filter((step) => LARGE_TABLES.includes(/^SCAN (\w+)/.exec(step)?.[1]) && !step.endsWith('INDEX unsentRows'));
  expect(statements.length).toBeGreaterThan(40);
  expect(statements.filter((text) => scansOf(text).length > 0)).toEqual([]);
  expect(scansOf('select id from rows where version > 1')).toEqual(['SCAN rows']);
});
