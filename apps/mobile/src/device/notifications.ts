import * as Notifications from 'expo-notifications';
import type { NotificationPermission, PlannedNotification } from './notifications-types';

const CHANNEL = 'maintenance';

// iOS keeps 64 waiting notifications for an app and drops the rest.
const MOST_WAITING = 60;

function permissionOf(answer: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (answer.granted) return 'granted';
  return answer.canAskAgain ? 'unasked' : 'denied';
}

/** Android shows its question, and any notification, only once a channel exists. On iOS this does nothing. */
async function openChannel(): Promise<void> {
  const importance = Notifications.AndroidImportance.DEFAULT;
  await Notifications.setNotificationChannelAsync(CHANNEL, { name: 'Maintenance reminders', importance });
}

export async function notificationPermission(): Promise<NotificationPermission> {
  return permissionOf(await Notifications.getPermissionsAsync());
}

export async function askForNotifications(): Promise<NotificationPermission> {
  await openChannel();
  return permissionOf(await Notifications.requestPermissionsAsync());
}

let lastChange: Promise<unknown> = Promise.resolve();

/** Two plans written at once would mix, and a sign-out must come after both. */
function afterLastChange(change: () => Promise<void>): Promise<void> {
  const done = lastChange.then(change);
  lastChange = done.catch(() => {});
  return done;
}

/** The old plan is overwritten in place, so an app that is ended half way never leaves the owner with none. */
export function replaceNotifications(planned: PlannedNotification[]): Promise<void> {
  return afterLastChange(async () => {
    const soonest = planned
      .filter(({ at }) => at > new Date())
      .sort((a, b) => a.at.getTime() - b.at.getTime())
      .slice(0, MOST_WAITING);
    const stale = new Set((await Notifications.getAllScheduledNotificationsAsync()).map((old) => old.identifier));
    await openChannel();
    for (const [position, { at, ...content }] of soonest.entries()) {
      const identifier = `${CHANNEL}-${position}`;
      const trigger = { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL } as const;
      await Notifications.scheduleNotificationAsync({ identifier, content, trigger });
      stale.delete(identifier);
    }
    for (const identifier of stale) await Notifications.cancelScheduledNotificationAsync(identifier);
  });
}

/** Takes away those already shown too, since they name a vehicle. */
export function clearNotifications(): Promise<void> {
  return afterLastChange(async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  });
}

/** Hears of each tap once, including the one that started the app. Returns the way to stop. */
export function onNotificationTap(listener: (data: unknown) => void): () => void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  function take(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  }
  take(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(take);
  return () => subscription.remove();
}
