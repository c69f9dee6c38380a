import { localDay, type OwnerRow, type Recall, type RecallCheck } from '@companion/domain';
import type { Db, Tables } from '../../db/tables.ts';
import type { ServerContext } from '../../feature.ts';
import { findLoaded } from '../../imports/dataset.ts';
import { findMake } from '../vin/index.ts';
import { findCampaigns, type Campaign } from './campaigns.ts';
import { sampleRecallsOf } from './samples.ts';
import { campaignList, statusList } from './tables.ts';

type Vehicle = Pick<OwnerRow<'vehicle'>, 'vin' | 'year' | 'make' | 'model' | 'modelFromOwner'>;
type StatusRow = Tables['recall_statuses'];

/** Of rows that disagree, the one that keeps the recall in view decides. */
const CAUTION: Record<Recall['status'], number> = { remedy_not_available: 2, open: 1, remedied: 0 };

/** For a campaign that the maker lists and NHTSA's file does not, or not yet. */
function undescribed({ campaign, code }: StatusRow): Campaign {
  return {
    key: campaign,
    makerCodes: [],
    matchesModel: false,
    details: {
      campaignCode: code,
      title: `Recall ${code}`,
      reportedOn: null,
      defect: 'The maker lists this vehicle for this recall, but no description is available here yet.',
      risk: '',
      remedy: 'Give a dealer the campaign number and your VIN to learn what the repair is.',
      doNotDrive: false,
      parkOutside: false,
    },
  };
}

function isFor({ key, makerCodes }: Campaign, row: StatusRow): boolean {
  return row.campaign === key || makerCodes.includes(row.campaign);
}

function recallOf(vin: string, campaign: Campaign, row: StatusRow | undefined): Recall {
  const shared = { ...campaign.details, id: `${vin}-${campaign.key}`, sample: false };
  if (!row) return { ...shared, match: 'model', status: 'open', partsAvailable: null };
  const parts = row.status === 'remedy_not_available' ? 0 : row.partsAvailable;
  return { ...shared, match: 'vin', status: row.status, partsAvailable: parts === null ? null : parts === 1 };
}

function urgency({ status, doNotDrive, parkOutside, match }: Recall): number {
  if (status === 'remedied') return 0;
  return 1 + Number(match === 'vin') + 2 * Number(parkOutside) + 4 * Number(doNotDrive);
}

function mostUrgentFirst(a: Recall, b: Recall): number {
  return urgency(b) - urgency(a) || (b.reportedOn ?? '').localeCompare(a.reportedOn ?? '') || a.id.localeCompare(b.id);
}

async function statusRowsOf(db: Db, generation: number, vin: string): Promise<StatusRow[]> {
  const rows = await db
    .selectFrom('recall_statuses')
    .selectAll()
    .where('generation', '=', generation)
    .where('vin', '=', vin)
    .execute();
  return rows.sort(
    (a, b) => CAUTION[b.status] - CAUTION[a.status] || (a.partsAvailable ?? 0) - (b.partsAvailable ?? 0),
  );
}

async function checkImportedData(db: Db, vehicle: Vehicle): Promise<RecallCheck> {
  const [list, statuses] = await Promise.all([findLoaded(db, campaignList), findLoaded(db, statusList)]);
  const rows = statuses ? await statusRowsOf(db, statuses.generation, vehicle.vin) : [];
  const listedMake = findMake(vehicle.make, list?.facts.makes ?? []);
  const named = { ...vehicle, make: listedMake ?? vehicle.make };
  const campaigns = list
    ? await findCampaigns(
        db,
        list.generation,
        named,
        rows.map((row) => row.campaign),
      )
    : [];
  for (const row of rows) if (!campaigns.some((campaign) => isFor(campaign, row))) campaigns.push(undescribed(row));

  const complete = new Set(statuses?.facts.completeCampaigns);
  const isComplete = ({ key, makerCodes }: Campaign): boolean =>
    complete.has(key) || (makerCodes.length > 0 && makerCodes.every((code) => complete.has(code)));
  const recalls = campaigns.flatMap((campaign) => {
    const row = rows.find((candidate) => isFor(campaign, candidate));
    return row || (campaign.matchesModel && !isComplete(campaign)) ? [recallOf(vehicle.vin, campaign, row)] : [];
  });

  // The answer is as old as the oldest file that it rests on.
  const usesStatuses = rows.length > 0 || campaigns.some(isComplete);
  const days = [(listedMake || recalls.length > 0) && list?.asOf, usesStatuses && statuses?.asOf];
  return {
    checked: listedMake !== undefined && !vehicle.modelFromOwner,
    dataAsOf: days.flatMap((day) => day || []).sort()[0] ?? null,
    sample: false,
    recalls: recalls.sort(mostUrgentFirst),
  };
}

export async function checkRecalls({ db, profile, now }: ServerContext, vehicle: Vehicle): Promise<RecallCheck> {
  const found = await checkImportedData(db, vehicle);
  const samples = profile.sample ? sampleRecallsOf(vehicle.vin) : undefined;
  if (!samples) return found;
  const recalls = [...samples, ...found.recalls].sort(mostUrgentFirst);
  return { checked: true, dataAsOf: found.dataAsOf ?? localDay(now()), sample: true, recalls };
}
