import { EmptyState, ProgressBar, Text } from '@companion/ui';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Car from 'lucide-react-native/icons/car';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactNode } from 'react';
import { useAccount } from '@/shared/app-state';
import { Loaded } from '@/shared/failures';
import { useSyncProgress } from '@/shared/queries';
import { routes } from '@/shared/routes';

/** Until the first pull ends, an empty list says nothing about the account. */
function FirstPull(): ReactNode {
  const account = useAccount();
  const pull = useQuery({ queryKey: [account.id, 'first pull'], queryFn: () => account.syncRows().then(() => null) });
  return (
    <Loaded query={pull} what="your garage">
      {() => null}
    </Loaded>
  );
}

export function EmptyGarage(): ReactNode {
  const empty = (
    <EmptyState
      icon={Car}
      title="Add your first vehicle"
      text="Scan the barcode on the driver's door frame to see recalls and service due."
      action={{ label: 'Scan VIN', icon: ScanBarcode, onPress: () => router.push(routes.addVehicle) }}
    />
  );
  return (
    <Loaded query={useSyncProgress()} what="your garage">
      {({ syncedAt }) => (syncedAt ? empty : <FirstPull />)}
    </Loaded>
  );
}

export function FirstPullProgress(): ReactNode {
  const progress = useSyncProgress().data;
  if (!progress || progress.syncedAt) return null;
  const label = 'Bringing your records to this phone';
  return (
    <>
      <Text variant="small" tone="secondary">
        {label}…
      </Text>
      <ProgressBar label={label} value={progress.pulledShare} />
    </>
  );
}
