import { Card, Pill, RoundButton, Text, useCramped } from '@companion/ui';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { bookingCaution, partsOf, useSavedRecalls } from '@/features/recalls';

interface Props {
  vehicleId: string;
  recallId: string;
  onRemove: () => void;
}

export function AttachedRecall({ vehicleId, recallId, onRemove }: Props): ReactNode {
  const saved = useSavedRecalls(vehicleId);
  const recall = saved.data?.value.recalls.find(({ id }) => id === recallId);
  const cramped = useCramped();
  const caution = recall && bookingCaution(recall);
  return (
    <Card className="gap-2">
      <View className={cramped ? 'items-start gap-2' : 'flex-row items-center gap-3'}>
        <View className="max-w-full shrink grow gap-0.5">
          <Text variant="label">Recall attached</Text>
          <Text weight="semibold">{recall?.title ?? (saved.isPending ? '…' : "Its details aren't on this phone")}</Text>
        </View>
        <RoundButton icon={X} label="Remove the recall" onPress={onRemove} />
      </View>
      {recall && <Pill {...partsOf(recall)} />}
      {caution && (
        <Text variant="small" tone="secondary">
          {caution}
        </Text>
      )}
    </Card>
  );
}
