import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import * as fc from 'fast-check';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { FAULTS, History, type Step } from './testing/history.ts';
import { loadLaterRelease } from './testing/releases.ts';
import { startSyncServer } from './testing/sync-server.ts';

// Small pages, so that short histories stop between two of them.
vi.mock('@companion/domain', async (original) => ({ ...(await original()), SYNC_PAGE_ROWS: 6 }));

const HISTORIES = Number(process.env.SYNC_HISTORIES ?? 40);
const SEED = Number(process.env.SYNC_SEED ?? 1);

const weighted = (weights: Record<string, number>) =>
  fc.constantFrom(...Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name)));

const EDITS = { create: 6, update: 6, report: 5, witnesses: 4, remove: 2, driver: 1, invalid: 1, retry: 2 };
const EVENTS = { sync: 16, addVehicle: 2, deliverLate: 2, switchAccount: 1 };
const UPDATES = { updatePhone: 2, updateServer: 3 };
const steps = (weights: Record<string, number>) =>
  fc.array(
    fc.record({
      act: weighted(weights),
      phone: fc.nat(2),
      picks: fc.tuple(fc.nat(29), fc.nat(29)),
      faults: fc.array(fc.constantFrom('none', 'none', 'none', 'none', ...FAULTS), { maxLength: 3 }),
    }),
    { maxLength: 60, size: 'max' },
  );

const OPENING = [
  ['addVehicle', 0],
  ['create', 0, 1],
  ['create', 0, 4],
  ['sync', 0],
  ['sync', 1],
  ['addVehicle', 2],
  ['backUp', 0],
].map(([act, phone, kind = 1]) => ({ act, phone, picks: [0, kind], faults: [] }) as Step);

let setting;

beforeAll(async () => {
  let time = Date.now();
  const server = await startSyncServer(() => new Date(time++));
  const later = await loadLaterRelease({ SYNC_PAGE_ROWS: 6 });
  const laterInstance = await later.buildServer(server.context);
  setting = { server, later, laterInstance, letHoursPass: () => (time += 2 * 3_600_000) };
});
afterAll(() => setting.laterInstance.close().then(() => setting.server.close()));

it.each([
  ['through lost, repeated and late messages', { ...EDITS, ...EVENTS }],
  ['through restores and rollbacks', { ...EDITS, ...EVENTS, backUp: 2, restore: 1, rollBack: 2 }],
  ['through two releases side by side', { ...EDITS, ...EVENTS, ...UPDATES }],
  ['through all of those at once', { ...EDITS, ...EVENTS, ...UPDATES, backUp: 2, restore: 1, rollBack: 2 }],
])(
  'three phones and two accounts agree and lose nothing, %s',
  async (_name, weights) => {
    const { server } = setting;
    const property = fc.asyncProperty(steps(weights), async (taken) => {
      const history = new History(setting, [await server.newAccount(), await server.newAccount()]);
      try {
        for (const step of [...OPENING, ...taken]) await history.take(step);
        await history.settle();
      } finally {
        history.close();
        await server.context.db.deleteFrom('users').execute();
        await rm(join(server.context.settings.DATA_DIR, 'backups'), { recursive: true, force: true });
      }
    });
    const options = { numRuns: HISTORIES / 4, seed: SEED, unbiased: true, includeErrorInReport: true };
    await expect(fc.assert(property, options)).resolves.toBeUndefined();
  },
  HISTORIES * 10_000,
);
