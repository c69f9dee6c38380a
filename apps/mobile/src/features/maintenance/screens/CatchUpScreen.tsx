import { FlowShell } from '@companion/ui';
import type { ReactNode } from 'react';
import { Loaded } from '@/shared/failures';
import type { OwnedVehicle } from '@/shared/queries';
import { goBack, routes } from '@/shared/routes';
import { VehicleRoute } from '@/shared/VehicleRoute';
import { useKnownPast } from '../catch-up';
import { CatchUpForm } from '../components/CatchUpForm';
import { ScheduleReady } from '../components/ScheduleReady';
import { useSchedule } from '../queries';

function CatchUpOf({ vehicle }: { vehicle: OwnedVehicle }): ReactNode {
  const schedule = useSchedule(vehicle).data;
  const past = useKnownPast(vehicle);
  const close = (): void => goBack(routes.hub(vehicle.id));
  if (schedule && past.data)
    return <CatchUpForm vehicle={vehicle} schedule={schedule} past={past.data} onClose={close} />;
  return (
    <FlowShell title="Catch up" subtitle={vehicle.nickname} onClose={close}>
      <Loaded query={past} what="the odometer's readings">
        {() => <ScheduleReady vehicle={vehicle}>{() => null}</ScheduleReady>}
      </Loaded>
    </FlowShell>
  );
}

export function CatchUpScreen(): ReactNode {
  return <VehicleRoute forForm>{(vehicle) => <CatchUpOf vehicle={vehicle} />}</VehicleRoute>;
}
