import { recallStanding, type Recall } from '@companion/domain';
import { Button, ButtonRow, Notice } from '@companion/ui';
import { router } from 'expo-router';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import type { OwnedVehicle } from '@/shared/queries';
import { routes } from '@/shared/routes';
import { useToday } from '@/shared/use-today';
import { advisoryOf, MAY_APPLY } from '../copy';
import { useSavedRecalls } from '../queries';

export function TowButton({ vehicleId }: { vehicleId: string }): ReactNode {
  const callForTow = (): void => router.push(routes.roadside({ vehicleId, type: 'tow' }));
  return <Button variant="danger" icon={Truck} label="Get a tow" onPress={callForTow} />;
}

function warningText(recall: Recall): string {
  const advice = recall.doNotDrive ? 'Have it towed to a dealer.' : 'Park away from buildings until it is repaired.';
  return `${recall.match === 'model' ? `${MAY_APPLY}: ` : ''}${recall.title}. ${advice}`;
}

/** Nothing, unless an unrepaired recall says not to drive or to park outside. */
export function SafetyWarning({ vehicle }: { vehicle: OwnedVehicle }): ReactNode {
  const saved = useSavedRecalls(vehicle.id).data;
  const today = useToday();
  const warning = saved && recallStanding(saved.value, today).warning;
  if (!warning) return null;
  return (
    <Notice
      tone="danger"
      title={`${advisoryOf(warning)}${warning.sample ? ' (sample)' : ''}`}
      text={warningText(warning)}
    >
      <ButtonRow>
        {warning.doNotDrive && <TowButton vehicleId={vehicle.id} />}
        <Button variant="secondary" label="See recall" onPress={() => router.push(routes.recalls(vehicle.id))} />
      </ButtonRow>
    </Notice>
  );
}
