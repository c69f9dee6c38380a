import { endpoints, formatCount } from '@companion/domain';
import type { ServerContext, ServerFeature } from '../../feature.ts';
import { serveEndpoint } from '../../http/serve-endpoint.ts';
import { ImportFile } from '../../imports/index.ts';
import { requireVehicle } from '../vehicles/index.ts';
import { findTemplate } from './find-template.ts';
import { importSchedules } from './import-schedules.ts';
import { scheduleMigrations } from './tables.ts';

function printList(heading: string, names: string[]): void {
  if (names.length > 0) console.log([heading, ...names].join('\n  '));
}

async function importAndReport(context: ServerContext, path: string): Promise<void> {
  const result = await importSchedules(context, new ImportFile(path, console.error));
  console.log(`Imported schedules. Rows: ${formatCount(result.rowCount)}.`);
  printList('The VIN data has no model for these names:', result.unknownModels);
  printList("These are none of the app's services, and are added under their own names:", result.unknownServices);
}

export const schedulesFeature: ServerFeature = {
  migrations: scheduleMigrations,
  routes(app, { db }) {
    serveEndpoint(app, endpoints.getScheduleTemplate, async ({ accountId, params }) =>
      findTemplate(db, await requireVehicle(db, accountId, params.id)),
    );
  },
  commands({ imports, withContext }) {
    imports
      .command('schedules')
      .description("load the maker's maintenance schedules")
      .argument('<file>', 'a CSV file with make, model, years, serviceType, intervalMiles and intervalMonths')
      .action((path: string) => withContext((context) => importAndReport(context, path)));
  },
};
