import type { RecordFormValues, TypedRecord } from '@companion/domain';
import { Chip, FormTextField } from '@companion/ui';
import DollarSign from 'lucide-react-native/icons/dollar-sign';
import type { ReactNode } from 'react';
import { Controller, useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import type { OwnedVehicle } from '@/shared/queries';
import { useKnownServices, useRecentShops } from '../queries';
import { ServicesField } from './ServicesField';

const MOST_SHOPS = 3;

type FieldProps = { control: Control<TypedRecord, unknown, RecordFormValues> };

/** Offers the shops of earlier records, narrowed by what is typed. */
function ShopField({ control }: FieldProps): ReactNode {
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

interface Props extends FieldProps {
  vehicle: OwnedVehicle;
  typedService: string;
  onTypedService: (name: string) => void;
}

export function RecordFields({ control, vehicle, typedService, onTypedService }: Props): ReactNode {
  const known = useKnownServices(vehicle);
  return (
    <>
      <Controller
        control={control}
        name="serviceTypes"
        render={({ field, fieldState }) => (
          <ServicesField
            known={known}
            chosen={field.value}
            onChange={field.onChange}
            typedName={typedService}
            onTypedName={onTypedService}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        optional
        tabular
        control={control}
        name="costCents"
        label="Cost"
        inputMode="decimal"
        icon={DollarSign}
      />
      <ShopField control={control} />
      <FormTextField optional multiline control={control} name="notes" label="Notes" />
    </>
  );
}
