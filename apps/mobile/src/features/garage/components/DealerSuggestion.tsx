import { daysBetween, localDay } from '@companion/domain';
import { ListRow, RowGroup } from '@companion/ui';
import { router } from 'expo-router';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactNode } from 'react';
import type { OwnedVehicle } from '@/shared/queries';
import { routes } from '@/shared/routes';
import { useToday } from '@/shared/use-today';

// After that the Dealer tile says it, and an owner who wants none is left in peace.
const SUGGESTED_FOR_DAYS = 7;

export function DealerSuggestion({ vehicle }: { vehicle: OwnedVehicle }): ReactNode {
  const age = daysBetween(localDay(vehicle.createdAt), useToday());
  if (vehicle.preferredDealerId || age > SUGGESTED_FOR_DAYS) return null;
  return (
    <RowGroup>
      <ListRow
        icon={MapPinPlus}
        title="Choose your dealer"
        detail="For service visits and tows"
        onPress={() => router.push(routes.findDealer({ vehicleId: vehicle.id }))}
      />
    </RowGroup>
  );
}
