import { serviceTypeLabel } from '@companion/domain';
import { Button, ButtonRow } from '@companion/ui';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { routes } from '@/shared/routes';

interface Props {
  vehicleId: string;
  serviceType: string;
  /** "Mark done" is the screen's one main action. */
  leads?: boolean;
}

export function ItemActions({ vehicleId, serviceType, leads }: Props): ReactNode {
  const name = serviceTypeLabel(serviceType);
  return (
    <ButtonRow>
      <Button
        variant={leads ? 'primary' : 'tinted'}
        icon={Check}
        label="Mark done"
        spokenLabel={`Mark done: ${name}`}
        onPress={() => router.push(routes.record(vehicleId, { serviceType }))}
      />
      <Button
        variant="secondary"
        icon={CalendarPlus}
        label="Book"
        spokenLabel={`Book: ${name}`}
        onPress={() => router.push(routes.book(vehicleId, { serviceType }))}
      />
    </ButtonRow>
  );
}
