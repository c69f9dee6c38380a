import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { NewVehicle, RecallCheck } from '@companion/domain';
import { onTestFinished } from 'vitest';
import { ImportFile } from '../../../imports/index.ts';
import { startTestServer } from '../../../testing/index.ts';
import { importCampaigns } from '../import-campaigns.ts';
import { importStatuses, type StatusOptions } from '../import-statuses.ts';

export const JEEP = '1C4RJFBGXGC300123';

/** A server for one test, with a signed-in owner. Its day is 10 January 2027. */
export async function recallServer() {
  const server = await startTestServer({ now: () => new Date('2027-01-10T12:00:00') });
  onTestFinished(() => server.close());
  const owner = await server.signInAsGuest();
  const log: string[] = [];
  async function save(content: string | Buffer) {
    const path = join(server.context.settings.DATA_DIR, 'upload');
    await writeFile(path, content);
    return new ImportFile(path, (line) => log.push(line));
  }
  return {
    server,
    owner,
    log,
    loadCampaigns: async (content: string | Buffer) => importCampaigns(server.context, await save(content)),
    loadStatuses: async (rows: string[], options?: StatusOptions) =>
      importStatuses(
        server.context,
        await save(['vin,campaignCode,status,partsAvailable', ...rows].join('\n')),
        options,
      ),
    async check(vin = JEEP, fromOwner: Partial<NewVehicle> = {}): Promise<RecallCheck> {
      const vehicle = { id: randomUUID(), vin, nickname: 'Car', odometer: 1, odometerUnit: 'mi', ...fromOwner };
      const added = await owner.call('POST', '/vehicles', vehicle);
      return (await owner.call('GET', `/vehicles/${added.json().id}/recalls`)).json();
    },
  };
}
