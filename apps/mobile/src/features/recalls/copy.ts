import { formatDay, formatInstant, type Recall, type RecallStanding } from '@companion/domain';
import type { Tone } from '@companion/ui';
import type { StatusLine } from '@/shared/status-line';
import { counted } from '@/shared/wording';
import type { SavedRecalls } from './queries';

export const MAY_APPLY = 'May apply to this vehicle';

export function advisoryOf({ doNotDrive, parkOutside }: Recall): string | undefined {
  if (doNotDrive) return 'Do not drive';
  return parkOutside ? 'Park outside' : undefined;
}

export function statusOf({ status, match }: Recall): { label: string; tone: Tone } {
  if (status === 'remedied') return { label: 'Remedied', tone: 'good' };
  if (match === 'model') return { label: MAY_APPLY, tone: 'caution' };
  return { label: status === 'open' ? 'Open' : 'Open, no remedy yet', tone: 'danger' };
}

export function partsOf({ partsAvailable }: Recall): { label: string; tone: Tone } {
  if (partsAvailable === null) return { label: 'Parts availability unknown', tone: 'neutral' };
  return partsAvailable
    ? { label: 'Parts available', tone: 'good' }
    : { label: 'Parts not yet available', tone: 'caution' };
}

export function bookingCaution({ status, match, partsAvailable }: Recall): string | undefined {
  if (status === 'remedy_not_available')
    return 'There is no repair yet. A dealer can advise you, but may not fix it now.';
  if (match === 'model') return 'It covers some vehicles of this model and year. A dealer can check yours by its VIN.';
  return partsAvailable === false ? 'The dealer may need to wait for parts before repairing it.' : undefined;
}

export function whenChecked({ savedAt, value }: SavedRecalls): string {
  const data = value.dataAsOf ? `\nRecall data as of ${formatDay(value.dataAsOf)}` : '';
  return `${value.checked ? 'Checked' : 'Last tried'} ${formatInstant(savedAt)}${data}`;
}

/** "2 open recalls, 1 may apply". Empty when nothing needs a repair. */
export function unrepairedSummary({ open, mayApply }: RecallStanding): string {
  if (open.length === 0) return mayApply.length > 0 ? `${counted(mayApply.length, 'recall')} may apply` : '';
  return counted(open.length, 'open recall') + (mayApply.length > 0 ? `, ${mayApply.length} may apply` : '');
}

export function recallLine({ value, newCodes }: SavedRecalls, standing: RecallStanding): StatusLine {
  const { open, mayApply, warning, isClear, isDataOld } = standing;
  const marks = `${newCodes.length > 0 ? ' (new)' : ''}${value.sample ? ' (sample)' : ''}`;
  if (warning) {
    const text = `${advisoryOf(warning)}${warning.match === 'model' ? ': may apply' : ''}${marks}`;
    return { text, tone: 'danger', concern: 'unsafe' };
  }
  if (open.length + mayApply.length > 0) {
    const counts = [open.length > 0 && `${open.length} open`, mayApply.length > 0 && `${mayApply.length} may apply`];
    return {
      text: counts.filter(Boolean).join(', ') + marks,
      headline: unrepairedSummary(standing) + marks,
      tone: open.length > 0 ? 'danger' : 'caution',
      concern: 'recall',
    };
  }
  if (!isClear) return { text: "Couldn't be checked", headline: "Recalls couldn't be checked" };
  const age = isDataOld && value.dataAsOf ? ` as of ${formatDay(value.dataAsOf)}` : '';
  return { text: `None open${age}${marks}`, headline: `No open recalls${age}${marks}`, tone: age ? undefined : 'good' };
}
