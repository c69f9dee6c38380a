import { useEffect, type ReactNode } from 'react';
import { onForeground } from '@/device/foreground';
import { useOnline } from '@/shared/app-state';
import { useOwnedVehicles } from '@/shared/queries';
import { useRecallRefresh } from '../queries';

function Refresher({ vehicleId }: { vehicleId: string }): null {
  const { refetch } = useRecallRefresh(vehicleId);
  useEffect(() => onForeground(() => void refetch({ cancelRefetch: false })), [refetch]);
  return null;
}

/** Checks each vehicle at launch, when it is added, on reconnection and on a return to the foreground. */
export function RecallsBackground(): ReactNode {
  const vehicles = useOwnedVehicles().data ?? [];
  return useOnline() && vehicles.map(({ id }) => <Refresher key={id} vehicleId={id} />);
}
