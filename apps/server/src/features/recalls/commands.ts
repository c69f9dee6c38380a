import { calendarDaySchema, formatCount, localDay, type CalendarDay } from '@companion/domain';
import { InvalidArgumentError } from 'commander';
import type { CommandTools } from '../../feature.ts';
import { ImportFile } from '../../imports/index.ts';
import { importCampaigns } from './import-campaigns.ts';
import { importStatuses, type StatusOptions } from './import-statuses.ts';

function readPastDay(text: string): CalendarDay {
  if (calendarDaySchema.safeParse(text).success && text <= localDay(new Date())) return text;
  throw new InvalidArgumentError('Write a day that is not in the future, as YYYY-MM-DD.');
}

export function addRecallCommands({ imports, withContext }: CommandTools): void {
  imports
    .command('recalls')
    .description("load NHTSA's recall campaigns, which go by make, model and year")
    .argument('<file>', "NHTSA's flat file, plain or zipped")
    .action((path: string) =>
      withContext(async (context) => {
        const { campaignCount, rowCount, asOf, facts, unplaced } = await importCampaigns(
          context,
          new ImportFile(path, console.error),
        );
        console.log(
          `Imported recalls. Campaigns: ${formatCount(campaignCount)}. Rows: ${formatCount(rowCount)}. Newest record: ${asOf ?? 'undated'}.`,
        );
        const missing = context.profile.makes.filter((make) => !facts.makes.includes(make));
        if (missing.length > 0)
          console.log(`No recalls for ${missing.join(', ')}: their vehicles show as not checked.`);
        if (unplaced.length > 0) console.log(['The VIN data has no model for these names:', ...unplaced].join('\n  '));
      }),
    );

  imports
    .command('recall-status')
    .description("load the maker's recall status for each vehicle")
    .argument('<file>', 'a CSV file with the columns vin, campaignCode, status and partsAvailable')
    .option('--complete', 'the file lists every vehicle of its campaigns, so a VIN with no row is cleared of them')
    .option('--as-of <day>', "the day of the export, as YYYY-MM-DD (default: the file's last change)", readPastDay)
    .action((path: string, options: StatusOptions) =>
      withContext(async (context) => {
        const { rowCount, asOf } = await importStatuses(context, new ImportFile(path, console.error), options);
        console.log(`Imported recall statuses. Rows: ${formatCount(rowCount)}. Dated: ${asOf}.`);
      }),
    );
}
