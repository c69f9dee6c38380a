import { randomUUID } from 'node:crypto';
import { endpoints, MAX_SYNC_BYTES } from '@companion/domain';
import { installationValue } from '../../db/installation.ts';
import type { ServerFeature } from '../../feature.ts';
import { serveEndpoint } from '../../http/serve-endpoint.ts';
import { AccountRows } from './account-rows.ts';
import { writeAccount } from './account-writer.ts';
import { applyChanges } from './apply-changes.ts';
import { fileRoutes } from './file-routes.ts';
import { pullRows } from './pull-rows.ts';
import { syncMigrations } from './tables.ts';

export { AccountRows } from './account-rows.ts';
export { beforeErasing, writeAccount, type AccountWriter } from './account-writer.ts';

export const syncFeature: ServerFeature = {
  migrations: syncMigrations,
  routes(app, context): void {
    serveEndpoint(
      app,
      endpoints.sync,
      async ({ accountId, body }) => {
        const epoch = await installationValue(context.db, 'epoch', randomUUID);
        const outcomes =
          body.changes.length > 0
            ? await writeAccount(context, accountId, (writer) => applyChanges(writer, body.changes))
            : [];
        return { epoch, outcomes, ...(await pullRows(new AccountRows(context.db, accountId), body)) };
      },
      { bodyLimit: MAX_SYNC_BYTES },
    );
    fileRoutes(app, context);
  },
};
