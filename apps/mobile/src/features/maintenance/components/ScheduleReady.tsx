import type { VehicleSchedule } from '@companion/client';
import { EmptyState } from '@companion/ui';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { useAccount } from '@/shared/app-state';
import { Loaded } from '@/shared/failures';
import type { OwnedVehicle } from '@/shared/queries';
import { useSchedule } from '../queries';

interface Props {
  vehicle: OwnedVehicle;
  children: (schedule: VehicleSchedule) => ReactNode;
}

/** Gives the schedule, or says why it is not there yet. */
export function ScheduleReady({ vehicle, children }: Props): ReactNode {
  const account = useAccount();
  const waiting = (
    <EmptyState
      icon={CloudDownload}
      title="Your records are still on their way"
      text="The schedule appears once they are all on this phone. That needs a connection."
      action={{ label: 'Sync now', onPress: () => account.requestSync() }}
    />
  );
  return (
    <Loaded query={useSchedule(vehicle)} what="the schedule">
      {(schedule) => (schedule ? children(schedule) : waiting)}
    </Loaded>
  );
}
