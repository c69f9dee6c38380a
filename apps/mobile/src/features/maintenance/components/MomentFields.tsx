import {
  capitalized,
  datePrecision,
  formatMileage,
  formatRecordDate,
  formatRecordMileage,
  isEstimated,
  momentFormSchema,
  readWholeDistance,
  type CalendarDay,
  type CurrentOdometer,
  type Remembered,
  type ServiceMoment,
  type TypedMoment,
} from '@companion/domain';
import { Card, Labelled, Segments, Text } from '@companion/ui';
import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { DayPicker } from '@/device/date-picker';
import { latestReadingHint, OdometerField } from '@/shared/OdometerField';
import { MonthField } from './MonthField';

const DATE_KINDS = [
  { value: 'day', label: 'Exact day' },
  { value: 'month', label: 'Month' },
  { value: 'unknown', label: "Don't know" },
] as const;

/** An estimate is left out, so that Save cannot turn it into an exact value. */
export function typedMomentOf({ date, isMonthOnly, odometer }: Remembered): TypedMoment {
  const dateKind = date === null ? 'unknown' : isMonthOnly ? 'month' : 'day';
  const dateAs = (kind: string): string => (kind === dateKind && date) || '';
  return { dateKind, date: dateAs('day'), month: dateAs('month'), odometer: String(odometer ?? '') };
}

/** A figure under the latest is allowed without a question, but says that the odometer will stay. */
function odometerHint(
  figure: number | null,
  moment: ServiceMoment | null,
  latest: CurrentOdometer,
): string | undefined {
  if (moment && isEstimated(moment)) {
    return `If left empty, it is saved as ${formatRecordMileage(moment, latest.unit)}.`;
  }
  if (figure === null || figure >= latest.value) return latestReadingHint(latest);
  return `Lower than the latest reading, so the odometer stays at ${formatMileage(latest.value, latest.unit)}.`;
}

interface Props<Values extends TypedMoment, Parsed> {
  control: Control<Values, unknown, Parsed>;
  modelYear: number;
  latestDay: CalendarDay;
  latest: CurrentOdometer;
  /** What would be saved. */
  complete: (given: Remembered) => ServiceMoment | null;
}

/** The date and the odometer of a service, of which one is enough. */
export function MomentFields<Values extends TypedMoment, Parsed>(props: Props<Values, Parsed>): ReactNode {
  const { modelYear, latestDay, latest, complete } = props;
  // The fields of a larger form are no concern here.
  const control = props.control as unknown as Control<TypedMoment>;
  // A date also answers the odometer's complaint that nothing is given.
  const rules = { deps: ['odometer' as const] };
  const kind = useController({ control, name: 'dateKind', rules }).field;
  const day = useController({ control, name: 'date', rules });
  const month = useController({ control, name: 'month', rules });
  const odometer = useWatch({ control, name: 'odometer' });

  const typed = { dateKind: kind.value, date: day.field.value, month: month.field.value, odometer };
  const given = momentFormSchema(latestDay, true).safeParse(typed).data?.remembered;
  const moment = given ? complete(given) : null;
  const guessedDate = moment && datePrecision(moment) === 'estimate' ? formatRecordDate(moment) : undefined;
  const dateHint = guessedDate && `If left empty, it is saved as ${guessedDate}.`;

  return (
    <>
      <Labelled label="When it was done">
        <View className="gap-2">
          <Segments label="When it was done" options={DATE_KINDS} value={kind.value} onChange={kind.onChange} />
          {kind.value === 'day' && (
            <DayPicker
              hideLabel
              label="Date"
              max={latestDay}
              value={day.field.value || null}
              hint={dateHint}
              error={day.fieldState.error?.message}
              onChange={(picked) => day.field.onChange(picked ?? '')}
            />
          )}
          {kind.value === 'month' && (
            <MonthField
              hideLabel
              label="Month"
              firstYear={modelYear - 1}
              latestDay={latestDay}
              value={month.field.value}
              hint={dateHint}
              error={month.fieldState.error?.message}
              onChange={month.field.onChange}
            />
          )}
          {kind.value === 'unknown' && (
            <Card variant="inset">
              <Text tone="secondary">
                {guessedDate ? `${capitalized(guessedDate)}, as an estimate` : 'Estimated from the odometer'}
              </Text>
            </Card>
          )}
        </View>
      </Labelled>
      <OdometerField
        selectTextOnFocus
        control={control}
        unit={latest.unit}
        hint={odometerHint(readWholeDistance(odometer), moment, latest)}
      />
    </>
  );
}
