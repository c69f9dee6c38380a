import { ListRow, RowGroup } from '@companion/ui';
import { router } from 'expo-router';
import Cog from 'lucide-react-native/icons/cog';
import type { ReactNode } from 'react';
import type { OwnedVehicle } from '@/shared/queries';
import { routes } from '@/shared/routes';
import { describeDetails } from '../copy';

export function DetailsRow({ vehicle }: { vehicle: OwnedVehicle }): ReactNode {
  const asksForDrive = vehicle.drive === null && vehicle.powertrain !== 'electric';
  const known = [describeDetails(vehicle), asksForDrive && 'Is it 4WD or AWD?'].filter(Boolean).join('\n');
  return (
    <RowGroup>
      <ListRow
        icon={Cog}
        tone={vehicle.powertrain ? undefined : 'caution'}
        title="Vehicle details"
        detail={vehicle.powertrain ? known : 'Say what it runs on, so that its schedule is right'}
        onPress={() => router.push(routes.vehicleDetails(vehicle.id))}
      />
    </RowGroup>
  );
}
