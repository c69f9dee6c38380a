import {
  formatDay,
  formatMileage,
  typedOdometerSchema,
  type CurrentOdometer,
  type DistanceUnit,
} from '@companion/domain';
import { FormTextField, type TextFieldOptions } from '@companion/ui';
import type { ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { z } from 'zod';

export const UNIT_CHOICES = [
  { value: 'mi', label: 'Miles' },
  { value: 'km', label: 'Kilometers' },
] as const;

export const odometerFormSchema = z.object({ odometer: typedOdometerSchema });

export function latestReadingHint({ value, unit, date }: CurrentOdometer): string | undefined {
  return date ? `Latest: ${formatMileage(value, unit)} on ${formatDay(date)}` : undefined;
}

type Props<Values extends FieldValues, Parsed> = Partial<TextFieldOptions> & {
  control: Control<Values, unknown, Parsed>;
  unit: DistanceUnit;
};

/** For a form whose `odometer` is checked with `typedOdometerSchema`. */
export function OdometerField<Values extends { odometer: string }, Parsed>(props: Props<Values, Parsed>): ReactNode {
  const { unit, ...field } = props;
  const name = 'odometer' as Path<Values>;
  return <FormTextField tabular label="Odometer" inputMode="numeric" suffix={unit} name={name} {...field} />;
}
