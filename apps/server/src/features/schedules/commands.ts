import { formatCount } from '@companion/domain';
import type { ServerContext } from '../../feature.ts';
import { ImportFile, printList, UNKNOWN_MODELS } from '../../imports/index.ts';
import { importSchedules } from './import-schedules.ts';

export async function loadSchedules(context: ServerContext, path: string): Promise<void> {
  const { rowCount, unknownModels, unknownServices } = await importSchedules(context, new ImportFile(path));
  console.log(`Imported schedules. Rows: ${formatCount(rowCount)}.`);
  printList(UNKNOWN_MODELS, unknownModels);
  printList("These are none of the app's services, and are added under their own names:", unknownServices);
}
