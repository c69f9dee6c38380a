import { stat } from 'node:fs/promises';
import { localDay, recallStatusSchema, vinSchema, type CalendarDay } from '@companion/domain';
import { z } from 'zod';
import type { ServerContext } from '../../feature.ts';
import {
  optionalCell,
  readCsv,
  replaceDataset,
  yesNoCell,
  type ImportFile,
  type LoadedData,
} from '../../imports/index.ts';
import { OperatorError } from '../../operator-error.ts';
import { campaignKey } from './campaign-key.ts';
import { statusList } from './tables.ts';

const MAX_COMPLETE_CAMPAIGNS = 20_000;

const statusFile = {
  row: z.object({
    vin: vinSchema,
    campaignCode: z.string().regex(/^[a-z\d][\w /-]{0,19}$/i, "Write NHTSA's campaign number or the maker's code."),
    status: z
      .string()
      .transform((text) => text.toLowerCase().replace(/[\s-]+/g, '_'))
      .pipe(z.enum(recallStatusSchema.options, `Write one of: ${recallStatusSchema.options.join(', ')}.`)),
    partsAvailable: optionalCell(yesNoCell),
  }),
  aliases: {
    vin: ['vehicle identification number', 'vin number'],
    campaignCode: ['campaign', 'campaign number', 'campaign id', 'nhtsa id', 'recall number'],
    status: ['recall status'],
    partsAvailable: ['parts', 'parts availability'],
  },
};

export interface StatusOptions {
  /** The file lists every vehicle of each campaign that it names. */
  complete?: boolean;
  /** The day on which the maker exported it. Without it, the day on which the file was last changed. */
  asOf?: CalendarDay;
}

export function importStatuses(
  context: ServerContext,
  file: ImportFile,
  options: StatusOptions = {},
): Promise<LoadedData> {
  return replaceDataset(context, statusList, file, async (add) => {
    const complete = new Set<string>();
    let rowCount = 0;
    for await (const { row } of readCsv(file, statusFile)) {
      const { vin, campaignCode, status, partsAvailable } = row;
      const campaign = campaignKey(campaignCode);
      if (options.complete && complete.add(campaign).size > MAX_COMPLETE_CAMPAIGNS) {
        throw new OperatorError('It names over 20,000 campaigns.');
      }
      const parts = partsAvailable === null ? null : Number(partsAvailable);
      await add('recall_statuses', { vin, campaign, code: campaignCode.toUpperCase(), status, partsAvailable: parts });
      rowCount += 1;
    }
    const changedAt = Math.min((await stat(file.path)).mtimeMs, context.now().getTime());
    const asOf = options.asOf ?? localDay(new Date(changedAt));
    return { rowCount, asOf, facts: { completeCampaigns: [...complete] } };
  });
}
