import { describeVehicle } from '@companion/domain';
import { Card, Icon, IconCircle, spoken, Text, Touchable, useCramped } from '@companion/ui';
import { router } from 'expo-router';
import Car from 'lucide-react-native/icons/car';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { OdometerLine } from '@/features/vehicles';
import { HelpButtons } from '@/shared/HelpButtons';
import type { OwnedVehicle } from '@/shared/queries';
import { routes } from '@/shared/routes';
import { StatusRow } from './StatusRow';

export function GarageCard({ vehicle }: { vehicle: OwnedVehicle }): ReactNode {
  const cramped = useCramped();
  return (
    <Card variant="lead" className="gap-2">
      <Touchable
        label={spoken(vehicle.nickname, describeVehicle(vehicle))}
        onPress={() => router.push(routes.hub(vehicle.id))}
        className="mb-1.5 min-h-14 flex-row items-center gap-3"
      >
        {!cramped && <IconCircle icon={Car} size={48} />}
        <View className="flex-1">
          <Text variant="heading" level={0} weight="bold">
            {vehicle.nickname}
          </Text>
          <Text variant="small" tone="secondary">
            {describeVehicle(vehicle)}
          </Text>
        </View>
        {!cramped && <Icon icon={ChevronRight} tone="faint" />}
      </Touchable>
      <StatusRow vehicle={vehicle} />
      <OdometerLine vehicle={vehicle} />
      <HelpButtons vehicle={vehicle} />
    </Card>
  );
}
