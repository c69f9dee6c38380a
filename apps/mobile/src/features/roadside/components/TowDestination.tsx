import { openingStatus } from '@companion/domain';
import { ListRow, RowGroup, ValueRow } from '@companion/ui';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { dealerName, usePreferredDealer } from '@/features/dealers';
import { CopyButton } from '@/shared/CopyButton';
import type { OwnedVehicle } from '@/shared/queries';
import { routes } from '@/shared/routes';
import { useNow } from '@/shared/use-today';

export function TowDestination({ vehicle }: { vehicle: OwnedVehicle | undefined }): ReactNode {
  const { dealer } = usePreferredDealer(vehicle);
  const now = useNow();
  return (
    <RowGroup>
      {dealer && (
        <ValueRow
          label="Tow to your dealer"
          value={dealerName(dealer)}
          detail={`${dealer.address}\n${openingStatus(dealer, now).text}`}
          trailing={<CopyButton what="dealer's address" text={`${dealer.name}, ${dealer.address}`} />}
        />
      )}
      <ListRow
        icon={MapPin}
        title="Trouble on the road"
        detail="Find the nearest dealer that is open now"
        onPress={() => router.push(routes.findDealer({ vehicleId: vehicle?.id, mode: 'trouble' }))}
      />
    </RowGroup>
  );
}
