import { calendarDaySchema, formatCount, localDay } from '@companion/domain';
import type { ServerContext } from '../../feature.ts';
import { ImportFile, printList, UNKNOWN_MODELS } from '../../imports/index.ts';
import { OperatorError } from '../../operator-error.ts';
import { importCampaigns } from './import-campaigns.ts';
import { importStatuses, type StatusOptions } from './import-statuses.ts';

export async function loadCampaigns(context: ServerContext, path: string): Promise<void> {
  const { campaignCount, rowCount, asOf, facts, unplaced } = await importCampaigns(context, new ImportFile(path));
  console.log(
    `Imported recalls. Campaigns: ${formatCount(campaignCount)}. Rows: ${formatCount(rowCount)}. ` +
      `Newest record: ${asOf ?? 'undated'}.`,
  );
  const missing = context.profile.makes.filter((make) => !facts.makes.includes(make));
  if (missing.length > 0) console.log(`No recalls for ${missing.join(', ')}: their vehicles show as not checked.`);
  printList(UNKNOWN_MODELS, unplaced);
}

export async function loadStatuses(context: ServerContext, path: string, options: StatusOptions): Promise<void> {
  const pastDaySchema = calendarDaySchema.refine((day) => day <= localDay(context.now()));
  if (!pastDaySchema.optional().safeParse(options.asOf).success) {
    throw new OperatorError('--as-of: Write a day that is not in the future, as YYYY-MM-DD.');
  }
  const { rowCount, asOf } = await importStatuses(context, new ImportFile(path), options);
  console.log(`Imported recall statuses. Rows: ${formatCount(rowCount)}. Dated: ${asOf}.`);
}
