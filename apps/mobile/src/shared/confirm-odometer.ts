import { formatMileage, odometerDoubt, type CalendarDay, type CurrentOdometer } from '@companion/domain';
import { askToConfirm } from '@companion/ui';

/** Asks about a figure that looks like a typing mistake. True when it may be saved. */
export async function confirmOdometer(current: CurrentOdometer, value: number, day: CalendarDay): Promise<boolean> {
  const doubt = odometerDoubt(current, value, day);
  if (!doubt) return true;
  const [typed, last] = [formatMileage(value, current.unit), formatMileage(current.value, current.unit)];
  const gap = formatMileage(Math.abs(value - current.value), current.unit);
  return askToConfirm({
    title: `Is ${typed} right?`,
    text: `That is ${gap} ${doubt === 'lower' ? 'lower than' : 'more than'} the latest reading, ${last}.`,
    confirmLabel: `Yes, use ${typed}`,
    cancelLabel: 'No, let me fix it',
  });
}
