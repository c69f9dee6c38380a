import type { NotificationPermission, PlannedNotification } from './notifications-types';

export async function notificationPermission(): Promise<NotificationPermission> {
  return 'unavailable';
}

export const askForNotifications = notificationPermission;

export async function replaceNotifications(_planned: PlannedNotification[]): Promise<void> {}

export async function clearNotifications(): Promise<void> {}

export function onNotificationTap(_listener: (data: unknown) => void): () => void {
  return () => {};
}
