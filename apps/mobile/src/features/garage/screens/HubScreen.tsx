import { describeVehicle, vinGroups } from '@companion/domain';
import { Button, Card, Divider, RoundButton, Screen, Text, ValueRow } from '@companion/ui';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { readBookingNoteOnDelete } from '@/features/bookings';
import { SafetyWarning } from '@/features/recalls';
import { SyncSign } from '@/features/sync-status';
import { DetailsRow } from '@/features/vehicle-details';
import { OdometerLine, ReadingsLink, useDeleteVehicle } from '@/features/vehicles';
import { CopyButton } from '@/shared/CopyButton';
import { FailureNotice } from '@/shared/failures';
import { pullToRefresh } from '@/shared/pull-to-refresh';
import type { OwnedVehicle } from '@/shared/queries';
import { goBack, routes } from '@/shared/routes';
import { SignedOutNotice } from '@/shared/SignedOutNotice';
import { VehicleRoute } from '@/shared/VehicleRoute';
import { DealerSuggestion } from '../components/DealerSuggestion';
import { HubTiles } from '../components/HubTiles';

function Hub({ vehicle }: { vehicle: OwnedVehicle }): ReactNode {
  const deletion = useDeleteVehicle(vehicle, readBookingNoteOnDelete);
  const details = [vehicle.trim, vehicle.color, vehicle.plate].filter(Boolean).join(' · ');
  const edit = (): void => router.push(routes.editVehicle(vehicle.id));
  return (
    <Screen
      label="Vehicle"
      title={vehicle.nickname}
      refreshControl={pullToRefresh}
      onBack={() => goBack()}
      trailing={<RoundButton icon={Pencil} label="Edit vehicle" onPress={edit} />}
    >
      <SafetyWarning vehicle={vehicle} />
      <SignedOutNotice />
      <Card variant="lead" className="pb-2">
        <View className="pb-1">
          <Text variant="heading">{describeVehicle(vehicle)}</Text>
          {details ? (
            <Text variant="small" tone="secondary">
              {details}
            </Text>
          ) : null}
        </View>
        <OdometerLine vehicle={vehicle} />
        <Divider />
        <ReadingsLink vehicle={vehicle} />
        <Divider />
        <ValueRow
          tabular
          label="VIN"
          value={vinGroups(vehicle.vin).join(' ')}
          trailing={<CopyButton what="VIN" text={vehicle.vin} />}
        />
      </Card>
      <DealerSuggestion vehicle={vehicle} />
      <HubTiles vehicle={vehicle} />
      <DetailsRow vehicle={vehicle} />
      <SyncSign />
      <FailureNotice title="Couldn't delete" error={deletion.error} />
      <Button
        variant="quiet"
        tone="danger"
        icon={Trash}
        label="Delete vehicle"
        busy={deletion.isPending}
        onPress={() => deletion.mutate()}
      />
    </Screen>
  );
}

export function HubScreen(): ReactNode {
  return <VehicleRoute>{(vehicle) => <Hub vehicle={vehicle} />}</VehicleRoute>;
}
