import { formatCount } from '@companion/domain';
import type { CommandTools } from '../../feature.ts';
import { ImportFile } from '../../imports/index.ts';
import { importDealers } from './import-dealers.ts';

const IDS_NAMED = 10;

export function addDealerCommands({ imports, withContext }: CommandTools): void {
  imports
    .command('dealers')
    .description('load the dealer network')
    .argument('<file>', 'a CSV file with the columns id, name, address, city, state, zip and phone, and hours by day')
    .action((path: string) =>
      withContext(async (context) => {
        const { rowCount, certified, withoutHours, placedByZip, left } = await importDealers(
          context,
          new ImportFile(path, console.error),
        );
        console.log(
          `Imported dealers: ${formatCount(rowCount)}. Certified for repair: ${formatCount(certified)}. ` +
            `Without hours: ${formatCount(withoutHours)}. Placed by ZIP code alone: ${formatCount(placedByZip)}.`,
        );
        if (left.length === 0) return;
        const ids = left.slice(0, IDS_NAMED).join(', ') + (left.length > IDS_NAMED ? ', …' : '');
        console.log(`Left the network: ${formatCount(left.length)} (${ids}).`);
      }),
    );
}
