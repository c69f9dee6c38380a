import { formatCount } from '@companion/domain';
import type { ServerContext } from '../../feature.ts';
import { ImportFile } from '../../imports/index.ts';
import { importDealers } from './import-dealers.ts';

const IDS_NAMED = 10;

export async function loadDealers(context: ServerContext, path: string): Promise<void> {
  const { rowCount, certified, withoutHours, placedByZip, left } = await importDealers(context, new ImportFile(path));
  console.log(
    `Imported dealers: ${formatCount(rowCount)}. Certified for repair: ${formatCount(certified)}. ` +
      `Without hours: ${formatCount(withoutHours)}. Placed by ZIP code alone: ${formatCount(placedByZip)}.`,
  );
  if (left.length === 0) return;
  const ids = left.slice(0, IDS_NAMED).join(', ') + (left.length > IDS_NAMED ? ', …' : '');
  console.log(`Left the network: ${formatCount(left.length)} (${ids}).`);
}
