import {
  formatDay,
  formatMileage,
  readWholeDistance,
  type CurrentOdometer,
  type RecordFormValues,
  type TypedRecord,
} from '@companion/domain';
import { Chip, FormTextField } from '@companion/ui';
import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { OdometerField } from '@/shared/OdometerField';
import { useRecentShops } from '../queries';

const MOST_SHOPS = 3;

type FieldProps = { control: Control<TypedRecord, unknown, RecordFormValues> };

/** A figure under the latest is allowed without a question, but says that the odometer will stay. */
export function RecordOdometerField({ control, latest }: FieldProps & { latest: CurrentOdometer }): ReactNode {
  const typed = readWholeDistance(useWatch({ control, name: 'odometer' }));
  const figure = formatMileage(latest.value, latest.unit);
  const usualHint = latest.date ? `Latest: ${figure} on ${formatDay(latest.date)}` : undefined;
  const isLower = typed !== null && typed < latest.value;
  return (
    <OdometerField
      selectTextOnFocus
      control={control}
      unit={latest.unit}
      hint={isLower ? `Lower than the latest reading, so the odometer stays at ${figure}.` : usualHint}
    />
  );
}

/** Offers the shops of earlier records, narrowed by what is typed. */
export function ShopField({ control }: FieldProps): ReactNode {
  const { field } = useController({ control, name: 'performedBy' });
  const typed = field.value.trim().toLowerCase();
  const shops = useRecentShops().filter((shop) => shop !== field.value && shop.toLowerCase().includes(typed));
  return (
    <View className="gap-2">
      <FormTextField
        optional
        control={control}
        name="performedBy"
        label="Where it was done"
        placeholder="Shop, dealer or yourself"
        autoCapitalize="words"
      />
      {shops.length > 0 && (
        <View role="group" aria-label="Recent shops" className="flex-row flex-wrap gap-2">
          {shops.slice(0, MOST_SHOPS).map((shop) => (
            <Chip key={shop} label={shop} onPress={() => field.onChange(shop)} />
          ))}
        </View>
      )}
    </View>
  );
}
