import type { FieldWording } from '@companion/ui';
import dayjs from 'dayjs';

export type WallClockMode = 'date' | 'datetime';

/** What a clock on the wall shows, with no zone: YYYY-MM-DD or YYYY-MM-DDTHH:mm. It sorts as text. */
export type WallClock = string;

export type PickerProps<Value> = FieldWording & {
  value: Value | null;
  /** Null when the field is cleared or, in a browser, half typed. */
  onChange: (value: Value | null) => void;
  /** A browser lets a value outside these be typed, so the form's schema has to check them too. */
  min?: Value;
  max?: Value;
};

export type WallClockFieldProps = PickerProps<WallClock> & { mode: WallClockMode };

export interface SystemPickerOptions {
  title: string;
  mode: WallClockMode;
  minimumDate?: Date;
  maximumDate?: Date;
  onPick: (picked: Date) => void;
}

export function wallClockOf(moment: Date | string, mode: WallClockMode): WallClock {
  return dayjs(moment).format(mode === 'date' ? 'YYYY-MM-DD' : 'YYYY-MM-DDTHH:mm');
}

/** In this device's zone. A bare day would be read as UTC, so it is given a time of day. */
export function momentOf(clock: WallClock, timeOfDay = '12:00'): Date {
  return new Date(clock.includes('T') ? clock : `${clock}T${timeOfDay}`);
}
