import type { CalendarDay } from '@companion/domain';
import type { ReactNode } from 'react';
import { momentOf, wallClockOf, type PickerProps, type WallClock } from './wall-clock';
import { WallClockField } from './WallClockField';

/** Picks a day on the calendar, which stays that day in every time zone. */
export function DayPicker(props: PickerProps<CalendarDay>): ReactNode {
  return <WallClockField {...props} mode="date" />;
}

function shown(instant: string | null | undefined): WallClock | undefined {
  return instant ? wallClockOf(instant, 'datetime') : undefined;
}

/** Picks a date and time on this device's clock. The values are ISO instants. */
export function InstantPicker({ value, min, max, onChange, ...wording }: PickerProps<string>): ReactNode {
  return (
    <WallClockField
      {...wording}
      mode="datetime"
      value={shown(value) ?? null}
      min={shown(min)}
      max={shown(max)}
      onChange={(clock) => onChange(clock && momentOf(clock).toISOString())}
    />
  );
}
