import { isFailure } from '@companion/client';
import { bookingFormSchema, mayNeed, type Dealer, type FreeSlots } from '@companion/domain';
import { showToast } from '@companion/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { newId } from '@/device/ids';
import { usePreferredDealer } from '@/features/dealers';
import type { OwnedVehicle } from '@/shared/queries';
import { routes } from '@/shared/routes';
import { useLeaveGuard } from '@/shared/use-leave-guard';
import { useFreeSlots, useRequestBooking, useSavedBookings } from './queries';

/** What another screen asks to have booked. `againId` names a booking whose services and comment are wanted again. */
export type BookingWish = { recallId?: string; serviceType?: string; againId?: string };

interface BookingForm {
  form: UseFormReturn<z.input<typeof bookingFormSchema>, unknown, z.output<typeof bookingFormSchema>>;
  /** Undefined while the preferred dealer is being read. */
  dealer: Dealer | null | undefined;
  chooseDealer: (dealer: Dealer) => void;
  free: UseQueryResult<FreeSlots>;
  submit: () => void;
  isSending: boolean;
  failure: Error | null;
}

export function useBookingForm(vehicle: OwnedVehicle, { recallId, serviceType, againId }: BookingWish): BookingForm {
  // One id for every try, so that a retry after a timeout cannot book twice.
  const [id] = useState(newId);
  const [chosenDealer, chooseDealer] = useState<Dealer | null>(null);
  const preferred = usePreferredDealer(vehicle);
  const dealer = chosenDealer ?? (preferred.status === 'loading' ? undefined : preferred.dealer);
  const dealerId = dealer?.id ?? '';
  const free = useFreeSlots(dealerId);
  const request = useRequestBooking();
  const firstService = serviceType ?? (recallId && 'recall_repair');
  const form = useForm({
    resolver: zodResolver(bookingFormSchema),
    defaultValues: {
      dealerId,
      slotStart: '',
      serviceTypes: firstService && mayNeed(vehicle, firstService) ? [firstService] : [],
      recallId: recallId ?? null,
      comment: '',
    },
  });
  // Once a time is picked, no news of the preferred dealer may take it away.
  const hasTime = useWatch({ control: form.control, name: 'slotStart' }) !== '';
  if (hasTime && dealer && !chosenDealer) chooseDealer(dealer);
  const releaseGuard = useLeaveGuard(Object.keys(form.formState.dirtyFields).some((name) => name !== 'dealerId'));

  useEffect(() => {
    form.setValue('dealerId', dealerId);
    form.setValue('slotStart', '');
    form.clearErrors(['dealerId', 'slotStart']);
  }, [form, dealerId]);

  const earlier = useSavedBookings(vehicle.id).data?.find((booking) => booking.id === againId);
  useEffect(() => {
    if (!earlier) return;
    const stillNeeded = earlier.serviceTypes.filter((type) => mayNeed(vehicle, type));
    if (!form.getFieldState('serviceTypes').isDirty) form.setValue('serviceTypes', stillNeeded);
    if (!form.getFieldState('comment').isDirty) form.setValue('comment', earlier.comment);
  }, [form, earlier, vehicle]);

  function leave(): void {
    releaseGuard();
    router.dismissTo(routes.bookings);
    showToast('Booking requested');
  }

  /** Only after a refusal. After a timeout the place may be gone because this very request took it. */
  async function dropTakenSlot(error: Error): Promise<void> {
    if (!isFailure(error, 'refused')) return;
    const { data } = await free.refetch();
    if (!data?.slots.includes(form.getValues('slotStart'))) form.setValue('slotStart', '');
  }

  const send = form.handleSubmit((choices) =>
    request.mutate(
      { ...choices, id, vehicleId: vehicle.id },
      { onSuccess: leave, onError: (error) => void dropTakenSlot(error) },
    ),
  );
  const submit = (): void => void send();
  return { form, dealer, chooseDealer, free, submit, isSending: request.isPending, failure: request.error };
}
