import type { VehicleSchedule } from '@companion/client';
import { EmptyState } from '@companion/ui';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { Loaded } from '@/shared/failures';
import { useSyncNow } from '@/shared/freshness';
import type { OwnedVehicle } from '@/shared/queries';
import { useSchedule } from '../queries';

interface Props {
  vehicle: OwnedVehicle;
  children: (schedule: VehicleSchedule) => ReactNode;
}

/** Gives the schedule, or says why it is not there yet. */
export function ScheduleReady({ vehicle, children }: Props): ReactNode {
  const sync = useSyncNow();
  const waiting = (
    <EmptyState
      icon={CloudDownload}
      title="Your records are still on their way"
      text="The schedule appears once they are all on this phone. That needs a connection."
      action={{ label: 'Sync now', busy: sync.isPending, onPress: sync.mutate }}
    />
  );
  return (
    <Loaded query={useSchedule(vehicle)} what="the schedule">
      {(schedule) => (schedule ? children(schedule) : waiting)}
    </Loaded>
  );
}
