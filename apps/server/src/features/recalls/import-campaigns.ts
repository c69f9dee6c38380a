import { localDay, nameKey, type CalendarDay, type MakerProfile } from '@companion/domain';
import type { ServerContext } from '../../feature.ts';
import { replaceDataset, type AddRow, type ImportFile, type LoadedData } from '../../imports/index.ts';
import { OperatorError } from '../../operator-error.ts';
import { findMake, makeAsSold, modelsOf } from '../vin/index.ts';
import { campaignKey } from './campaign-key.ts';
import { readFlatDate, readFlatFile, type FlatRecord } from './flat-file.ts';
import { canPlace } from './model-names.ts';
import { plainText, sentenceWriter } from './readable-text.ts';
import { campaignList, UNKNOWN_YEAR } from './tables.ts';

const ADVISORY = /^(yes|y|no|n|)$/i;
const NO_CODE = /^(.?|AND|NA|NONE)$/;
const MAX_NAME_LENGTH = 256;

function faultOf(record: FlatRecord): string | undefined {
  if (record.fault) return record.fault;
  if (!/^(\d{4})?$/.test(record.year)) return 'Its model year is not four digits.';
  if (record.model.length > MAX_NAME_LENGTH) return `Its model has over ${MAX_NAME_LENGTH} characters.`;
  if (!ADVISORY.test(record.doNotDrive) || !ADVISORY.test(record.parkOutside)) return 'An advisory is not Yes or No.';
  return undefined;
}

/** Stores the records of the profile's makes, and tallies what the operator is told of them. */
class CampaignLoader {
  readonly campaigns = new Set<string>();
  readonly makes = new Set<string>();
  /** By make and model, whether the VIN data has it. */
  readonly placed = new Map<string, boolean>();
  rowCount = 0;
  readonly #profile: MakerProfile;
  readonly #add: AddRow;
  readonly #asSentences: (text: string) => string;

  constructor(profile: MakerProfile, add: AddRow) {
    this.#profile = profile;
    this.#add = add;
    const models = profile.makes.flatMap(modelsOf).filter(({ to }) => to >= profile.firstModelYear);
    this.#asSentences = sentenceWriter([...profile.makes, ...models.map(({ model }) => model)]);
  }

  async store(record: FlatRecord, make: string, year: number): Promise<void> {
    const campaign = campaignKey(record.code);
    if (!this.campaigns.has(campaign)) await this.#storeCampaign(campaign, record);
    const model = plainText(record.model);
    await this.#add('recall_vehicles', {
      campaign,
      year,
      make,
      model,
      component: plainText(record.component),
      doNotDrive: Number(/^y/i.test(record.doNotDrive)),
      parkOutside: Number(/^y/i.test(record.parkOutside)),
    });
    this.rowCount += 1;

    // Accessories, tyres and old vehicles say nothing of whether the file has the make's vehicles that we cover.
    const latestYear = year === UNKNOWN_YEAR ? Number(record.reportedOn.slice(0, 4)) : year;
    if (/^[ETC]$/i.test(record.type) || latestYear < this.#profile.firstModelYear) return;
    this.makes.add(make);
    const name = `${make.toUpperCase()} ${model}`;
    // Cloned, because a slice of a line would keep the file's whole chunk in memory.
    if (!this.placed.has(name))
      this.placed.set(structuredClone(name), canPlace({ make, model, year }, this.#profile.makes));
  }

  async #storeCampaign(campaign: string, record: FlatRecord): Promise<void> {
    this.campaigns.add(campaign);
    const readable = (text: string): string => this.#asSentences(plainText(text));
    await this.#add('recall_campaigns', {
      campaign,
      code: record.code,
      makerCodes: record.makerCodes
        .split(/[\s,;/&]+/)
        .map(nameKey)
        .filter((code) => !NO_CODE.test(code))
        .join(' '),
      reportedOn: readFlatDate(record.reportedOn) ?? readFlatDate(record.createdOn),
      defect: readable(record.defect),
      risk: readable(record.risk),
      remedy: readable(record.remedy),
    });
  }
}

export interface CampaignImport extends LoadedData<{ makes: string[] }> {
  campaignCount: number;
  /** Makes and models in the file that the VIN data lacks. */
  unplaced: string[];
}

export async function importCampaigns(context: ServerContext, file: ImportFile): Promise<CampaignImport> {
  const { profile } = context;
  const tomorrow = localDay(new Date(context.now().getTime() + 86_400_000)).replaceAll('-', '');
  let tally = { campaignCount: 0, unplaced: [] as string[] };
  const loaded = await replaceDataset(context, campaignList, file, async (add) => {
    const loader = new CampaignLoader(profile, add);
    // The file has no date of its own, but NHTSA adds a record for some make on most working days.
    let newest = '';
    let asOf: CalendarDay | null = null;
    for await (const record of readFlatFile(file)) {
      for (const date of record.fault ? [] : [record.createdOn, record.reportedOn]) {
        if (date > newest && date <= tomorrow && readFlatDate(date)) [newest, asOf] = [date, readFlatDate(date)];
      }
      const year = Number(record.year) || UNKNOWN_YEAR;
      const make = findMake(makeAsSold(record.make, record.model, year), profile.makes);
      if (!make) {
        if (record.fault) file.log(`Line ${record.line}: ${record.fault} It is for another make, so it is left out.`);
        continue;
      }
      const fault = faultOf(record);
      if (fault) file.reject(record.line, fault);
      else await loader.store(record, make, year);
    }
    if (loader.makes.size === 0 && file.badRows === 0) {
      throw new OperatorError(
        `It has no recalls for ${profile.makes.join(', ')} vehicles of ${profile.firstModelYear} or newer.`,
      );
    }
    const unplaced = [...loader.placed].flatMap(([name, isPlaced]) => (isPlaced ? [] : [name]));
    tally = { campaignCount: loader.campaigns.size, unplaced: unplaced.sort() };
    return { rowCount: loader.rowCount, asOf, facts: { makes: [...loader.makes] } };
  });
  return { ...loaded, ...tally };
}
