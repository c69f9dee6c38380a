import { describeVehicle } from '@companion/domain';
import { Button, Card, Text } from '@companion/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FailureNotice } from '@/shared/failures';
import { HelpButtons } from '@/shared/HelpButtons';
import { useOwnedVehicles } from '@/shared/queries';
import { REMOVAL_QUESTION, useLeaveAccount } from '@/shared/use-leave-account';

/** A driver whose token ran out may be stranded, so help stays one tap away. */
export function SavedAccount(): ReactNode {
  const vehicles = useOwnedVehicles().data ?? [];
  const leave = useLeaveAccount(REMOVAL_QUESTION);
  return (
    <View className="gap-3">
      {vehicles.map((vehicle) => (
        <Card key={vehicle.id} className="gap-3">
          <View>
            <Text variant="heading">{vehicle.nickname}</Text>
            <Text variant="small" tone="secondary">
              {describeVehicle(vehicle)}
            </Text>
          </View>
          <HelpButtons vehicle={vehicle} />
        </Card>
      ))}
      {vehicles.length === 0 && <HelpButtons />}
      <FailureNotice title="Couldn't remove the data" error={leave.error} />
      <Button
        variant="quiet"
        tone="danger"
        label="Remove this account's data"
        busy={leave.isPending}
        onPress={() => leave.mutate()}
      />
    </View>
  );
}
