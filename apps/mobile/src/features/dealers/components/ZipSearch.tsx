import { zipSchema } from '@companion/domain';
import { FormTextField, RoundButton } from '@companion/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { z } from 'zod';

const zipFormSchema = z.object({ zip: zipSchema });

interface Props {
  /** Null once the field is emptied. */
  onZip: (zip: string | null) => void;
  onLocate: () => void;
  /** The search follows the phone. */
  locating: boolean;
  error?: string;
}

export function ZipSearch({ onZip, onLocate, locating, error }: Props): ReactNode {
  const form = useForm({ resolver: zodResolver(zipFormSchema), defaultValues: { zip: '' } });
  const submit = form.handleSubmit(({ zip }) => {
    Keyboard.dismiss();
    onZip(zip);
  });
  // iOS's number pad has no Search key, so a complete ZIP code searches by itself.
  function searchIfComplete(text: string): void {
    const { data } = zipSchema.safeParse(text);
    if (data) onZip(data);
    if (text !== '') return;
    form.reset();
    onZip(null);
  }
  function locate(): void {
    Keyboard.dismiss();
    form.reset();
    onLocate();
  }
  return (
    <View className="flex-row items-start gap-2">
      <FormTextField
        control={form.control}
        name="zip"
        hideLabel
        label="ZIP code"
        placeholder="ZIP code"
        className="flex-1"
        keyboardType="number-pad"
        autoComplete="postal-code"
        returnKeyType="search"
        maxLength={12}
        error={error}
        onChangeText={searchIfComplete}
        onSubmitEditing={() => void submit()}
        trailing={<RoundButton variant="quiet" icon={Search} label="Search" onPress={() => void submit()} />}
      />
      <View className="pt-0.5">
        <RoundButton
          variant={locating ? 'tinted' : 'secondary'}
          icon={LocateFixed}
          label="Use my location"
          onPress={locate}
        />
      </View>
    </View>
  );
}
