import type { VehicleContents } from '@companion/client';
import {
  formatMileage,
  formatRecordDate,
  odometerIn,
  type CurrentOdometer,
  type DistanceUnit,
  type OdometerEntry,
} from '@companion/domain';
import type { askToChoose } from '@companion/ui';
import type { OwnedVehicle } from '@/shared/queries';
import { counted, listed } from '@/shared/wording';

type Question<Value> = Parameters<typeof askToChoose<Value>>[0];

export function deleteQuestion(
  vehicle: OwnedVehicle,
  contents: VehicleContents,
  notes: (string | undefined)[],
): Question<'delete' | 'export'> {
  const { record = 0, accidentReport = 0, receiptPhoto = 0, accidentPhoto = 0, insuranceCard = 0 } = contents;
  const counts: [number, string][] = [
    [record, 'maintenance record'],
    [accidentReport, 'accident report'],
    [receiptPhoto + accidentPhoto + insuranceCard, 'photo'],
  ];
  const going = counts.filter(([count]) => count > 0).map(([count, noun]) => counted(count, noun));
  const what = listed([...going, going.length > 0 ? 'everything else saved for it' : 'everything saved for it']);
  return {
    title: `Delete ${vehicle.nickname}?`,
    text: [`This removes the vehicle from all your devices, with ${what}. It can't be undone.`, ...notes]
      .filter(Boolean)
      .join(' '),
    options: [
      ...(record > 0 ? [{ value: 'export', label: 'Export the history first' } as const] : []),
      { value: 'delete', label: 'Delete vehicle', variant: 'danger' },
    ],
  };
}

export const UNIT_NAMES: Record<DistanceUnit, string> = { mi: 'miles', km: 'kilometers' };

export type UnitSwitch = 'convert' | 'relabel';

/** `results` is what the odometer would be after each. */
export function unitQuestion(now: CurrentOdometer, results: Record<UnitSwitch, CurrentOdometer>): Question<UnitSwitch> {
  const becomes = ({ value, unit }: CurrentOdometer): string =>
    `${formatMileage(now.value, now.unit)} becomes ${formatMileage(value, unit)}`;
  return {
    title: `Switch to ${UNIT_NAMES[results.convert.unit]}?`,
    text: 'This applies to the odometer and to your records.',
    options: [
      { value: 'convert', label: 'Convert the figures', detail: becomes(results.convert) },
      { value: 'relabel', label: 'Only correct the label', detail: becomes(results.relabel) },
    ],
  };
}

export function oldLabelQuestion(entry: OdometerEntry, others: number, unit: DistanceUnit): Question<UnitSwitch> {
  const [saved, meant] = [formatMileage(entry.odometer, entry.odometerUnit), formatMileage(entry.odometer, unit)];
  const rest = others > 0 ? ` Your answer also goes for ${counted(others, 'other figure')}.` : '';
  return {
    title: `Which is right for ${formatRecordDate(entry)}?`,
    text: `It was saved in ${UNIT_NAMES[entry.odometerUnit]}, though the label has been corrected to ${UNIT_NAMES[unit]}.${rest}`,
    options: [
      { value: 'relabel', label: meant, variant: 'primary' },
      { value: 'convert', label: saved, detail: `That is ${formatMileage(odometerIn(unit, entry), unit)}` },
    ],
    cancelLabel: 'Not now',
  };
}

export function readingDeletionText(before: CurrentOdometer, { value, unit }: CurrentOdometer): string {
  if (value === before.value) return `The odometer stays at ${formatMileage(value, unit)}.`;
  const why = value > before.value ? ', because the higher figures that this reading overrode count again' : '';
  return `The odometer will be ${formatMileage(value, unit)}${why}.`;
}
