import { isFailure } from '@companion/client';
import { formatSlot, isUpcoming } from '@companion/domain';
import { Button, FlowShell, FormTextField, ListRow, Notice, RowGroup, Text, useCramped } from '@companion/ui';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useOnline } from '@/shared/app-state';
import { FailureNotice } from '@/shared/failures';
import type { OwnedVehicle } from '@/shared/queries';
import { goBack, routes } from '@/shared/routes';
import { useNow } from '@/shared/use-today';
import { VehicleRoute } from '@/shared/VehicleRoute';
import { counted } from '@/shared/wording';
import { AttachedRecall } from '../components/AttachedRecall';
import { DealerField } from '../components/DealerField';
import { ServiceChoice } from '../components/ServiceChoice';
import { SlotField } from '../components/SlotField';
import { whenOf } from '../copy';
import { useSavedBookings } from '../queries';
import { useBookingForm, type BookingWish } from '../use-booking-form';

function AlreadyBooked({ vehicleId }: { vehicleId: string }): ReactNode {
  const now = useNow();
  const upcoming = useSavedBookings(vehicleId).data?.filter((booking) => isUpcoming(booking, now)) ?? [];
  if (!upcoming[0]) return null;
  return (
    <RowGroup>
      <ListRow
        icon={CalendarCheck}
        title={counted(upcoming.length, 'upcoming booking')}
        detail={whenOf(upcoming[0])}
        onPress={() => router.dismissTo(routes.bookings)}
      />
    </RowGroup>
  );
}

function BookService({ vehicle }: { vehicle: OwnedVehicle }): ReactNode {
  const wish = useLocalSearchParams<BookingWish>();
  const { form, dealer, chooseDealer, free, submit, isSending, failure } = useBookingForm(vehicle, wish);
  const { control } = form;
  const { errors } = form.formState;
  const recall = useController({ control, name: 'recallId' }).field;
  const services = useController({ control, name: 'serviceTypes' }).field;
  const slot = useController({ control, name: 'slotStart' }).field;
  const online = useOnline();
  const cramped = useCramped();
  const missing = (errors.dealerId ?? errors.serviceTypes ?? errors.slotStart)?.message;

  const footer = (
    <>
      {/* Said again here, since the field may be scrolled out of view. */}
      {missing ? (
        <Text aria-hidden variant="small" tone="danger" className="text-center">
          Not sent. {missing}
        </Text>
      ) : null}
      <FailureNotice title="Couldn't send the request" error={failure} />
      <Button
        size="large"
        label={isFailure(failure, 'timeout', 'offline', 'server') ? 'Retry' : 'Request booking'}
        detail={slot.value && free.data && !cramped ? formatSlot(free.data.clock, slot.value) : undefined}
        busy={isSending}
        onPress={submit}
      />
    </>
  );
  return (
    <FlowShell
      title="Service Booking"
      subtitle={vehicle.nickname}
      onClose={() => goBack(routes.hub(vehicle.id))}
      footer={footer}
    >
      {!online && (
        <Notice
          tone="caution"
          icon={WifiOff}
          title="You're offline"
          text="Booking needs a signal. What you enter stays here."
        />
      )}
      <AlreadyBooked vehicleId={vehicle.id} />
      {recall.value ? (
        <AttachedRecall vehicleId={vehicle.id} recallId={recall.value} onRemove={() => recall.onChange(null)} />
      ) : null}
      <DealerField
        dealer={dealer}
        unit={vehicle.odometerUnit}
        error={errors.dealerId?.message}
        onChange={chooseDealer}
      />
      <ServiceChoice
        vehicle={vehicle}
        value={services.value}
        error={errors.serviceTypes?.message}
        onChange={services.onChange}
      />
      {dealer && (
        <SlotField
          key={dealer.id}
          {...{ dealer, free }}
          value={slot.value}
          error={errors.slotStart?.message}
          onChange={slot.onChange}
        />
      )}
      <FormTextField
        control={control}
        name="comment"
        optional
        multiline
        label="Comment"
        hint="The dealer also gets your name, email, phone number and this vehicle's VIN."
      />
    </FlowShell>
  );
}

export function BookServiceScreen(): ReactNode {
  return <VehicleRoute forForm>{(vehicle) => <BookService vehicle={vehicle} />}</VehicleRoute>;
}
