import type { VehicleContents } from '@companion/client';
import { convertDistance, formatMileage, type DistanceUnit } from '@companion/domain';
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

export function unitQuestion(value: number, from: DistanceUnit, to: DistanceUnit): Question<'convert' | 'relabel'> {
  const becomes = (result: number): string => `${formatMileage(value, from)} becomes ${formatMileage(result, to)}`;
  return {
    title: `Switch to ${to === 'km' ? 'kilometers' : 'miles'}?`,
    text: 'This applies to the odometer and to your records.',
    options: [
      { value: 'convert', label: 'Convert the figures', detail: becomes(convertDistance(value, from, to)) },
      { value: 'relabel', label: 'Only correct the label', detail: becomes(value) },
    ],
  };
}
