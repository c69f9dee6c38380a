import { serviceTypeLabel } from '@companion/domain';
import { Button, ButtonRow, Pill } from '@companion/ui';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useServiceBooking } from '@/features/bookings';
import { routes } from '@/shared/routes';

interface Props {
  vehicleId: string;
  serviceType: string;
  /** "Mark done" is the screen's one main action. */
  leads?: boolean;
}

export function ItemActions({ vehicleId, serviceType, leads }: Props): ReactNode {
  const name = serviceTypeLabel(serviceType);
  const booking = useServiceBooking(vehicleId, serviceType);
  const book = booking
    ? { label: 'See booking', onPress: () => router.dismissTo(routes.bookings) }
    : { label: 'Book', icon: CalendarPlus, onPress: () => router.push(routes.book(vehicleId, { serviceType })) };
  return (
    <>
      {booking && <Pill icon={CalendarCheck} tone={booking.tone} label={booking.text} />}
      <ButtonRow>
        <Button
          variant={leads ? 'primary' : 'tinted'}
          icon={Check}
          label="Mark done"
          spokenLabel={`Mark done: ${name}`}
          onPress={() => router.push(routes.record(vehicleId, { serviceType }))}
        />
        {booking !== undefined && <Button variant="secondary" spokenLabel={`${book.label}: ${name}`} {...book} />}
      </ButtonRow>
    </>
  );
}
