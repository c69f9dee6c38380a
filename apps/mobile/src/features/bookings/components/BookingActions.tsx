import { isFailure } from '@companion/client';
import { Button, Notice } from '@companion/ui';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FailureNotice } from '@/shared/failures';
import { openSettingsOrTell } from '@/shared/open-settings';
import type { OwnedVehicle } from '@/shared/queries';
import { useAddToCalendar } from '../calendar-events';
import { whenOf } from '../copy';
import { useCancelBooking, type SavedBooking } from '../queries';

export function BookingActions({ booking, vehicle }: { booking: SavedBooking; vehicle: OwnedVehicle }): ReactNode {
  const calendar = useAddToCalendar(booking, vehicle);
  const cancel = useCancelBooking(booking);
  const { name, phone } = booking.dealer;
  return (
    <>
      <View className="-mb-2 gap-1">
        <Button
          variant="tinted"
          icon={CalendarPlus}
          label="Add to calendar"
          spokenLabel={`Add to calendar: ${whenOf(booking)}`}
          busy={calendar.isPending}
          onPress={() => calendar.mutate()}
        />
        <Button
          variant="quiet"
          tone="danger"
          label="Cancel booking"
          spokenLabel={`Cancel booking: ${whenOf(booking)}`}
          busy={cancel.isPending}
          onPress={() => cancel.mutate()}
        />
      </View>
      {isFailure(cancel.error, 'refused') ? (
        <Notice tone="caution" title="Not cancelled" text={`${cancel.error.message} Call ${name} at ${phone}.`} />
      ) : (
        <FailureNotice title="Couldn't cancel" error={cancel.error} onRetry={() => cancel.mutate()} />
      )}
      <FailureNotice title="Couldn't add it to your calendar" error={calendar.error} />
      {calendar.data?.status === 'denied' && (
        <Notice
          tone="caution"
          title="Calendar access is off"
          text="The app needs it to add this booking, and to remove it if it is cancelled."
          action={{ label: 'Open Settings', onPress: () => void openSettingsOrTell() }}
        />
      )}
    </>
  );
}
