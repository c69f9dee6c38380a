import { useEffect } from 'react';
import { onForeground } from '@/device/foreground';
import { useAppState } from '@/shared/app-state';
import { useRemoveDeadEvents } from '../calendar-events';

/** Renders nothing. It takes cancelled, declined and deleted bookings out of the calendar; a failure waits for next time. */
export function BookingsBackground(): null {
  const account = useAppState((state) => state.account);
  const { mutate } = useRemoveDeadEvents();
  useEffect(() => {
    if (!account) return undefined;
    mutate(account);
    const stops = [
      account.store.onChange(({ topics }) => topics.has('booking') && mutate(account)),
      onForeground(() => mutate(account)),
    ];
    return () => stops.forEach((stop) => stop());
  }, [account, mutate]);
  return null;
}
