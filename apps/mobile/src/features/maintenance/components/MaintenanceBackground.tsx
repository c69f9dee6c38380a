import { refreshScheduleTemplate, type OpenAccount } from '@companion/client';
import { useQueries, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { onForeground } from '@/device/foreground';
import { onNotificationTap, replaceNotifications } from '@/device/notifications';
import { useAppState } from '@/shared/app-state';
import { useOwnedVehicles } from '@/shared/queries';
import { useLocalQuery } from '@/shared/use-local-query';
import { useToday } from '@/shared/use-today';
import { addresses } from '../addresses';
import { SCHEDULE_TOPICS } from '../queries';
import { atMorning, PERMISSION_KEY, readReminders, reminderTargetSchema, useReminderPermission } from '../reminders';

const TEMPLATE_KEY = 'schedule template';
const TEMPLATE_FRESH_MS = 6 * 60 * 60_000;

/** A failure is not shown: the cached or the general schedule stands, and the next occasion tries again. */
function useCachedTemplates(account: OpenAccount): void {
  const queries = useQueryClient();
  const canCall = useAppState((state) => state.signedIn && state.online);
  useQueries({
    queries: (useOwnedVehicles().data ?? []).map(({ id }) => ({
      queryKey: [TEMPLATE_KEY, account.id, id],
      queryFn: () => refreshScheduleTemplate(account, id).then(() => null),
      staleTime: TEMPLATE_FRESH_MS,
      enabled: canCall,
    })),
  });
  useEffect(
    () => onForeground(() => void queries.refetchQueries({ queryKey: [TEMPLATE_KEY], type: 'active', stale: true })),
    [queries],
  );
}

function usePlannedReminders(): void {
  const queries = useQueryClient();
  const today = useToday();
  const reminders = useLocalQuery({
    key: ['reminders', today],
    watch: ['vehicle', ...SCHEDULE_TOPICS],
    read: (store) => readReminders(store, today),
    enabled: useReminderPermission().data === 'granted',
  }).data;

  // The owner may have changed the permission in Settings.
  useEffect(() => onForeground(() => void queries.invalidateQueries({ queryKey: PERMISSION_KEY })), [queries]);

  useEffect(() => {
    if (!reminders) return undefined;
    // Each return to the front plans again, which covers a new time zone and a plan that failed.
    const plan = (): void => void replaceNotifications(reminders.map(atMorning)).catch(() => undefined);
    plan();
    return onForeground(plan);
  }, [reminders]);
}

function useReminderTaps(): void {
  const isReady = useOwnedVehicles().isSuccess;
  useEffect(() => {
    if (!isReady) return undefined;
    return onNotificationTap((data) => {
      const target = reminderTargetSchema.safeParse(data).data;
      if (target) router.push(addresses.service(target.vehicleId, target.serviceType));
    });
  }, [isReady]);
}

function AccountUpkeep({ account }: { account: OpenAccount }): ReactNode {
  useCachedTemplates(account);
  usePlannedReminders();
  useReminderTaps();
  return null;
}

/** Renders nothing. While an account is open it keeps templates cached and reminders right, and follows their taps. */
export function MaintenanceBackground(): ReactNode {
  const account = useAppState((state) => state.account);
  return account && <AccountUpkeep key={account.id} account={account} />;
}
